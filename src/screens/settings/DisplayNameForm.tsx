import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { TextField } from '@/components/controls/TextField';
import { useSoleEntry } from '@/hooks/useEntry';
import { useSubmit } from '@/hooks/useSubmit';
import { chooseDisplayName } from '@/store/account';
import { nameSchema } from '@domain/calls/fields';
import { LIMITS } from '@domain/limits';

export function DisplayNameForm({ current, onDone }: { current: string; onDone: () => void }) {
  const { t } = useTranslation();

  const { submit, isPending } = useSubmit(chooseDisplayName, { onDone });
  const rule = t('nameRule', { most: LIMITS.nameLength });
  const { entry, handleSubmit } = useSoleEntry(nameSchema, { rule, initial: current, onValid: submit });
  return (
    <>
      <TextField
        label={t('displayName')}
        hint={t('displayNameHint')}
        {...entry}
        autoComplete="name"

        onSubmitEditing={handleSubmit}
      />
      <PillButton label={t('saveName')} isBusy={isPending} onPress={handleSubmit} />
    </>
  );
}
