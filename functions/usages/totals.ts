import type { UsageTotal } from '@domain/calls/usages';
import { microsToCents } from '@domain/money';
import type { Medium } from '@domain/usage';
import type { Backend } from '../backend';
import { currenciesOf, inCurrency, totalsByMonth, type LedgerQuery } from '../ledger/query';

/** A query's totals in each currency that it has lines in, the currency with most lines first. */
export async function usageTotals(backend: Backend, query: LedgerQuery): Promise<UsageTotal[]> {
  const totals = currenciesOf(query).map(async (currency) => {
    const totalOf = async (only: Medium) => {
      const media = query.media.filter((medium) => medium === only);
      return (await totalsByMonth(backend, { ...inCurrency(query, currency), media })).total();
    };
    const [broadcast, online] = await Promise.all([totalOf('broadcast'), totalOf('online')]);
    return {
      currency,
      lines: broadcast.lines + online.lines,
      plays: broadcast.count,
      streams: online.count,
      amountCents: microsToCents(broadcast.micros + online.micros, currency),
    };
  });
  return (await Promise.all(totals)).filter(({ lines }) => lines > 0).sort((a, b) => b.lines - a.lines);
}
