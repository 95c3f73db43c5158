import { zodResolver } from '@hookform/resolvers/zod';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { SongTile } from '@/components/basics/Tile';
import { PillButton } from '@/components/controls/PillButton';
import { ScrollPage } from '@/components/page/ScrollPage';
import { RowCard } from '@/components/rows/Row';
import { LeaveGuard } from '@/components/sheets/LeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { send } from '@/services/server';
import { announce } from '@/store/noticeStore';
import { songTint } from '@/utils/colour';
import { localDate } from '@/utils/localDate';
import { fileClaim, listMatchingPlays, type HeardPlay } from '@domain/calls/claims';
import type { SongDetail } from '@domain/calls/songs';
import type { Usage } from '@domain/calls/usages';
import { OPEN_CLAIMS_PER_MEMBER } from '@domain/claims';
import { MatchesSheet } from './MatchesSheet';
import { PlayFields } from './PlayFields';
import { playFormSchema } from './playForm';

export function MissingPlayForm({ song: { id, title } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(playFormSchema),
    defaultValues: { songId: id, channel: '', country: '', date: localDate(), time: '' },
  });
  const [exit, setExit] = useState<Href>();
  const [isComparing, setComparing] = useState(false);
  const [matches, setMatches] = useState<Usage[]>([]);

  const filing = useSubmit((play: HeardPlay) => send(fileClaim, play), {
    messages: { too_often: t('claimsTooMany', { limit: OPEN_CLAIMS_PER_MEMBER }) },
    onDone({ status }) {
      announce({ kind: 'done', message: t(status === 'open' ? 'claimSent' : 'claimAlreadyAnswered') });
      setExit('/claims');
    },
  });
  const checking = useSubmit(
    async (play: HeardPlay) => ({ play, ...(await send(listMatchingPlays, play)) }),
    {
      isReadOnly: true,
      onDone({ play, items }) {
        setMatches(items);
        if (items.length > 0) setComparing(true);
        else filing.submit(play);
      },
    },
  );

  const sendButton = (
    <PillButton
      label={t('claimSend')}
      isBusy={checking.isPending || filing.isPending}
      onPress={() => void handleSubmit(checking.submit)()}
    />
  );
  return (
    <ScrollPage isSingleColumn title={t('missingPlay')} tint={songTint(id)} footer={sendButton}>
      <RowCard
        leading={<SongTile songId={id} title={title} />}
        title={title}
        subtitle={t('claimWhereAndWhen')}
      />
      <PlayFields control={control} />
      <Callout text={t('claimPatience')} />
      <MatchesSheet
        matches={matches}
        isOpen={isComparing && !exit}
        isSending={filing.isPending}
        onFound={() => setExit(`/song/${id}`)}
        onSend={() => void handleSubmit(filing.submit)()}
        onClose={() => setComparing(false)}
      />
      <LeaveGuard isChanged={formState.isDirty} exit={exit} />
    </ScrollPage>
  );
}
