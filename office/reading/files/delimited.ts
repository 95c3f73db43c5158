import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { attempt } from 'es-toolkit';
import Papa from 'papaparse';
import { MEGABYTE } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { withProgress } from '../../progress';
import type { HeaderFinder } from '../header';
import { FILE_LIMITS } from '../limits';
import type { RowBatch } from '../rows';

const PIECE_BYTES = MEGABYTE / 16;
const NOT_UTF8 =
  'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8" or as an .xlsx workbook.';

/** The file's text in pieces. Files that were joined each bring their own byte-order mark and line ends. */
async function* textOf(path: string, advance: (bytes: number) => void) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(bytes?: Buffer) {
    const [, text] = attempt(() => decoder.decode(bytes, { stream: bytes !== undefined }));
    if (text === null) throw new Refusal('invalid', NOT_UTF8);
    return text;
  }
  let endedInReturn = false;
  for await (const bytes of createReadStream(path, { highWaterMark: PIECE_BYTES }) as AsyncIterable<Buffer>) {
    const text = decode(bytes).replaceAll('\uFEFF', '');
    yield text.slice(endedInReturn && text.startsWith('\n') ? 1 : 0).replace(/\r\n?/g, '\n');
    endedInReturn = text.endsWith('\r');
    advance(bytes.length);
  }
  decode();
}

/** Title rows would mislead the parser, so it is shown the header alone. */
function separatorOf(start: string, header: HeaderFinder) {
  const lines = start.split('\n');
  const sample = lines[header.amongLines(lines)] ?? start;
  // UTF-16 without its mark decodes, but into a NUL beside each letter.
  if (/\0.\0.\0/.test(sample)) throw new Refusal('invalid', NOT_UTF8);
  return Papa.parse(sample, { preview: 1, skipEmptyLines: 'greedy' }).meta.delimiter;
}

/** Two stray quotation marks pair up, and the parser takes the lines between them for one cell. */
const holdsLines = (row: string[], separator: string) =>
  row.some((cell) => cell.includes('\n') && cell.split(separator).length >= Math.max(row.length, 2));

/** Counts lines of text, which are at least as many as the file's rows. */
export async function hasMoreLinesThan(most: number, path: string) {
  let lines = 1;
  for await (const text of createReadStream(path, 'latin1') as AsyncIterable<string>) {
    lines += text.split(text.includes('\n') ? '\n' : '\r').length - 1;
    if (lines > most) return true;
  }
  return false;
}

/** Streams a CSV or TSV file. */
export async function readDelimited(path: string, header: HeaderFinder, take: (batch: RowBatch) => void) {
  await withProgress('Reading', (await stat(path)).size, (advance) => {
    const text = Readable.from(textOf(path, advance), { highWaterMark: 1 });
    let lines = 0;
    let piecesWithoutRow = 0;
    return new Promise((complete, error) => {
      Papa.parse<string[]>(text, {
        newline: '\n',
        delimiter: (start) => separatorOf(start, header),
        chunk({ data: rows, errors, meta: { delimiter: separator } }) {
          lines += rows.length;
          piecesWithoutRow = rows.length > 0 ? 0 : piecesWithoutRow + 1;
          if (piecesWithoutRow * PIECE_BYTES > FILE_LIMITS.lineBytes) {
            throw new Refusal('too_large', `Line ${lines + 1} does not end. Is a quotation mark left open?`);
          }
          const misquoted = new Set(errors.map(({ row }) => row));
          rows.forEach((row, index) => holdsLines(row, separator) && misquoted.add(index));
          if (rows.length > 0) take({ rows, separator, misquoted });
        },
        complete,
        error,
      });
    }).finally(() => text.on('error', () => {}).destroy());
  });
}
