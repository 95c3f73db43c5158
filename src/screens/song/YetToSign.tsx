import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { IconTile } from '@/components/basics/Tile';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { Row } from '@/components/rows/Row';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ROLE_KEYS } from '@/components/songs/words';
import { useSubmit } from '@/hooks/useSubmit';
import { send } from '@/services/server';
import { announce } from '@/store/noticeStore';
import { remindSigners, withdrawSong } from '@domain/calls/registration';
import type { SongDetail } from '@domain/calls/songs';

function Remind({ song: { id, can } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const { submit, isPending } = useSubmit(() => send(remindSigners, { id }), {
    onDone: () => announce({ kind: 'done', message: t('reminderOnItsWay') }),
    messages: { too_often: t('remindOnceADay') },
  });
  return can.remind ? (
    <PillButton kind="quiet" icon="notifications" label={t('remind')} isBusy={isPending} onPress={submit} />
  ) : (
    <Words variant="small" tone="muted">
      {t('remindOnceADay')}
    </Words>
  );
}

function Withdraw({ song: { id } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { submit, isPending } = useSubmit(() => send(withdrawSong, { id }));

  function handleConfirm() {
    setAsking(false);
    submit();
  }
  return (
    <>
      <PillButton kind="danger" label={t('withdraw')} isBusy={isPending} onPress={() => setAsking(true)} />
      <ConfirmSheet
        title={t('withdrawQuestion')}
        text={t('withdrawHint')}
        confirmLabel={t('withdraw')}
        isOpen={isAsking}
        onConfirm={handleConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function YetToSign({ song }: { song: SongDetail }) {
  const { t } = useTranslation();
  const { yetToSign, shares, waitingDocumentId, can } = song;
  const waitsForOthers = yetToSign.length > (waitingDocumentId ? 1 : 0);
  const rolesOf = (partyId: string) =>
    shares.flatMap((share) => (share.partyId === partyId ? t(ROLE_KEYS[share.role].one) : [])).join(' · ');
  return (
    <Card heading={t('yetToSign')}>
      {waitingDocumentId && (
        <PillButton
          icon="create"
          label={t('signYourConfirmation')}
          onPress={() => router.push(`/document/${waitingDocumentId}`)}
        />
      )}
      <Divided>
        {yetToSign.map(({ partyId, name }) => (
          <Row
            key={partyId}
            leading={<IconTile icon="hourglass" tone="waiting" />}
            title={name}
            subtitle={rolesOf(partyId)}
          />
        ))}
      </Divided>
      {can.withdraw && waitsForOthers && <Remind song={song} />}
      {can.withdraw && <Withdraw song={song} />}
    </Card>
  );
}
