import { mapValues } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { MEGABYTE } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { FILE_LIMITS } from '../limits';

/** What the library would misread in silence, each with a spelling that it reads rightly. */
const RESPELLINGS = [
  // It takes `#REF!` for an empty cell, which would count as one play. As text, it is a fault.
  [' t="e"', ' t="str"'],
  // It overlooks how LibreOffice says that days count from 1904, which would move them by four years.
  [' date1904="true"', ' date1904="1"'],
] as const;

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

function respelled(workbook: Buffer) {
  const parts = unpack(workbook);
  const needed = RESPELLINGS.filter(([from]) => Object.values(parts).some((part) => part.includes(from)));
  if (needed.length === 0) return workbook;
  const respell = (part: Buffer) =>
    Buffer.from(
      needed.reduce((xml, [from, to]) => xml.replaceAll(from, to), part.toString('latin1')),
      'latin1',
    );
  return asBuffer(zipSync(mapValues(parts, respell), { level: 0 }));
}

export async function sheetsOf(workbook: Buffer) {
  try {
    return await readSheets(respelled(workbook));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = 'The file is not an .xlsx workbook, or is damaged or has a password.';
    throw new Refusal('invalid', `${cause} Save it again as .xlsx or as "CSV UTF-8".`);
  }
}
