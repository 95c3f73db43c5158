import { foldText } from '@domain/text';
import type { Cell } from './field';

const TOTAL =
  '(sub|sous|zwischen|gesamt)?(total(s|es?|i)?|totaux|sum(a|me)?|somm[ae]|gesamt(betrag|ergebnis)?)';
const HAS_TOTAL = new RegExp(`\\b${TOTAL}\\b`);
const ENDS_IN_TOTAL = new RegExp(`\\b${TOTAL}\\W*$`);
const IS_TOTAL = new RegExp(`^((grand|sub|sous)\\W)?${TOTAL}( generale?| complessivo)?\\W*$`);

export const isFilled = (cell: Cell = '') => typeof cell === 'number' || cell.trim() !== '';

const says = (pattern: RegExp) => (cell: Cell | undefined) => pattern.test(foldText(String(cell ?? '')));
export const isTotalWord = says(IS_TOTAL);
export const hasTotalWord = says(HAS_TOTAL);
const endsInTotalWord = says(ENDS_IN_TOTAL);

/** Tells lines from blank rows and total rows, by the columns that hold neither figures nor their currency. */
export function lineTest(describing: readonly { position: number; required?: boolean }[]) {
  const positions = describing.map(({ position }) => position);
  const needed = describing.filter(({ required }) => required).map(({ position }) => position);

  return (row: readonly Cell[]) => {
    const hasAllNeeded = needed.every((at) => isFilled(row[at]));
    if (hasAllNeeded && needed.length > 1) return true;
    const first = positions.find((at) => isFilled(row[at]));
    if (first === undefined) {
      return positions.length === 0 && row.some(isFilled) && !row.some(isTotalWord);
    }
    // With all that a line needs, "Total Recall" is a song. With none of it, "Total for May" is a total.
    if (hasAllNeeded) {
      return positions.some((at) => at !== first && isFilled(row[at])) || !isTotalWord(row[first]);
    }
    if (needed.some((at) => isFilled(row[at]) && !hasTotalWord(row[at]))) return true;
    // With a single gap, "Total Recall" is still a song, and only "Tuneful Total" a total.
    const hasOneGap = positions.length > 2 && positions.filter((at) => !isFilled(row[at])).length === 1;
    return !row.some(hasOneGap ? endsInTotalWord : hasTotalWord);
  };
}
