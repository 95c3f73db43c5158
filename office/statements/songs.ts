import { compact, once } from 'es-toolkit';
import type { WorkIdentity } from '@domain/calls/office/catalogue';
import { identifierKey } from '@domain/identifiers';
import { foldText } from '@domain/text';
import { Unreadable } from '../reading/field';

const UNNAMED = new Unreadable('No work code, ISWC, ISRC or title');
const UNKNOWN = new Unreadable("Not a song of the member's. Import it, or correct its spelling with --alias");
const SEVERAL = new Unreadable("Fits several of the member's songs. The line needs a work code or ISWC");
const NAMESAKE = new Unreadable("The member's song of this title has another work code or ISWC");

type SongNames = Record<'workCode' | 'iswc' | 'isrc' | 'title', string | null | undefined>;

const looseTitle = (title: string) => foldText(title).replace(/[ '"]/g, '');

/** A spreadsheet drops the zeros that a code starts with. */
const looseCode = (code: string) => identifierKey(code).replace(/^0+(?=\d+$)/, '');

const differ = (own: string | null, written: SongNames['iswc']) =>
  own && written && looseCode(own) !== looseCode(written);

/** Gives a function that finds, among a member's works, the id of the song that a line names. */
export function songMatcher(works: readonly WorkIdentity[]) {
  function lookup(namesOf: (work: WorkIdentity) => (string | null)[], keyOf: (name: string) => string) {
    const index = once(() => {
      const byKey = new Map<string, Set<WorkIdentity>>();
      for (const work of works) {
        for (const key of compact(namesOf(work)).map(keyOf))
          byKey.set(key, (byKey.get(key) ?? new Set<WorkIdentity>()).add(work));
      }
      return byKey;
    });
    return (name: SongNames['title']) => [...((name && index().get(keyOf(name))) || [])];
  }
  const byIdentifier = [
    ['workCode', lookup(({ workCode }) => [workCode], identifierKey)],
    ['iswc', lookup(({ iswc }) => [iswc], identifierKey)],
    ['isrc', lookup(({ isrcs }) => isrcs, identifierKey)],
    ['workCode', lookup(({ workCode }) => [workCode], looseCode)],
  ] as const;
  const byTitle = [
    lookup(({ title }) => [title], foldText),
    lookup(({ title }) => [title], looseTitle),
    lookup(({ altTitle }) => [altTitle], looseTitle),
  ];

  return (line: SongNames): string | Unreadable => {
    let failure = Object.values(line).some(Boolean) ? UNKNOWN : UNNAMED;
    for (const [identifier, identified] of byIdentifier) {
      const [song, rival] = identified(line[identifier]);
      if (rival) failure = SEVERAL;
      else if (song) return song.id;
    }
    for (const titled of byTitle) {
      const [song, rival] = titled(line.title);
      if (rival) return SEVERAL;
      if (song)
        return differ(song.workCode, line.workCode) || differ(song.iswc, line.iswc) ? NAMESAKE : song.id;
    }
    return failure;
  };
}

export type SongMatcher = ReturnType<typeof songMatcher>;
