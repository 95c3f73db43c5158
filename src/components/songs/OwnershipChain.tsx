import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import type { SongShare } from '@domain/calls/songs';
import { SHARE_ROLES, type ShareRole } from '@domain/shares';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { ProportionBar } from '../figures/ProportionBar';
import { partyNote, ROLE_KEYS } from './words';

const ROLE_ICONS = { author: 'pencil', composer: 'musical-notes', publisher: 'business' } as const;

type Link = Omit<SongShare, 'partyId'>;

/** Unlike a row of a list, it never cuts a name short. */
function PartyShare({ name, ipiNumber, isMember, percent }: Link) {
  const { t } = useTranslation();
  const formats = useFormats();
  const standing = partyNote(t, { ipiNumber, isMember });
  return (
    <View accessible style={styles.share}>
      <View style={styles.line}>
        <View style={styles.party}>
          <Words variant="strong">{name}</Words>
          {standing !== '' && (
            <Words variant="small" tone="muted">
              {standing}
            </Words>
          )}
        </View>
        <Words variant="strong" tabular>
          {formats.percent(percent)}
        </Words>
      </View>
      <ProportionBar proportion={percent / 100} />
    </View>
  );
}

function RoleGroup({ role, shares }: { role: ShareRole; shares: Link[] }) {
  const { t } = useTranslation();
  if (shares.length === 0) return null;
  const heading = t(ROLE_KEYS[role].group);
  return (
    <View role="group" aria-label={heading}>
      <View style={styles.line}>
        <Icon name={ROLE_ICONS[role]} size={15} />
        <Words role="heading" aria-level={3} variant="control" tone="accent">
          {heading}
        </Words>
      </View>
      {shares.map((share, index) => (
        <PartyShare key={index} {...share} />
      ))}
    </View>
  );
}

export function OwnershipChain({ shares }: { shares: readonly Link[] }) {
  const { t } = useTranslation();
  return (
    <Card heading={t('ownershipChain')}>
      {SHARE_ROLES.map((role) => (
        <RoleGroup key={role} role={role} shares={shares.filter((share) => share.role === role)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  share: { gap: 6, paddingVertical: 7 },
  party: { flex: 1 },
});
