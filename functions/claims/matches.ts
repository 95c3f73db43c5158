import { sortBy, uniq } from 'es-toolkit';
import { dateOf, monthOf, monthPeriod } from '@domain/calendar';
import type { HeardPlay } from '@domain/calls/claims';
import type { Usage } from '@domain/calls/usages';
import { foldText } from '@domain/text';
import type { MemberContext } from '../http/callers';
import { toLedgerQuery } from '../usages/filter';
import { pageOfUsages } from '../usages/list';

/** How far a station's log may be from the time that a listener remembers. */
const LEEWAY_MS = 30 * 60_000;
/** Bounds the search, far above what a hit gets in one country. */
const LINES_PER_DAY = 50_000;
const MOST_MATCHES = 10;

const hasMinute = (playedAt: string) => playedAt.includes('T');

const momentOf = (playedAt: string) => Date.parse(`${playedAt}Z`);

const lettersOf = (channel: string) => foldText(channel).replace(/[^\p{L}\p{N}]/gu, '');

/** "onda norte" is "Onda Norte FM". */
function isSameChannel(a: string, b: string) {
  const [shorter = '', longer = ''] = [lettersOf(a), lettersOf(b)].sort((x, y) => x.length - y.length);
  return shorter !== '' && longer.includes(shorter);
}

/** The leeway may reach over midnight, and a line known only by month is listed under the month's first day. */
function daysToSearch(playedAt: string) {
  const days = hasMinute(playedAt)
    ? [-LEEWAY_MS, LEEWAY_MS].map((shift) => dateOf(new Date(momentOf(playedAt) + shift)))
    : [playedAt];
  return uniq([...days, monthPeriod(monthOf(playedAt)).from]);
}

async function playsOn(context: MemberContext, { songId, country }: HeardPlay, day: string) {
  const query = await toLedgerQuery(context, { songId, country, from: day, to: day, medium: 'broadcast' });
  const { items } = await pageOfUsages(context, query, LINES_PER_DAY);
  // A correction adds no play.
  return items.filter(({ plays }) => (plays ?? 0) > 0);
}

/**
 * A play at about that minute matches on any channel, as a station may be reported under another name.
 * Where either minute is unknown, a play matches by its channel and its day or month.
 */
function compare(heard: HeardPlay, usage: Usage) {
  const isOnChannel = isSameChannel(heard.channel, usage.channel);
  const isTimed = hasMinute(heard.playedAt) && hasMinute(usage.playedAt);
  const gap = isTimed ? Math.abs(momentOf(usage.playedAt) - momentOf(heard.playedAt)) : Infinity;
  const coincides = heard.playedAt.startsWith(usage.playedAt) || usage.playedAt.startsWith(heard.playedAt);
  return { usage, isOnChannel, gap, isMatch: gap <= LEEWAY_MS || (isOnChannel && coincides) };
}

export async function matchingPlays(context: MemberContext, heard: HeardPlay) {
  const plays = await Promise.all(daysToSearch(heard.playedAt).map((day) => playsOn(context, heard, day)));
  const matches = plays
    .flat()
    .map((usage) => compare(heard, usage))
    .filter(({ isMatch }) => isMatch);
  const likeliest = sortBy(matches, [({ isOnChannel }) => !isOnChannel, 'gap']).slice(0, MOST_MATCHES);
  return { items: likeliest.map(({ usage }) => usage) };
}
