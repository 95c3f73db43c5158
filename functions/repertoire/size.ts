import { sumBy } from 'es-toolkit';
import { jsonBytes } from '@domain/jsonBytes';
import type { RepertoireSize } from '@domain/repertoireRoom';
import type { Backend } from '../backend';
import type { Member } from '../members/member';
import type { RepertoireRow, SongFacts } from './row';
import { readRepertoire } from './snapshot';

type Weighed = SongFacts & Pick<RepertoireRow, 'listed' | 'tags'>;

/** Status and codes weigh nothing, so that a full repertoire holds up no review of a song that it has. */
export function bytesOfRow(row?: Weighed | null) {
  if (!row?.listed) return 0;
  const { title, altTitle, language, genre, parties, isrcs, tags } = row;
  return jsonBytes([title, altTitle, language, genre, parties, isrcs, tags]);
}

/** Where a member was stored without a count of bytes, the rows are weighed. */
export const sizeOfRepertoire = async (backend: Backend, member: Member): Promise<RepertoireSize> => ({
  songs: member.repertoire.listed,
  bytes: member.repertoire.bytes ?? sumBy(await readRepertoire(backend, member), bytesOfRow),
});
