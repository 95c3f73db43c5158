import { maxBy } from 'es-toolkit';
import type { Backend } from '../backend';
import type { LedgerQuery } from '../ledger/query';
import { usageTotals } from '../usages/totals';

/** The currencies that a query has lines in. Unless one is asked for, a report is in that with most lines. */
export async function chooseCurrency(backend: Backend, query: LedgerQuery, asked: string | undefined) {
  const currencies = (await usageTotals(backend, query)).map(({ currency }) => currency);
  const usual = maxBy(query.statements, ({ lines }) => lines)?.currency;
  return { currency: asked ?? currencies[0] ?? usual ?? null, currencies: currencies.toSorted() };
}
