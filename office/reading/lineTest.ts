import { foldText } from '@domain/text';
import type { Cell } from './field';

const TOTAL = '(sub|sous|zwischen|gesamt)?(total(s|es?|i)?|totaux|sum(a|me)?|somm[ae]|gesamt(betrag)?)';
const HAS_TOTAL = new RegExp(`\\b${TOTAL}\\b`);
const IS_TOTAL = new RegExp(`^((grand|sub|sous)\\W)?${TOTAL}( generale?)?\\W*$`);

export const isFilled = (cell: Cell = '') => typeof cell === 'number' || cell.trim() !== '';

const says = (pattern: RegExp, cell: Cell = '') => pattern.test(foldText(String(cell)));

/** Tells lines from blank rows and total rows, by the columns that hold neither figures nor their currency. */
export function lineTest(describing: readonly { position: number; required?: boolean }[]) {
  const positions = describing.map(({ position }) => position);
  const needed = describing.filter(({ required }) => required).map(({ position }) => position);

  return (row: readonly Cell[]) => {
    const first = positions.find((at) => isFilled(row[at]));
    if (first === undefined) {
      return positions.length === 0 && row.some(isFilled) && !row.some((cell) => says(IS_TOTAL, cell));
    }
    // With all that a line needs, "Total Recall" is a song. With none of it, "Total for May" is a total.
    if (needed.every((at) => isFilled(row[at]))) {
      return positions.some((at) => at !== first && isFilled(row[at])) || !says(IS_TOTAL, row[first]);
    }
    const hasSome = needed.some((at) => isFilled(row[at]) && !says(HAS_TOTAL, row[at]));
    return hasSome || !row.some((cell) => says(HAS_TOTAL, cell));
  };
}
