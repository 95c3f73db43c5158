import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { exportStatement, listStatements } from '@domain/calls/office/statements';
import type { OfficeClient } from '../client';
import { withProgress } from '../progress';

/** Saves a statement as CSV and gives its number of lines. The file appears whole or not at all. */
export async function saveStatement(
  office: OfficeClient,
  statement: { member: string; ref: string },
  path: string,
) {
  let lines = 0;
  async function* pieces(advance: (lines: number) => void) {
    let cursor: string | undefined;
    do {
      const piece = await office.sendPatiently(exportStatement, { ...statement, cursor });
      yield piece.csv;
      lines += piece.lines;
      advance(piece.lines);
      cursor = piece.nextCursor ?? undefined;
    } while (cursor);
  }

  const [listed] = await office.list(listStatements, statement);
  const unfinished = `${path}.part`;
  try {
    await withProgress('Exporting', listed?.lines ?? 0, (advance) =>
      pipeline(pieces(advance), createWriteStream(unfinished)),
    );
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
  return lines;
}
