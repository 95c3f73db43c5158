import { readColumn } from '../column';
import { Unreadable } from '../field';

export const SEEDED = { seed: 20260331, numRuns: 1000 };

/** Reads cells as one column. A cell that has a fault gives `{ fault }`. */
export function readCells(field, cells, conventions = {}) {
  const { values } = readColumn(
    { heading: '', isInFile: true, cells, codeAt: (row) => row },
    field,
    conventions,
  );
  return values.map((value) =>
    value instanceof Unreadable ? { fault: value.cause } : (value?.decimal ?? value),
  );
}

export const faultNaming = (words) => ({ fault: expect.stringContaining(words) });
