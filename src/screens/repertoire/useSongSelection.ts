import { unionBy, xorBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useScreenBack } from '@/hooks/useAndroidBack';
import type { ListedSong } from '@domain/calls/songs';

const idOf = ({ id }: ListedSong) => id;

/** The songs that are ticked, or null while the member is not selecting. They outlast a change of filter. */
export function useSongSelection() {
  const [songs, setSongs] = useState<ListedSong[] | null>(null);
  const toggle = useCallback((song: ListedSong) => setSongs((now) => xorBy(now ?? [], [song], idOf)), []);
  const include = (more: ListedSong[]) => setSongs((now) => now && unionBy(now, more, idOf));
  const end = () => setSongs(null);
  useScreenBack(songs !== null, end);
  return { songs, start: () => setSongs([]), toggle, include, end };
}

export type SongSelection = ReturnType<typeof useSongSelection>;
