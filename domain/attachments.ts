import { LIMITS, MEGABYTE } from './limits';

/** Small enough that a slow connection sends one part within a call's time limit. */
export const UPLOAD_PART_BYTES = 512 * 1024;

/** The audio and lyric files that a song can carry: content types by extension. */
const CONTENT_TYPES = new Map([
  ['mp3', 'audio/mpeg'],
  ['m4a', 'audio/mp4'],
  ['aac', 'audio/aac'],
  ['wav', 'audio/wav'],
  ['aif', 'audio/aiff'],
  ['aiff', 'audio/aiff'],
  ['flac', 'audio/flac'],
  ['ogg', 'audio/ogg'],
  ['pdf', 'application/pdf'],
  ['txt', 'text/plain'],
  ['rtf', 'application/rtf'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
]);

export const ATTACHMENT_FORMATS = [...CONTENT_TYPES.keys()].join(', ').toUpperCase();

export const ATTACHMENT_MEGABYTES = LIMITS.fileBytes / MEGABYTE;

export const extensionOf = (fileName: string) => /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';

export const contentTypeOf = (fileName: string) =>
  CONTENT_TYPES.get(extensionOf(fileName)) ?? 'application/octet-stream';

export const partCount = (size: number) => Math.ceil(size / UPLOAD_PART_BYTES);

export function attachmentProblem(extension: string, size: number) {
  if (!CONTENT_TYPES.has(extension)) return 'unsupported';
  if (size > LIMITS.fileBytes) return 'tooLarge';
  return size === 0 ? 'empty' : null;
}
