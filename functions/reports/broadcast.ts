import { maxBy } from 'es-toolkit';
import { monthAt } from '@domain/calendar';
import type { BroadcastReport, ReportFilter } from '@domain/calls/reports';
import { HOURS_PER_WEEK } from '@domain/playTime';
import type { ChannelType } from '@domain/usage';
import type { MemberContext } from '../http/callers';
import type { Figures } from '../ledger/sums';
import { openReport } from './report';
import type { Standing } from './standings';

export async function broadcastReport(
  context: MemberContext,
  filter: ReportFilter,
): Promise<BroadcastReport> {
  const { head, tally, total, standings, scale, top } = await openReport(context, 'broadcast', filter);
  const played = (figures: Figures) => ({ plays: figures.count, amountCents: scale.cents(figures) });
  const mostPlayed = <About>(rows: Standing<About>[]) =>
    top(rows).map((row) => ({ ...row.subject, ...played(row) }));
  const channels = (type: ChannelType) =>
    mostPlayed(standings.channel().filter(({ subject }) => subject.channelType === type));

  const months = tally.months
    .entries()
    .map((figures) => ({ month: monthAt(figures.key), ...played(figures) }));
  const best = maxBy(months, ({ amountCents }) => amountCents);
  const hours = new Array<number>(HOURS_PER_WEEK).fill(0);
  for (const { key, count } of tally.hours.entries()) hours[key] = count;

  return {
    ...head,
    ...played(total),
    countries: mostPlayed(standings.country()),
    channels: { radio: channels('radio'), tv: channels('tv') },
    songs: mostPlayed(standings.song()),
    shows: mostPlayed(standings.show()),
    months,
    bestMonth: best ? { month: best.month, amountCents: best.amountCents } : null,
    hours,
  };
}
