import { compact } from 'es-toolkit';
import type { Source } from '@domain/calls/office/statements';
import { jsonBytes } from '@domain/jsonBytes';
import { perCombination } from '../reading/column';
import type { ExactFigures } from '../reading/exact';
import { Unreadable } from '../reading/field';
import { atClock } from '../reading/fields/times';
import type { StatementTable } from './layout';
import type { SongMatcher } from './songs';

/** Shared by all the lines that have this source. */
interface Outlet {
  source: Source;
  /** The same in any letter case. */
  sortKey: string;
  bytes: number;
}

export interface StatementLine {
  songId: string;
  outlet: Outlet;
  playedAt: string;
  count: number;
  /** Exact, in the finest decimal place of the file's amounts. */
  amount: bigint;
  /** Settled once all of the statement's lines are known. */
  micros: number;
}

// Each reader gives nothing for a row that has a fault, and lists the fault unless a cell's own covers it.

function songReader({ columns, fault }: StatementTable, matcherAt: (row: number) => SongMatcher) {
  const naming = [columns.work_code, columns.iswc, columns.isrc, columns.title];
  const songAt = perCombination([columns.member, ...naming], (row) => {
    const [workCode, iswc, isrc, title] = naming.map(({ at }) => at(row));
    return matcherAt(row)({ workCode, iswc, isrc, title });
  });
  return (row: number) => {
    const song = songAt(row);
    if (!(song instanceof Unreadable)) return song;
    fault(row, song.cause, {
      value: compact([columns.member, ...naming].map(({ at }) => at(row))).join(' / '),
    });
  };
}

function outletReader({ columns, fault, has }: StatementTable) {
  const { channel_type: types, channel: channels, dsp: dsps, show: shows, country: countries } = columns;
  const outlets = new Map<string, Outlet>();
  const outletAt = perCombination([types, channels, dsps, shows, countries], (row) => {
    const [channelType, country, channel] = [
      types.at(row),
      countries.at(row),
      channels.at(row) ?? dsps.at(row),
    ];
    if (!channelType || !country || !channel) return;
    const dsp = dsps.at(row) ?? (channelType === 'stream' ? channel : null);
    const source = { channelType, channel, show: shows.at(row) ?? null, dsp, country };
    const key = JSON.stringify(source);
    if (!outlets.has(key)) outlets.set(key, { source, sortKey: key.toLowerCase(), bytes: jsonBytes(source) });
    return outlets.get(key);
  });
  return (row: number) => {
    if (channels.at(row) !== null || dsps.at(row) !== null) return outletAt(row);
    fault(row, 'empty', { column: has('channel') ? channels : dsps });
  };
}

function playTimeReader({ columns: { played_at: dates, time: clocks }, fault }: StatementTable) {
  const joinedAt = perCombination([dates, clocks], (row) => atClock(dates.at(row)!, clocks.at(row)!));
  return (row: number) => {
    if (!dates.at(row) || !clocks.at(row)) return dates.at(row);
    const playedAt = joinedAt(row);
    if (!playedAt)
      fault(row, 'given for a date that is a whole month, or has another time', { column: clocks });
    return playedAt;
  };
}

function countReader({ columns, has }: StatementTable) {
  const streams = has('streams') ? columns.streams : columns.plays;
  return (row: number, { channelType }: Source, amount: bigint) => {
    const count = Number(
      channelType === 'stream' ? (streams.at(row)?.decimal ?? 0) : (columns.plays.at(row)?.decimal ?? 1),
    );
    // A correction adds no plays or streams, and takes some away only where its own count is negative.
    return amount < 0n ? Math.min(count, 0) : count;
  };
}

export function statementLineReader(
  table: StatementTable,
  amounts: ExactFigures,
  matcherAt: (row: number) => SongMatcher,
) {
  const songAt = songReader(table, matcherAt);
  const outletAt = outletReader(table);
  const playTimeAt = playTimeReader(table);
  const countAt = countReader(table);
  return (row: number): StatementLine | null => {
    const songId = songAt(row);
    const outlet = outletAt(row);
    const playedAt = playTimeAt(row);
    if (!songId || !outlet || !playedAt) return null;
    const amount = amounts.at(row);
    return { songId, outlet, playedAt, count: countAt(row, outlet.source, amount), amount, micros: 0 };
  };
}
