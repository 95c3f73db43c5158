import { chunk, sumBy } from 'es-toolkit';
import type { Sent } from '@domain/calls/call';
import {
  uploadStatementPart,
  type publishStatement,
  type StatementPart,
} from '@domain/calls/office/statements';
import { jsonBytes } from '@domain/jsonBytes';
import { LIMITS } from '@domain/limits';
import { ITEM_BYTES } from '../batches';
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

/** Each distinct value of the lines once, and for each line its value's place among them. */
function listed<Value>(lines: readonly StatementLine[], valueOf: (line: StatementLine) => Value) {
  const placeOf = new Map<Value, number>();
  const places = lines.map((line) => {
    const value = valueOf(line);
    return placeOf.get(value) ?? placeOf.set(value, placeOf.size).size - 1;
  });
  return { distinct: [...placeOf.keys()], places };
}

/** A part whose songs and sources would not fit a request is halved. */
export function intoParts(
  lines: readonly StatementLine[],
  most: number = LIMITS.linesPerPart,
): StatementPart[] {
  return chunk(lines, most).flatMap((own) => {
    const songs = listed(own, ({ songId }) => songId);
    const outlets = listed(own, ({ outlet }) => outlet);
    const listBytes = jsonBytes(songs.distinct) + sumBy(outlets.distinct, ({ bytes }) => bytes);
    if (own.length * CELL_BYTES + listBytes > ITEM_BYTES) return intoParts(own, Math.ceil(own.length / 2));
    return {
      songIds: songs.distinct,
      sources: outlets.distinct.map(({ source }) => source),
      song: songs.places,
      source: outlets.places,
      playedAt: own.map(({ playedAt }) => playedAt),
      count: own.map(({ count }) => count),
      micros: own.map(({ micros }) => micros),
    };
  });
}

/** Sends ahead what does not fit into one request, and gives the requests that would publish the drafts. */
export async function stageDrafts(office: OfficeClient, drafts: readonly StatementDraft[], terms: Terms) {
  const staged = drafts.map(({ member, currency, lines }) => {
    const ahead = intoParts(lines);
    const part = ahead.pop();
    return { ahead, publication: { ...terms, member, currency, part, partIds: [] as string[] } };
  });
  const uploads = staged.flatMap(({ ahead, publication }) => ahead.map((part) => ({ ...publication, part })));
  await workThrough(
    'Sending',
    uploads,
    async ({ member, part, partIds }) => {
      const { partId } = await office.sendPatiently(uploadStatementPart, { member, part });
      partIds.push(partId);
    },
    PARTS_AT_ONCE,
  );
  return staged.map(({ publication }): Publication => publication);
}
