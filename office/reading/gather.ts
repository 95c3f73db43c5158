import { stat } from 'node:fs/promises';
import { MEGABYTE } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { counted } from '../output';
import { CellStore } from './column';
import { quoted, type FaultList } from './faults';
import type { FileLayout } from './field';
import { hasMoreLinesThan, readDelimited } from './files/delimited';
import { readWorkbook } from './files/workbook';
import { createHeaderFinder } from './header';
import { FILE_LIMITS } from './limits';
import { hasTotalWord, isFilled } from './lineTest';
import type { SourceProfile } from './profile';
import { createRowSorter, type RowBatch, type RowSorter, type RowTaker } from './rows';
import type { StatedTotal } from './totals';

const WORKBOOK = /\.(xls[xmb]?|ods|numbers)$/i;
const CELL_LIMIT = `a cell can have at most ${counted(FILE_LIMITS.cellLength, 'character')}`;

function startGathering(sorter: RowSorter, faults: FaultList, separator?: string) {
  const columns = sorter.columns.map(({ name, heading, position, inTotalRow }) => ({
    name,
    heading,
    position,
    inTotalRow,
    store: new CellStore(inTotalRow === 'sum'),
  }));
  const lineNumbers: number[] = [];
  const totals: StatedTotal[] = [];
  const taker: RowTaker = {
    takeLine(row, line) {
      for (const { position, heading, store } of columns) {
        const cell = row[position] ?? '';
        if (typeof cell === 'string' && cell.length > FILE_LIMITS.cellLength) {
          throw new Refusal('too_large', `Line ${line}, column ${quoted(heading)}: ${CELL_LIMIT}.`);
        }
        store.put(lineNumbers.length, cell);
      }
      lineNumbers.push(line);
    },
    takeTotal(row, line) {
      for (const { name, position, store, inTotalRow } of columns) {
        const cell = row[position] ?? '';
        // The label often stands just left of the amount, under the plays.
        const isLabel = () => hasTotalWord(cell) && !/\d/.test(String(cell));
        if (inTotalRow !== 'sum' || !isFilled(cell) || isLabel()) continue;
        totals.push({ name, line, linesAbove: lineNumbers.length, code: store.codeOf(cell) });
      }
    },
    takeBroken: (row, line, cause) => faults.add({ cause, line, value: row.join(separator) }),
  };
  return { take: (batch: RowBatch) => sorter.sort(batch, taker), columns, lineNumbers, totals, separator };
}

/** Gathers a file's cells, as yet unread, by column. */
export async function gather(path: string, layout: FileLayout, profile: SourceProfile, faults: FaultList) {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Refusal('not_found', `There is no file ${path}.`);
  if (file.size > FILE_LIMITS.bytes) {
    throw new Refusal('too_large', `A file can have at most ${FILE_LIMITS.bytes / MEGABYTE} MB.`);
  }
  const header = createHeaderFinder(layout, profile);
  let counter: RowSorter | undefined;
  const count = (batch: RowBatch) => (counter ??= createRowSorter(batch, header, layout)).sort(batch);
  let gathered = null as ReturnType<typeof startGathering> | null;
  const take = (batch: RowBatch) =>
    (gathered ??= startGathering(createRowSorter(batch, header, layout), faults, batch.separator)).take(
      batch,
    );

  if (WORKBOOK.test(path)) {
    take({ rows: await readWorkbook(path, header, profile.sheet) });
  } else {
    // Keeping cells is the slow part, so a file that may be too long is first only counted.
    if (await hasMoreLinesThan(layout.maxLines ?? FILE_LIMITS.lines, path))
      await readDelimited(path, header, count);
    await readDelimited(path, header, take);
  }
  if (!gathered) throw header.refusalOf([]);
  if (gathered.lineNumbers.length > 0) return gathered;
  faults.refuseIfAny();
  throw new Refusal('invalid', 'The file has a header but no lines.');
}
