import { chunk, memoize, uniq, uniqBy } from 'es-toolkit';
import type { Sent } from '@domain/calls/call';
import { importWorks, listWorks, WORKS_PER_REQUEST, type WorkIdentity } from '@domain/calls/office/catalogue';
import { publishStatement, uploadStatementPart, type Source } from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import { localOffice } from './memberClient';

// Samples, tests and benchmarks make their data in memory, and send it as a society's own system would.

export interface GeneratedLine {
  songId: string;
  source: Source;
  playedAt: string;
  count: number;
  micros: number;
}

/** Imports works, and gives all that the member then has. */
export async function importGenerated(member: string, works: Sent<typeof importWorks>['works']) {
  for (const some of chunk(works, WORKS_PER_REQUEST))
    await localOffice.send(importWorks, { member, works: some });
  const all: WorkIdentity[] = [];
  let cursor: string | undefined;
  do {
    const page = await localOffice.send(listWorks, { member, cursor });
    all.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return all;
}

export function toPart(lines: readonly GeneratedLine[]) {
  const numbered = <Key>(keys: Key[]) => new Map(keys.map((key, index) => [key, index]));
  const songIds = uniq(lines.map(({ songId }) => songId));
  const keyOf = memoize((source: Source) => JSON.stringify(source));
  const sources = uniqBy(
    lines.map(({ source }) => source),
    (source) => keyOf(source),
  );
  const [songNumbers, sourceNumbers] = [numbered(songIds), numbered(sources.map((source) => keyOf(source)))];
  return {
    songIds,
    sources,
    song: lines.map(({ songId }) => songNumbers.get(songId)!),
    source: lines.map(({ source }) => sourceNumbers.get(keyOf(source))!),
    playedAt: lines.map(({ playedAt }) => playedAt),
    count: lines.map(({ count }) => count),
    micros: lines.map(({ micros }) => micros),
  };
}

export async function publishGenerated(
  statement: Sent<typeof publishStatement>,
  lines: readonly GeneratedLine[],
) {
  const [part, ...ahead] = chunk(lines, LIMITS.linesPerPart).map(toPart);
  const partIds = [];
  for (const early of ahead) {
    partIds.push(
      (await localOffice.send(uploadStatementPart, { member: statement.member, part: early })).partId,
    );
  }
  return localOffice.send(publishStatement, { ...statement, partIds, part });
}
