import { fileTypeFromBuffer } from 'file-type';
import {
  ATTACHMENT_FORMATS,
  ATTACHMENT_MEGABYTES,
  attachmentProblem,
  extensionOf,
  partCount,
  UPLOAD_PART_BYTES,
} from '@domain/attachments';
import type { Received } from '@domain/calls/call';
import type { StoredFile, uploadPart } from '@domain/calls/files';
import { Refusal } from '@domain/refusal';
import type { MemberContext } from '../http/callers';
import { isWaitingPack } from '../storage/packs';
import { writePart } from './file';

type Part = Received<typeof uploadPart>;

const REFUSALS = {
  unsupported: () => new Refusal('unsupported_file', `The file must be one of ${ATTACHMENT_FORMATS}.`),
  tooLarge: () => new Refusal('too_large', `The file may have at most ${ATTACHMENT_MEGABYTES} MB.`),
  empty: () => new Refusal('invalid', 'The file is empty.'),
};

/** What else the first bytes of an honest file can look like. */
const ALSO_DETECTED_AS: Record<string, string[]> = {
  aac: ['m4a', 'mp4'],
  aiff: ['aif'],
  docx: ['zip'],
  m4a: ['mp4', '3gp'],
  ogg: ['oga', 'opus'],
};

/** A part's label says where it belongs, so that a file can be checked without being read. */
const labelOf = ({ member }: MemberContext, { songId, extension, size, index }: Omit<Part, 'bytes'>) => ({
  ownerId: member.id,
  purpose: `attachment ${songId} ${extension} ${size} ${index}`,
});

export async function storeUploadPart(context: MemberContext, part: Part) {
  const { extension, size, index, bytes } = part;
  const problem = attachmentProblem(extension, size);
  if (problem) throw REFUSALS[problem]();
  if (
    index >= partCount(size) ||
    bytes.length !== Math.min(UPLOAD_PART_BYTES, size - index * UPLOAD_PART_BYTES)
  ) {
    throw new Refusal('invalid', `Send the file in parts of ${UPLOAD_PART_BYTES} bytes, numbered from 0.`);
  }
  // Text can start with anything: "I'm free" is how a QuickTime film starts.
  if (index === 0 && extension !== 'txt') {
    const detected = (await fileTypeFromBuffer(bytes))?.ext ?? '';
    if (detected !== extension && !ALSO_DETECTED_AS[extension]?.includes(detected)) {
      throw new Refusal('unsupported_file', `The file is named .${extension}, but holds something else.`);
    }
  }
  return { partId: await writePart(context, labelOf(context, part), bytes) };
}

/** Refuses a file unless this member has sent all of its parts for this song. */
export async function requireUploaded(
  context: MemberContext,
  songId: string,
  { fileName, size, partIds }: StoredFile,
) {
  const extension = extensionOf(fileName);
  const areWaiting = await Promise.all(
    partIds.map((partId, index) =>
      isWaitingPack(context, partId, labelOf(context, { songId, extension, size, index })),
    ),
  );
  if (partIds.length !== partCount(size) || areWaiting.includes(false)) {
    throw new Refusal('unsupported_file', 'The upload is not whole, or has expired. Upload the file again.');
  }
}
