import { MEGABYTE } from '@domain/limits';

export const FILE_LIMITS = {
  bytes: 1024 * MEGABYTE,
  /** A workbook is held in memory whole, so what counts is its size when unpacked. */
  workbookBytes: 64 * MEGABYTE,
  lines: 5_000_000,
  lineBytes: MEGABYTE,
  cellLength: 10_000,
  rowsAboveHeader: 100,
} as const;
