import { groupBy } from 'es-toolkit';
import { MICRO_DIGITS } from '@domain/money';
import type { StatementLine } from './lines';

const compare = <Value>(a: Value, b: Value) => (a === b ? 0 : a < b ? -1 : 1);

const withinSong = (a: StatementLine, b: StatementLine) =>
  compare(a.amount, b.amount) ||
  compare(a.outlet.sortKey, b.outlet.sortKey) ||
  compare(a.playedAt, b.playedAt) ||
  a.count - b.count;

/**
 * Gives each line its micros, so that together they are the exact sum, cut towards zero. A line that is a
 * whole number of micros keeps it. The others carry their remainders on, song by song, in an order that
 * comes from their content: the same file sorted another way must be the same statement.
 */
export function settleMicros(lines: readonly StatementLine[], scale: number) {
  const micro = 10n ** BigInt(scale - MICRO_DIGITS);
  let sum = 0n;
  let given = 0n;
  function settle(line: StatementLine) {
    sum += line.amount;
    const due = sum / micro;
    line.micros = Number(due - given);
    given = due;
  }

  const fractional: StatementLine[] = [];
  for (const line of lines) {
    if (line.amount % micro === 0n) settle(line);
    else fractional.push(line);
  }
  const bySong = groupBy(fractional, ({ songId }) => songId);
  for (const songId of Object.keys(bySong).sort()) bySong[songId]!.sort(withinSong).forEach(settle);
}
