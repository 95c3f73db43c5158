import { memoize, pick } from 'es-toolkit';
import * as z from 'zod';
import type { Received } from '@domain/calls/call';
import type { listUsages, Usage } from '@domain/calls/usages';
import { PAGE_SIZE } from '@domain/limits';
import { microsToCents } from '@domain/money';
import { toPlayedAt } from '@domain/playTime';
import type { Backend } from '../backend';
import type { MemberContext } from '../http/callers';
import { readCursor, writeCursor } from '../http/cursor';
import { volumesHolding } from '../ledger/ledger';
import { newestLines, type FoundLine } from '../ledger/newestLines';
import type { LedgerQuery } from '../ledger/query';
import { sourceReader } from '../ledger/source';
import { readIndex } from '../repertoire/snapshot';
import { digestOf } from '../storage/digest';
import { toLedgerQuery } from './filter';
import { usageTotals } from './totals';

const placeSchema = z.object({ stamp: z.int(), tiebreak: z.int() });

/** Changes when a statement, or a tag that the query filters by, changes what the list holds. */
function editionOf({ ledger, statements, songs = new Uint8Array() }: LedgerQuery) {
  const packIds = volumesHolding(statements, ledger.bundles).map(({ packId }) => packId);
  return digestOf(packIds.join(), songs.subarray(0, songs.lastIndexOf(1) + 1));
}

export async function pageOfLines(
  backend: Backend,
  query: LedgerQuery,
  cursor: string | undefined,
  size: number,
) {
  const edition = editionOf(query);
  const below = cursor === undefined ? undefined : readCursor(cursor, edition, placeSchema);
  const found = await newestLines(backend, query, size + 1, below);
  const cursorAfter = (taken: number) =>
    taken < found.length ? writeCursor(edition, pick(found[taken - 1]!, ['stamp', 'tiebreak'])) : null;
  return { found: found.slice(0, size), cursorAfter };
}

/** Reads all that a line says but its song. */
export function lineReader({ ledger }: LedgerQuery) {
  const readSource = memoize(sourceReader(ledger.spellings));
  return ({ lines, row, stamp, currency }: FoundLine) => {
    const { channelType, channel, show, dsp, country } = readSource(lines.sourceKeys[lines.source[row]!]!);
    const statementId = lines.statementIds[lines.statement[row]!]!;
    const count = lines.count[row]!;
    return {
      id: `${statementId}-${lines.ordinal[row]}`,
      channelType,
      channel,
      show,
      dsp,
      country,
      playedAt: toPlayedAt(stamp),
      plays: channelType === 'stream' ? null : count,
      streams: channelType === 'stream' ? count : null,
      amountMicros: lines.micros[row]!,
      currency,
      statementId,
    };
  };
}

export async function pageOfUsages(
  context: MemberContext,
  query: LedgerQuery,
  size: number,
  cursor?: string,
) {
  const [{ found, cursorAfter }, { songIds, titles }] = await Promise.all([
    pageOfLines(context, query, cursor, size),
    readIndex(context, 'labels'),
  ]);
  const readLine = lineReader(query);
  const items = found.map((line): Usage => {
    const usage = readLine(line);
    const song = line.lines.song[line.row]!;
    const amountCents = microsToCents(usage.amountMicros, usage.currency);
    return { ...usage, songId: songIds[song]!, songTitle: titles[song]!, amountCents };
  });
  return { items, nextCursor: cursorAfter(items.length) };
}

export async function usageList(context: MemberContext, { cursor, ...filter }: Received<typeof listUsages>) {
  const query = await toLedgerQuery(context, filter);
  const [page, totals] = await Promise.all([
    pageOfUsages(context, query, PAGE_SIZE, cursor),
    cursor === undefined ? usageTotals(context, query) : undefined,
  ]);
  return { ...page, totals };
}
