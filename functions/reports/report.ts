import { ALL_TIME, yearOf, yearPeriod, type Period } from '@domain/calendar';
import type { Ranking, ReportFilter, ReportHead } from '@domain/calls/reports';
import { periodStamps, toPlayedAt } from '@domain/playTime';
import type { Medium } from '@domain/usage';
import { today } from '../backend';
import type { MemberContext } from '../http/callers';
import { currenciesOf, inCurrency, reportedSpan, tallyUsages, type LedgerQuery } from '../ledger/query';
import { readIndex } from '../repertoire/snapshot';
import { toLedgerQuery } from '../usages/filter';
import { moversBetween, yearEarlier } from './comparison';
import { chooseCurrency } from './currency';
import { ranked, scaleFor } from './ranking';
import { standingsOf, type Standing } from './standings';

const TOP = 10;

/** Without dates, a report is of the latest year that has any usages. */
function choosePeriod({ from, to }: Partial<Period>, latest: string): Period {
  return from || to ? { from: from ?? ALL_TIME.from, to: to ?? ALL_TIME.to } : yearPeriod(yearOf(latest));
}

/** Adds up a report's period, and the same period a year earlier. */
async function tallyPeriods(context: MemberContext, medium: Medium, filter: ReportFilter) {
  const anyTime = await toLedgerQuery(context, { medium, tag: filter.tag, party: filter.party });
  const span = reportedSpan(anyTime);
  const reported = span && { from: toPlayedAt(span.first), to: toPlayedAt(span.last) };
  const period = choosePeriod(filter, reported?.to ?? today(context));
  const anyCurrency = { ...anyTime, range: periodStamps(period) };
  const earlier = yearEarlier(anyCurrency, period, today(context));
  const choosing = chooseCurrency(context, anyCurrency, filter.currency);
  async function tallyBoth() {
    // Most members have one currency, and need not wait a round trip to learn which.
    const [only, another] = currenciesOf(anyCurrency);
    const chosen = filter.currency ?? (only && !another ? only : (await choosing).currency);
    const tallyOf = (query: LedgerQuery) => tallyUsages(context, inCurrency(query, chosen));
    return Promise.all([tallyOf(anyCurrency), tallyOf(earlier.query)]);
  }
  const [{ currency, currencies }, [tally, earlierTally]] = await Promise.all([choosing, tallyBoth()]);
  const scope = { ...period, currency, currencies, reported };
  return {
    scope,
    earlierScope: earlier.scope,
    query: inCurrency(anyCurrency, currency),
    tally,
    earlierTally,
  };
}

/** What the broadcast and the online report have in common. */
export async function openReport(context: MemberContext, medium: Medium, filter: ReportFilter) {
  const [{ scope, earlierScope, query, tally, earlierTally }, labels] = await Promise.all([
    tallyPeriods(context, medium, filter),
    readIndex(context, 'labels'),
  ]);
  const scale = scaleFor(medium, scope.currency);
  const standings = standingsOf(tally, labels, query.ledger.spellings);
  const earlierStandings = standingsOf(earlierTally, labels, query.ledger.spellings);
  const movers = (by: Ranking) => moversBetween(earlierStandings[by](), standings[by](), scale);
  const [total, earlierTotal] = [tally.months.total(), earlierTally.months.total()];
  const head: ReportHead = {
    ...scope,
    lines: total.lines,
    commonTags: labels.commonTags,
    comparison: {
      ...earlierScope,
      count: earlierTotal.count,
      amountCents: scale.cents(earlierTotal),
      songs: movers('song'),
      countries: movers('country'),
      outlets: movers(medium === 'broadcast' ? 'channel' : 'dsp'),
    },
  };
  const top = <About>(rows: Standing<About>[]) => ranked(rows, scale.measure, TOP);
  return { head, query, tally, total, standings, scale, top };
}
