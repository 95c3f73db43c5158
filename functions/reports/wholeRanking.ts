import type { Received } from '@domain/calls/call';
import type { listRanking, Ranked, Ranking } from '@domain/calls/reports';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { inCurrency, tallyUsages, type LedgerQuery } from '../ledger/query';
import { readIndex } from '../repertoire/snapshot';
import { toLedgerQuery } from '../usages/filter';
import { chooseCurrency } from './currency';
import { ranked, scaleFor } from './ranking';
import { standingsOf, type Standing } from './standings';

/** Adds a query up once in one currency, ready to be ranked in any way. */
export async function openRankings(context: MemberContext, query: LedgerQuery, currency: string | null) {
  const [tally, labels] = await Promise.all([
    tallyUsages(context, inCurrency(query, currency)),
    readIndex(context, 'labels'),
  ]);
  const standings = standingsOf(tally, labels, query.ledger.spellings);
  const scale = scaleFor(query.media.length === 1 ? query.media[0] : undefined, currency);
  return {
    rank: (by: Ranking, limit?: number) => ranked<Standing>(standings[by](), scale.measure, limit),
    print: (row: Standing): Ranked => ({ ...row.subject, count: row.count, amountCents: scale.cents(row) }),
  };
}

export async function wholeRanking(context: MemberContext, input: Received<typeof listRanking>) {
  const { by, cursor, currency: asked, ...filter } = input;
  const query = await toLedgerQuery(context, filter);
  const { currency } = await chooseCurrency(context, query, asked);
  const { rank, print } = await openRankings(context, query, currency);
  const { items, nextCursor } = pageFrom(rank(by), ({ key, micros }) => `${key} ${micros}`, cursor);
  return { currency, items: items.map(print), nextCursor };
}
