import { range, sumBy } from 'es-toolkit';
import { monthAt, quarterOf, quarterPeriod, shiftQuarter } from '@domain/calendar';
import type { OnlineReport, ReportFilter } from '@domain/calls/reports';
import { periodStamps } from '@domain/playTime';
import { today, type Backend } from '../backend';
import type { MemberContext } from '../http/callers';
import { totalsByMonth, type LedgerQuery } from '../ledger/query';
import type { Figures } from '../ledger/sums';
import type { Scale } from './ranking';
import { openReport } from './report';
import type { Standing } from './standings';

const TREND_QUARTERS = 8;

/** Follows the report's songs and currency, but always ends with the current quarter. */
async function quarterlyTrend(backend: Backend, query: LedgerQuery, scale: Scale) {
  const current = quarterOf(today(backend));
  const oldest = shiftQuarter(current, 1 - TREND_QUARTERS);
  const period = { from: quarterPeriod(oldest).from, to: quarterPeriod(current).to };
  const months = (await totalsByMonth(backend, { ...query, range: periodStamps(period) })).entries();

  return range(TREND_QUARTERS).map((index) => {
    const quarter = shiftQuarter(oldest, index);
    const own = months.filter(({ key }) => quarterOf(monthAt(key)) === quarter);
    return { quarter, amountCents: scale.cents({ micros: sumBy(own, ({ micros }) => micros) }) };
  });
}

export async function onlineReport(context: MemberContext, filter: ReportFilter): Promise<OnlineReport> {
  const { head, query, total, standings, scale, top } = await openReport(context, 'online', filter);
  const streamed = (figures: Figures) => ({ streams: figures.count, amountCents: scale.cents(figures) });
  const mostEarning = <About>(rows: Standing<About>[]) =>
    top(rows).map((row) => ({ ...row.subject, ...streamed(row) }));

  return {
    ...head,
    ...streamed(total),
    dsps: mostEarning(standings.dsp()),
    songs: mostEarning(standings.song()),
    countries: mostEarning(standings.country()),
    trend: await quarterlyTrend(context, query, scale),
  };
}
