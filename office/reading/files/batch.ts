import type { Cell } from '../field';

/** Some of a file's rows, in order, the empty ones included. The header is in the first batch. */
export interface RowBatch {
  rows: Cell[][];
  /** Of a text file's cells. */
  separator?: string;
  /** The places, in `rows`, of those whose quotation marks do not pair up. */
  misquoted?: Set<number | undefined>;
}
