import { isEqual } from 'es-toolkit';
import { quoted } from '../faults';
import { Unreadable, type Cell } from '../field';

/** Two ways to write one kind of value, such as day first and month first. */
interface Rivals<Way extends string, Value> {
  /** How a message names each. */
  ways: Record<Way, string>;
  /** The option that chooses between them. */
  option: string;
  expected: string;
  read: (cell: Cell, way: Way) => Value | null;
  /** The way to take where no cell decides. */
  fallback?: NoInfer<Way>;
}

/**
 * Gives the reader of a whole column. Its way is the one that was chosen, or else that of the first cell
 * that can be read in one way only. Where nothing decides, a cell that could mean two things is refused.
 */
export function settleConvention<Way extends string, Value>(
  cells: readonly Cell[],
  chosen: NoInfer<Way> | undefined,
  { ways, option, expected, read, fallback }: Rivals<Way, Value>,
): (cell: Cell) => Value | Unreadable {
  const [first, second] = Object.keys(ways) as [Way, Way];
  const unreadable = new Unreadable(`not ${expected}`);
  const witness = chosen ? undefined : cells.find((cell) => !read(cell, first) !== !read(cell, second));
  const way =
    witness === undefined ? (chosen ?? fallback) : [first, second].find((one) => read(witness, one));

  if (!way) {
    const choice = `${option} ${first} or ${option} ${second}`;
    const ambiguous = new Unreadable(
      `could have ${ways[first]} or ${ways[second]}. Say which with ${choice}`,
    );
    return (cell) => {
      const value = read(cell, first);
      return isEqual(value, read(cell, second)) ? (value ?? unreadable) : ambiguous;
    };
  }
  const other = way === first ? second : first;
  const reason = witness === undefined ? `${option} says ${way}` : `${quoted(witness)} has ${ways[way]}`;
  const contrary = new Unreadable(`has ${ways[other]}, but ${reason}`);
  return (cell) => read(cell, way) ?? (read(cell, other) ? contrary : unreadable);
}
