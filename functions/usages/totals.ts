import type { UsageTotal } from '@domain/calls/usages';
import { microsToCents } from '@domain/money';
import type { Medium } from '@domain/usage';
import type { Backend } from '../backend';
import { currenciesOf, inCurrency, totalOf, type LedgerQuery } from '../ledger/query';

/** A query's totals in each currency that it has lines in, the currency with most lines first. */
export async function usageTotals(backend: Backend, query: LedgerQuery): Promise<UsageTotal[]> {
  const totals = currenciesOf(query).map(async (currency) => {
    const totalIn = (only: Medium) =>
      totalOf(backend, {
        ...inCurrency(query, currency),
        media: query.media.filter((medium) => medium === only),
      });
    const [broadcast, online] = await Promise.all([totalIn('broadcast'), totalIn('online')]);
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
