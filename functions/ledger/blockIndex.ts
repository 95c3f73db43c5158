import { Dictionary } from './dictionary';
import type { Integers, Lines } from './lines';

// For each block, a bit for each song and source that it has, so that a rare one's page reads few blocks.

export interface SourceIndex {
  sourceKeys: string[];
  blocks: Uint8Array[];
}

function toBits(numbers: Integers | number[]): Uint8Array {
  let highest = 0;
  for (const number of numbers) highest = Math.max(highest, number);
  const bits = new Uint8Array((highest >> 3) + 1);
  for (const number of numbers) bits[number >> 3]! |= 1 << (number & 7);
  return bits;
}

export const indexSongs = (blocks: readonly Lines[]) => blocks.map(({ song }) => toBits(song));

export function indexSources(blocks: readonly Lines[]): SourceIndex {
  const sources = new Dictionary();
  const bits = blocks.map(({ sourceKeys }) => toBits(sourceKeys.map(sources.codeOf)));
  return { sourceKeys: sources.words, blocks: bits };
}

/** For each block, whether it has any of the numbers that are marked in `wanted`. */
export function blocksHaving(index: readonly Uint8Array[], wanted: ArrayLike<number | boolean>): boolean[] {
  const numbers: number[] = [];
  for (let number = 0; number < wanted.length; number++) if (wanted[number]) numbers.push(number);
  return index.map((bits) => numbers.some((number) => ((bits[number >> 3] ?? 0) >> (number & 7)) & 1));
}
