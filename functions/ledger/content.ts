import { monthAt, monthPeriod, type Period } from '@domain/calendar';
import { lineMagnitude, microsToCents, sumExactly } from '@domain/money';
import { monthOfStamp, monthStamps, toPlayedAt } from '@domain/playTime';
import { digestOf } from '../storage/digest';
import { lineCount, rowNumbers, sortLines, type Lines } from './lines';

/** The days that lines in time order span. A line known only by its month spans all of it. */
function daysSpanned({ stamp }: Lines): Period {
  const dayOf = (of: number) => `${toPlayedAt(of)}-01`.slice(0, 10);
  const lastMonth = monthOfStamp(stamp.at(-1)!);
  const endsWithMonth = stamp.includes(monthStamps(lastMonth).first);
  return {
    from: dayOf(stamp[0]!),
    to: endsWithMonth ? monthPeriod(monthAt(lastMonth)).to : dayOf(stamp.at(-1)!),
  };
}

function totalsOf({ count, micros }: Lines, currency: string) {
  let total = 0;
  let magnitude = 0;
  for (let row = 0; row < micros.length; row++) {
    total += micros[row]!;
    magnitude += lineMagnitude(micros[row]!, count[row]!);
  }
  // A magnitude within the exact range proves that no step of the total left it.
  return { magnitude: sumExactly([magnitude]), totalCents: microsToCents(total, currency) };
}

/**
 * Puts one statement's lines in the order that they are stored in, and works out all that follows from
 * them. The same lines give the same id, in whatever order or letter case they were sent.
 */
export function settleStatement(memberId: string, currency: string, unsorted: Lines) {
  const { stamp, micros, song, count, source } = unsorted;
  const sourceOrder = unsorted.sourceKeys.map((key) => key.toLowerCase());
  const compareSources = (a: number, b: number) => (a === b ? 0 : sourceOrder[a]! < sourceOrder[b]! ? -1 : 1);
  const sorted = sortLines(
    unsorted,
    (a, b) =>
      stamp[a]! - stamp[b]! ||
      micros[a]! - micros[b]! ||
      song[a]! - song[b]! ||
      count[a]! - count[b]! ||
      compareSources(source[a]!, source[b]!),
  );

  const columns = [sorted.stamp, sorted.song, sorted.source, sorted.count, sorted.micros];
  const id = digestOf(memberId, currency, sorted.sourceKeys.join('\n').toLowerCase(), ...columns);
  const length = lineCount(sorted);
  return {
    facts: { id, currency, lines: length, ...totalsOf(sorted, currency) },
    span: daysSpanned(sorted),
    lines: { ...sorted, statementIds: [id], statement: new Int32Array(length), ordinal: rowNumbers(length) },
  };
}
