import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswer } from '@/hooks/useAnswer';
import { songTint } from '@/utils/colour';
import { getSong, type SongDetail } from '@domain/calls/songs';
import { AnswerPage } from '../page/ScrollPage';

/** Gives the route's song to a form that draws its own page, and stands in for that page until then. */
export function WithSong({ title, children }: { title: string; children: (song: SongDetail) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useAnswer(getSong, { id });
  if (loaded.data) return children(loaded.data);
  return (
    <AnswerPage isSingleColumn title={title} tint={songTint(id)} loaded={loaded}>
      {children}
    </AnswerPage>
  );
}
