import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { Divided } from '@/components/basics/Divided';
import { SongTile } from '@/components/basics/Tile';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { ScrollPage } from '@/components/page/ScrollPage';
import { RowCard } from '@/components/rows/Row';
import { LeaveGuard } from '@/components/sheets/LeaveGuard';
import { Sheet } from '@/components/sheets/Sheet';
import { UsageRow } from '@/components/usages/UsageRow';
import { useSubmit } from '@/hooks/useSubmit';
import { send } from '@/services/server';
import { announce } from '@/store/noticeStore';
import { songTint } from '@/utils/colour';
import { localDate } from '@/utils/localDate';
import { fileClaim, listMatchingPlays, type HeardPlay } from '@domain/calls/claims';
import type { SongDetail } from '@domain/calls/songs';
import type { Usage } from '@domain/calls/usages';
import { OPEN_CLAIMS_PER_MEMBER } from '@domain/claims';
import { PlayFields } from './PlayFields';
import { playFormSchema } from './playForm';

export function MissingPlayForm({ song: { id, title } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(playFormSchema),
    defaultValues: { songId: id, channel: '', country: '', date: localDate(), time: '' },
  });
  const [phase, setPhase] = useState<'typing' | 'comparing' | 'settled'>('typing');
  const [matches, setMatches] = useState<Usage[]>([]);

  const filing = useSubmit((play: HeardPlay) => send(fileClaim, play), {
    messages: { too_often: t('claimsTooMany', { limit: OPEN_CLAIMS_PER_MEMBER }) },
    onDone({ status }) {
      setPhase('settled');
      announce({ kind: 'done', message: t(status === 'open' ? 'claimSent' : 'claimAlreadyAnswered') });
      router.replace('/claims');
    },
  });
  const checking = useSubmit(
    async (play: HeardPlay) => ({ play, ...(await send(listMatchingPlays, play)) }),
    {
      isReadOnly: true,
      onDone({ play, items }) {
        setMatches(items);
        if (items.length > 0) setPhase('comparing');
        else filing.submit(play);
      },
    },
  );
  function handleFound() {
    setPhase('settled');
    router.dismissTo(`/song/${id}`);
  }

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
      <Sheet title={t('claimMatches')} isOpen={phase === 'comparing'} onClose={() => setPhase('typing')}>
        <Words tone="muted">{t('claimMatchesHint')}</Words>
        <Divided>
          {matches.map((usage) => (
            <UsageRow key={usage.id} isInCard usage={usage} />
          ))}
        </Divided>
        <PillButton label={t('claimFound')} onPress={handleFound} />
        <PillButton
          kind="quiet"
          label={t('claimSendAnyway')}
          isBusy={filing.isPending}
          onPress={() => void handleSubmit(filing.submit)()}
        />
      </Sheet>
      <LeaveGuard isActive={formState.isDirty && phase !== 'settled' && !filing.isPending} />
    </ScrollPage>
  );
}
