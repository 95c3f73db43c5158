import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import type { SongShare } from '@domain/calls/songs';
import { SHARE_ROLES, type ShareRole } from '@domain/shares';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { ProportionBar } from '../figures/ProportionBar';
import { Row } from '../rows/Row';
import { ROLE_KEYS } from './words';

const ROLE_ICONS = { author: 'pencil', composer: 'musical-notes', publisher: 'business' } as const;

type Link = Omit<SongShare, 'partyId'>;

function RoleGroup({ role, shares }: { role: ShareRole; shares: Link[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (shares.length === 0) return null;
  const heading = t(ROLE_KEYS[role].group);
  return (
    <View role="group" aria-label={heading}>
      <View style={styles.heading}>
        <Icon name={ROLE_ICONS[role]} size={15} />
        <Words role="heading" aria-level={3} variant="control" tone="accent">
          {heading}
        </Words>
      </View>
      {shares.map(({ name, ipiNumber, isMember, percent }, index) => (
        <Row
          key={index}
          title={name}
          subtitle={compact([ipiNumber && `IPI ${ipiNumber}`, !isMember && t('nonMember')]).join(' · ')}
          figure={formats.percent(percent)}
          style={styles.share}
        >
          <ProportionBar proportion={percent / 100} />
        </Row>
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  share: { paddingVertical: 7 },
});
