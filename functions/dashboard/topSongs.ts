import { monthAt, monthPeriod } from '@domain/calendar';
import type { Dashboard } from '@domain/calls/dashboard';
import { monthOfStamp, periodStamps } from '@domain/playTime';
import type { MemberContext } from '../http/callers';
import { reportedSpan, type LedgerQuery } from '../ledger/query';
import { byCurrency } from '../payments/balance';
import { openRankings } from '../reports/wholeRanking';

const TOP = 3;
const MONTHS = 12;

/** Usages are reported late, so the twelve months end with the latest that has any, and not with today. */
export async function topSongsOf(
  context: MemberContext,
  everything: LedgerQuery,
): Promise<Pick<Dashboard, 'topSongs' | 'topSongsPeriod'>> {
  const span = reportedSpan(everything);
  if (!span) return { topSongs: [], topSongsPeriod: null };

  const period = monthPeriod(monthAt(Math.max(0, monthOfStamp(span.last) + 1 - MONTHS)), MONTHS);
  const query = { ...everything, range: periodStamps(period) };
  const rankings = byCurrency(query.statements).map(async ([currency]) => {
    const { rank, print } = await openRankings(context, query, currency);
    return rank('song', TOP).map((song) => ({ ...print(song), currency }));
  });
  return { topSongs: (await Promise.all(rankings)).flat(), topSongsPeriod: period };
}
