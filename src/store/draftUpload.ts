import { Mutex } from 'es-toolkit';
import { CallFailure } from '@/services/failure';
import { device } from '@/services/handedIn';
import { send } from '@/services/server';
import type { DraftAttachment } from '@/utils/songDraft';
import { extensionOf, partCount, UPLOAD_PART_BYTES } from '@domain/attachments';
import { uploadPart } from '@domain/calls/files';
import { savedDraft, saveDraft } from './draftStore';

/** Submitting waits its turn behind an upload that is under way. */
const uploading = new Mutex();

/** From 0 to 1. */
export const uploadProgress = ({ partIds, size }: DraftAttachment) => partIds.length / partCount(size);

/** The system may have cleared the picker's copy since. */
async function readPicked({ uri, size }: DraftAttachment) {
  const bytes = uri
    ? await device()
        .files.read(uri)
        .catch(() => null)
    : null;
  if (bytes?.length !== size) throw new CallFailure('unsupported_file');
  return bytes;
}

async function sendMissingParts(slot: string) {
  let draft = savedDraft(slot);
  let source: { uri?: string; bytes: Uint8Array } | undefined;
  while (draft?.attachment && uploadProgress(draft.attachment) < 1) {
    const { id: songId, attachment } = draft;
    const { fileName, size, partIds, uri } = attachment;
    if (!source || source.uri !== uri) source = { uri, bytes: await readPicked(attachment) };
    const index = partIds.length;
    const bytes = source.bytes.slice(index * UPLOAD_PART_BYTES, (index + 1) * UPLOAD_PART_BYTES);
    const { partId } = await send(uploadPart, {
      songId,
      extension: extensionOf(fileName),
      size,
      index,
      bytes,
    });

    // Meanwhile the member may have typed on, or have removed or replaced the file.
    const latest = savedDraft(slot);
    if (latest?.attachment === attachment)
      saveDraft(slot, { ...latest, attachment: { ...attachment, partIds: [...partIds, partId] } });
    draft = savedDraft(slot);
  }
}

/** Uploads what is still missing of a draft's file. */
export async function finishUpload(slot: string) {
  await uploading.acquire();
  await sendMissingParts(slot).finally(() => uploading.release());
}
