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

  /** Those that have any lines, in order. */
  private keys() {
    const keys = [];
    for (let at = 0; at < this.cells.length; at += WIDTH) if (this.cells[at]! > 0) keys.push(at / WIDTH);
    return keys;
  }

  entries(): (Figures & { key: number })[] {
    const { cells } = this;
    return this.keys().map((key) => {
      const at = key * WIDTH;
      return { key, lines: cells[at]!, count: cells[at + 1]!, micros: cells[at + 2]! };
    });
  }

  total(): Figures {
    return this.entries().reduce(addFigures, noFigures());
  }

  toRows(): SumRows {
    const keys = this.keys();
    const values = new Float64Array(keys.length);
    const column = (offset: number) => {
      for (let row = 0; row < keys.length; row++) values[row] = this.cells[keys[row]! * WIDTH + offset]!;
      return toIntegers(values);
    };
    return { key: toIntegers(keys), lines: column(0), count: column(1), micros: column(2) };
  }
}
