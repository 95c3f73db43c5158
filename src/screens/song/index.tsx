import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Column, Columns } from '@/components/page/Columns';
import { AnswerPage } from '@/components/page/ScrollPage';
import { OwnershipChain } from '@/components/songs/OwnershipChain';
import { useAnswer } from '@/hooks/useAnswer';
import { songTint } from '@/utils/colour';
import { getSong } from '@domain/calls/songs';
import { AttachedFile } from './AttachedFile';
import { Certifications } from './Certifications';
import { EarningsToDate } from './EarningsToDate';
import { MissingPlays } from './MissingPlays';
import { NextStep } from './NextStep';
import { SongFacts } from './SongFacts';
import { SongHero } from './SongHero';
import { SongTags } from './SongTags';
import { SongTimeline } from './SongTimeline';

export function SongScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AnswerPage title={t('song')} tint={songTint(id)} loaded={useAnswer(getSong, { id })}>
      {(song) => (
        <>
          <SongHero song={song} />
          <Columns>
            <Column>
              <NextStep song={song} />
              <EarningsToDate song={song} />
              <SongTags song={song} />
              <SongFacts song={song} />
            </Column>
            <Column>
              <OwnershipChain shares={song.shares} />
              <Certifications song={song} />
              <AttachedFile song={song} />
              <SongTimeline events={song.timeline} />
              <MissingPlays song={song} />
            </Column>
          </Columns>
        </>
      )}
    </AnswerPage>
  );
}
