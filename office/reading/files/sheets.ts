import { mapValues } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { Refusal } from '@domain/refusal';
import { FILE_LIMITS, MEGABYTE } from '../limits';

const ERROR_CELL = ' t="e"';

const asBuffer = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

function unpack(workbook: Buffer) {
  let room = FILE_LIMITS.workbookBytes;
  const parts = unzipSync(workbook, {
    filter({ originalSize }) {
      if ((room -= originalSize) >= 0) return true;
      const limit = `${FILE_LIMITS.workbookBytes / MEGABYTE} MB`;
      throw new Refusal('too_large', `The workbook is over ${limit} when unpacked. Save it as "CSV UTF-8".`);
    },
  });
  return mapValues(parts, asBuffer);
}

/** The library takes `#REF!` for an empty cell, which would count as one play. As text, it is a fault. */
function withErrorsAsText(workbook: Buffer) {
  const parts = unpack(workbook);
  if (!Object.values(parts).some((part) => part.includes(ERROR_CELL))) return workbook;
  const retyped = (part: Buffer) =>
    Buffer.from(part.toString('latin1').replaceAll(ERROR_CELL, ' t="str"'), 'latin1');
  return asBuffer(zipSync(mapValues(parts, retyped), { level: 0 }));
}

export async function sheetsOf(workbook: Buffer) {
  try {
    return await readSheets(withErrorsAsText(workbook));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = 'The file is not an .xlsx workbook, or is damaged or has a password.';
    throw new Refusal('invalid', `${cause} Save it again as .xlsx or as "CSV UTF-8".`);
  }
}
