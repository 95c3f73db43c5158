import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { ButtonPair } from '@/components/controls/ButtonPair';
import { PillButton } from '@/components/controls/PillButton';
import { TextField } from '@/components/controls/TextField';
import { useAnswer } from '@/hooks/useAnswer';
import { hasParty, toDraftParty } from '@/utils/draftShares';
import type { DraftParty, DraftShare } from '@/utils/songDraft';
import { nameSchema } from '@domain/calls/fields';
import { listParties } from '@domain/calls/parties';
import { readIpi } from '@domain/identifiers';
import { LIMITS } from '@domain/limits';
import { tidyText } from '@domain/text';

export interface PartyChoice {
  /** The shares of the role that the party is to join. */
  group: DraftShare[];
  onChoose: (party: DraftParty) => void;
}

interface NonMemberFormProps extends PartyChoice {
  /** The name or IPI that was looked for. */
  searched: string;
  onCancel: () => void;
}

export function NonMemberForm({ searched, group, onChoose, onCancel }: NonMemberFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(readIpi(searched) ? '' : searched);
  const [ipi, setIpi] = useState(readIpi(searched) ?? '');
  const [showsErrors, setShowsErrors] = useState(false);
  const ipiNumber = readIpi(ipi);
  const found = useAnswer(listParties, { q: ipiNumber ?? undefined }).data?.items;
  const member = found?.find((party) => ipiNumber && party.isMember && party.ipiNumber === ipiNumber);
  const party = member ? toDraftParty(member) : { partyId: null, name: tidyText(name), ipiNumber };

  const repeatError = hasParty(group, party) ? t('partyRepeated') : undefined;
  const nameError = nameSchema.safeParse(party.name).success
    ? repeatError
    : t('nameRule', { most: LIMITS.nameLength });
  const ipiError = ipi.trim() && !ipiNumber ? t('partyIpiRule') : undefined;

  function handleAdd() {
    setShowsErrors(Boolean(nameError ?? ipiError));
    if (!nameError && !ipiError) onChoose(party);
  }
  return (
    <>
      <TextField
        label={t('partyNameField')}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoCorrect={false}
        error={showsErrors ? nameError : undefined}
      />
      <TextField
        label={t('partyIpiField')}
        placeholder={t('draftOptional')}
        value={ipi}
        onChangeText={setIpi}
        inputMode="numeric"
        error={showsErrors ? ipiError : undefined}
      />
      <Callout text={member ? t('partyIpiIsMember', { name: member.name }) : t('nonMemberHint')} />
      <ButtonPair>
        <PillButton kind="quiet" label={t('cancel')} onPress={onCancel} />
        <PillButton label={t('add')} onPress={handleAdd} />
      </ButtonPair>
    </>
  );
}
