import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { attempt } from 'es-toolkit';
import Papa from 'papaparse';
import { Refusal } from '@domain/refusal';
import { withProgress } from '../../progress';
import type { HeaderFinder } from '../header';
import { FILE_LIMITS, MEGABYTE } from '../limits';
import type { RowBatch } from './batch';

const PIECE_BYTES = MEGABYTE / 8;
const NOT_UTF8 =
  'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8" or as an .xlsx workbook.';

/** The file's text in pieces, with one kind of line end: a file edited on two systems has two. */
async function* textOf(path: string, advance: (bytes: number) => void) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(bytes?: Buffer) {
    const [, text] = attempt(() => decoder.decode(bytes, { stream: bytes !== undefined }));
    if (text === null) throw new Refusal('invalid', NOT_UTF8);
    return text;
  }
  let endedInReturn = false;
  for await (const bytes of createReadStream(path, { highWaterMark: PIECE_BYTES }) as AsyncIterable<Buffer>) {
    const text = decode(bytes);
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
        chunk({ data: rows, errors, meta }) {
          lines += rows.length;
          piecesWithoutRow = rows.length > 0 ? 0 : piecesWithoutRow + 1;
          if (piecesWithoutRow * PIECE_BYTES > FILE_LIMITS.lineBytes) {
            throw new Refusal('too_large', `Line ${lines + 1} does not end. Is a quotation mark left open?`);
          }
          if (rows.length > 0)
            take({ rows, separator: meta.delimiter, misquoted: new Set(errors.map(({ row }) => row)) });
        },
        complete,
        error,
      });
    }).finally(() => text.on('error', () => {}).destroy());
  });
}
