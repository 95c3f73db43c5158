import type { Sent } from '@domain/calls/call';
import {
  uploadStatementPart,
  type publishStatement,
  type StatementPart,
} from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import { intoRequests } from '../batches';
import type { OfficeClient } from '../client';
import { workThrough } from '../progress';
import type { StatementDraft } from './drafts';
import type { StatementLine } from './lines';

/** The most that a line's five cells take as JSON. */
const CELL_BYTES = 80;
/** Each takes a good share of the function's memory. */
const PARTS_AT_ONCE = 2;

export type Publication = Sent<typeof publishStatement>;
export type Terms = Pick<Publication, 'ref' | 'period' | 'issuedOn' | 'replace'>;

/** Each distinct value once, and for each of the given ones its place among them. */
function listed<Value>(values: Value[]) {
  const distinct = [...new Set(values)];
  const placeOf = new Map(distinct.map((value, place) => [value, place]));
  return { distinct, places: values.map((value) => placeOf.get(value)!) };
}

export const intoParts = (lines: readonly StatementLine[]) =>
  intoRequests(lines, LIMITS.linesPerPart, ({ songId, outlet }) => CELL_BYTES + songId.length + outlet.bytes);

export function toPart(lines: readonly StatementLine[]): StatementPart {
  const songs = listed(lines.map(({ songId }) => songId));
  const sources = listed(lines.map(({ outlet }) => outlet.source));
  return {
    songIds: songs.distinct,
    sources: sources.distinct,
    song: songs.places,
    source: sources.places,
    playedAt: lines.map(({ playedAt }) => playedAt),
    count: lines.map(({ count }) => count),
    micros: lines.map(({ micros }) => micros),
  };
}

/** Sends ahead what does not fit into one request, and gives the requests that would publish the drafts. */
export async function stageDrafts(office: OfficeClient, drafts: readonly StatementDraft[], terms: Terms) {
  const staged = drafts.map(({ member, currency, lines }) => {
    const ahead = intoParts(lines);
    const part = toPart(ahead.pop()!);
    return { ahead, publication: { ...terms, member, currency, part, partIds: [] as string[] } };
  });
  const uploads = staged.flatMap(({ ahead, publication }) =>
    ahead.map((lines) => ({ lines, ...publication })),
  );
  await workThrough(
    'Sending',
    uploads,
    async ({ member, lines, partIds }) => {
      const { partId } = await office.sendPatiently(uploadStatementPart, { member, part: toPart(lines) });
      partIds.push(partId);
    },
    PARTS_AT_ONCE,
  );
  return staged.map(({ publication }): Publication => publication);
}
