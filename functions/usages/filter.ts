import { memoize } from 'es-toolkit';
import { ALL_TIME } from '@domain/calendar';
import type { UsageFilter } from '@domain/calls/usages';
import { periodStamps } from '@domain/playTime';
import { notFound } from '@domain/refusal';
import { MEDIA, mediumOf } from '@domain/usage';
import type { MemberContext } from '../http/callers';
import { readLedger } from '../ledger/ledger';
import type { LedgerQuery } from '../ledger/query';
import { sourceReader } from '../ledger/source';
import { filterSongs } from '../repertoire/list';
import { readIndex } from '../repertoire/snapshot';

const SOURCE_FIELDS = ['channelType', 'country', 'channel', 'show', 'dsp'] as const;

async function selectSongs(context: MemberContext, { songId, ...filter }: Partial<UsageFilter>) {
  const tagged = await filterSongs(context, filter);
  if (songId === undefined) return tagged;

  const { songIds } = await readIndex(context, 'labels');
  const number = songIds.indexOf(songId);
  if (number < 0) throw notFound('song');
  return new Uint8Array(songIds.length).fill(tagged?.[number] ?? 1, number, number + 1);
}

function selectSources(filter: Partial<UsageFilter>) {
  const fields = SOURCE_FIELDS.filter((field) => filter[field] !== undefined);
  if (fields.length === 0) return undefined;
  const readSource = sourceReader();
  return memoize((key: string) => {
    const source = readSource(key);
    return fields.every((field) => source[field]?.toLowerCase() === filter[field]?.toLowerCase());
  });
}

/** Turns a filter as the member states it into a query of their ledger. */
export async function toLedgerQuery(
  context: MemberContext,
  filter: Partial<UsageFilter>,
): Promise<LedgerQuery> {
  const { from = ALL_TIME.from, to = ALL_TIME.to, currency, statementId, channelType } = filter;
  const [ledger, songs] = await Promise.all([
    readLedger(context, context.member),
    selectSongs(context, filter),
  ]);
  const named = ledger.statements.filter(({ id }) => !statementId || id === statementId);
  if (statementId && named.length === 0) throw notFound('statement');

  return {
    ledger,
    statements: named.filter((statement) => !currency || statement.currency === currency),
    media: MEDIA.filter(
      (medium) => medium === (filter.medium ?? medium) && (!channelType || medium === mediumOf(channelType)),
    ),
    range: periodStamps({ from, to }),
    songs,
    hasSource: selectSources(filter),
  };
}
