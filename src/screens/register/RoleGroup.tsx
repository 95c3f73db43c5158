import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/basics/Badge';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { Chip, ChipCloud } from '@/components/controls/Chip';
import { FieldError } from '@/components/controls/Field';
import { ROLE_KEYS } from '@/components/songs/words';
import { useFormats } from '@/hooks/useFormats';
import {
  draftShareProblems,
  partyKeyOf,
  sharesInRole,
  splitEqually,
  toClaim,
  withParty,
} from '@/utils/draftShares';
import { groupTotal, toPercent, WHOLE_SHARE, type ShareRole } from '@domain/shares';
import { ADD_KEYS, shareProblemText, useShareWriter } from './form';
import { PartySheet } from './PartySheet';
import { ShareRow, type SharesProps } from './ShareRow';

function RunningTotal({ hundredths }: { hundredths: number }) {
  const label = useFormats().percent(toPercent(hundredths));
  return hundredths === WHOLE_SHARE ? (
    <Badge label={label} icon="checkmark-circle" tone="gain" />
  ) : (
    <Badge label={label} icon="alert-circle" tone="loss" />
  );
}

export function RoleGroup({ role, shares, onChange }: SharesProps & { role: ShareRole }) {
  const { t } = useTranslation();
  const writeShare = useShareWriter();
  const [isAdding, setAdding] = useState(false);
  const group = sharesInRole(shares, role);
  const problem = draftShareProblems(shares).find((each) => each.role === role);
  const addLabel = t(ADD_KEYS[role]);
  return (
    <Card
      heading={t(ROLE_KEYS[role].group)}
      action={group.length > 0 && <RunningTotal hundredths={groupTotal(group.map(toClaim))} />}
    >
      {group.length > 0 && (
        <Divided>
          {group.map((share) => (
            <ShareRow key={partyKeyOf(share)} share={share} shares={shares} onChange={onChange} />
          ))}
        </Divided>
      )}
      {problem && <FieldError message={shareProblemText(t, problem)} />}
      <ChipCloud>
        <Chip icon="add" label={addLabel} onPress={() => setAdding(true)} />
        {group.length > 1 && (
          <Chip
            icon="pie-chart"
            label={t('splitEqually')}
            onPress={() => onChange(splitEqually(shares, role, writeShare))}
          />
        )}
      </ChipCloud>
      <PartySheet
        title={addLabel}
        group={group}
        isOpen={isAdding}
        onClose={() => setAdding(false)}
        onChoose={(party) => onChange(withParty(shares, party, role, writeShare))}
      />
    </Card>
  );
}
