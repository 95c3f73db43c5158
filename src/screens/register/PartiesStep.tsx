import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { FieldError } from '@/components/controls/Field';
import { useAnswer } from '@/hooks/useAnswer';
import { draftShareProblems, hasParty, toDraftParty, withParty } from '@/utils/draftShares';
import { listParties } from '@domain/calls/parties';
import { SHARE_ROLES } from '@domain/shares';
import { ADD_KEYS, shareProblemText, useShareWriter, type DraftForm } from './form';
import { RoleGroup } from './RoleGroup';

/** One tap adds a party in the role that they last had. */
function RecentParties({ form: { draft, change } }: { form: DraftForm }) {
  const { t } = useTranslation();
  const writeShare = useShareWriter();
  const recent = useAnswer(listParties, {}).data?.items ?? [];
  const unused = recent.filter((party) => !hasParty(draft.shares, toDraftParty(party)));
  if (unused.length === 0) return null;
  return (
    <Card heading={t('recentParties')}>
      <ChipRow>
        {unused.map((party) => (
          <Chip
            key={party.id}
            icon="add"
            label={party.name}
            aria-label={`${t(ADD_KEYS[party.type])}: ${party.name}`}
            onPress={() =>
              change({ shares: withParty(draft.shares, toDraftParty(party), party.type, writeShare) })
            }
          />
        ))}
      </ChipRow>
    </Card>
  );
}

export function PartiesStep({ form }: { form: DraftForm }) {
  const { t } = useTranslation();
  const { shares } = form.draft;
  const overallProblem = draftShareProblems(shares).find(({ role }) => !role);
  return (
    <>
      <RecentParties form={form} />
      {overallProblem && <FieldError message={shareProblemText(t, overallProblem)} />}
      {SHARE_ROLES.map((role) => (
        <RoleGroup
          key={role}
          role={role}
          shares={shares}
          onChange={(changed) => form.change({ shares: changed })}
        />
      ))}
      <Words variant="small" tone="muted">
        {t('partiesHint')}
      </Words>
    </>
  );
}
