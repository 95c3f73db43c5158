import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { SongTile } from '@/components/basics/Tile';
import { TextButton } from '@/components/controls/TextButton';
import { FactRow } from '@/components/rows/FactRow';
import { Row } from '@/components/rows/Row';
import { Sheet } from '@/components/sheets/Sheet';
import { useSessionStore } from '@/store/sessionStore';
import { DisplayNameForm } from './DisplayNameForm';

const ROLE_KEYS = { author: 'membershipAuthor', publisher: 'rolePublisher' } as const;

export function MemberCard() {
  const { t } = useTranslation();
  const account = useSessionStore((session) => session.account);
  const [isRenaming, setRenaming] = useState(false);
  if (!account) return null;

  const { id, displayName, email, partyName, role, ipiNumber } = account;
  const handleClose = () => setRenaming(false);
  return (
    <Card
      heading={t('account')}
      action={<TextButton label={t('changeName')} onPress={() => setRenaming(true)} />}
    >
      <Divided>
        <Row leading={<SongTile songId={id} title={displayName} />} title={displayName} subtitle={email} />
        {partyName !== displayName && <FactRow label={t('nameOnDocuments')} value={partyName} />}
        <FactRow label={t('membership')} value={t(ROLE_KEYS[role])} />
        {ipiNumber && <FactRow label="IPI" value={ipiNumber} />}
      </Divided>
      <Sheet title={t('changeName')} isOpen={isRenaming} onClose={handleClose}>
        <DisplayNameForm current={displayName} onDone={handleClose} />
      </Sheet>
    </Card>
  );
}
