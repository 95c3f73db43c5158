import { range } from 'es-toolkit';
import { quarterOf, shiftQuarter } from '@domain/calendar';
import type { OnlineReport, ReportFilter } from '@domain/calls/reports';
import { today, type Backend } from '../backend';
import type { MemberContext } from '../http/callers';
import { totalOf, type LedgerQuery } from '../ledger/query';
import { spanStamps } from '../ledger/summary';
import type { Figures } from '../ledger/sums';
import type { Scale } from './ranking';
import { openReport } from './report';
import type { Standing } from './standings';

const TREND_QUARTERS = 8;

/** Follows the report's songs and currency, but always ends with the current quarter. */
function quarterlyTrend(backend: Backend, query: LedgerQuery, scale: Scale) {
  const trend = range(1 - TREND_QUARTERS, 1).map(async (offset) => {
    const quarter = shiftQuarter(quarterOf(today(backend)), offset);
    return {
      quarter,
      amountCents: scale.cents(await totalOf(backend, { ...query, range: spanStamps(quarter) })),
    };
  });
  return Promise.all(trend);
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
