import { toIntegers, type Integers } from './lines';

export interface Figures {
  lines: number;
  /** Plays or streams. */
  count: number;
  micros: number;
}

/** Sums as they are stored: a row for each key that has any lines. */
export type SumRows = Record<'key' | keyof Figures, Integers>;

const WIDTH = 3;

export const noFigures = (): Figures => ({ lines: 0, count: 0, micros: 0 });

export function addFigures(sum: Figures, { lines, count, micros }: Figures): Figures {
  sum.lines += lines;
  sum.count += count;
  sum.micros += micros;
  return sum;
}

export function sumRows({ key, lines, count, micros }: SumRows, hasKey: (key: number) => unknown): Figures {
  const sum = noFigures();
  key.forEach((own, row) => {
    if (hasKey(own)) addFigures(sum, { lines: lines[row]!, count: count[row]!, micros: micros[row]! });
  });
  return sum;
}

/** Figures added up by a small whole-number key. The ledger's magnitude check keeps every cell exact. */
export class Sums {
  private cells = new Float64Array(0);

  add(key: number, lines: number, count: number, micros: number) {
    const at = key * WIDTH;
    if (at >= this.cells.length) {
      const grown = new Float64Array((at + WIDTH) * 2);
      grown.set(this.cells);
      this.cells = grown;
    }
    this.cells[at]! += lines;
    this.cells[at + 1]! += count;
    this.cells[at + 2]! += micros;
  }

  /** `recoded` gives the key to add each row under, where that is not its own. */
  addRows({ key, lines, count, micros }: SumRows, recoded?: readonly number[]) {
    for (let row = 0; row < key.length; row++) {
      this.add(recoded ? recoded[key[row]!]! : key[row]!, lines[row]!, count[row]!, micros[row]!);
    }
  }

  /** In the order of their keys. */
  entries(): (Figures & { key: number })[] {
    const { cells } = this;
    const entries = [];
    for (let at = 0; at < cells.length; at += WIDTH) {
      const lines = cells[at]!;
      if (lines > 0) entries.push({ key: at / WIDTH, lines, count: cells[at + 1]!, micros: cells[at + 2]! });
    }
    return entries;
  }

  total(): Figures {
    return this.entries().reduce(addFigures, noFigures());
  }

  toRows(): SumRows {
    const entries = this.entries();
    const column = (name: keyof SumRows) => toIntegers(entries.map((entry) => entry[name]));
    return { key: column('key'), lines: column('lines'), count: column('count'), micros: column('micros') };
  }
}
