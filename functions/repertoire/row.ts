import type { Party } from '@domain/calls/parties';
import type { Song } from '@domain/calls/songs';
import type { Tag } from '@domain/tags';
import type { Services } from '../backend';
import { memberDocument } from '../members/member';

/** What a row repeats of its song, so that lists, filters and reports need not read songs. */
export interface SongFacts extends Omit<Song, 'id'> {
  isrcs: string[];
  parties: Omit<Party, 'lastUsedAt'>[];
  /** When its owner last entered it in the app. Null for an imported work. */
  enteredAt: string | null;
}

/** One member's side of one song. */
export interface RepertoireRow extends SongFacts {
  songId: string;
  /** How the member's ledger names the song. Numbers start at 0 and are never given out again. */
  number: number;
  /** A song that leaves the repertoire keeps its row, so that its usages keep their title. */
  listed: boolean;
  tags: Tag[];
  revision: number;
}

export const rowCollection = (services: Services, memberId: string) =>
  memberDocument(services, memberId).collection('repertoire');
