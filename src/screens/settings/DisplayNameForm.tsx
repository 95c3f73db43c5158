import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { TextField } from '@/components/controls/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { chooseDisplayName } from '@/store/account';
import { nameSchema } from '@domain/calls/fields';
import { LIMITS } from '@domain/limits';

export function DisplayNameForm({ current, onDone }: { current: string; onDone: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(current);
  const { data: name } = nameSchema.safeParse(typed);
  const { submit, isPending } = useSubmit(chooseDisplayName, { onDone });
  const handleSubmit = () => name && submit(name);
  return (
    <>
      <TextField
        label={t('displayName')}
        hint={t('displayNameHint')}
        error={name ? undefined : t('displayNameRule', { most: LIMITS.nameLength })}
        value={typed}
        autoComplete="name"
        onChangeText={setTyped}
        onSubmitEditing={handleSubmit}
      />
      <PillButton label={t('saveName')} disabled={!name} isBusy={isPending} onPress={handleSubmit} />
    </>
  );
}
