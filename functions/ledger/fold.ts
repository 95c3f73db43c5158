import { hourOfWeek, monthOfStamp, type StampRange } from '@domain/playTime';
import { Dictionary } from './dictionary';
import { lineCount, type Lines } from './lines';
import { Sums } from './sums';

/** Which lines count. */
export interface Selection {
  range: StampRange;
  /** 1 at the number of each song that counts. */
  songs?: Uint8Array;
  hasSource?: (sourceKey: string) => boolean;
}

/** Lines added up in each of the ways that a report needs. Countries, channels and DSPs follow from sources. */
export interface Tally {
  months: Sums;
  songs: Sums;
  sources: Sums;
  hours: Sums;
  sourceKeys: Dictionary;
}

export const emptyTally = (sourceKeys = new Dictionary()): Tally => ({
  months: new Sums(),
  songs: new Sums(),
  sources: new Sums(),
  hours: new Sums(),
  sourceKeys,
});

export function rowSelector(
  { stamp, song, source, sourceKeys }: Lines,
  { range, songs, hasSource }: Selection,
) {
  const { first, last } = range;
  const sources = hasSource && sourceKeys.map(hasSource);
  return (row: number) =>
    stamp[row]! >= first &&
    stamp[row]! <= last &&
    (!songs || songs[song[row]!] === 1) &&
    (!sources || sources[source[row]!]!);
}

/** The one fold. Reports run it over blocks, and summaries are its result, stored. */
export function foldLines(tally: Tally, lines: Lines, selection: Selection) {
  const isSelected = rowSelector(lines, selection);
  const sourceCodes = lines.sourceKeys.map(tally.sourceKeys.codeOf);
  for (let row = 0; row < lineCount(lines); row++) {
    if (!isSelected(row)) continue;
    const stamp = lines.stamp[row]!;
    const count = lines.count[row]!;
    const micros = lines.micros[row]!;
    tally.months.add(monthOfStamp(stamp), 1, count, micros);
    tally.songs.add(lines.song[row]!, 1, count, micros);
    tally.sources.add(sourceCodes[lines.source[row]!]!, 1, count, micros);
    const hour = hourOfWeek(stamp);
    if (hour !== null) tally.hours.add(hour, 1, count, micros);
  }
}
