import * as z from 'zod';
import { partCount } from '../attachments';
import { LIMITS } from '../limits';
import { bytesSchema, defineCall, fileAnswerSchema } from './call';
import { byId, idSchema, nameSchema } from './fields';

/** A file, by the ids that its parts were given, in order. */
export const storedFileSchema = z.object({
  fileName: nameSchema,
  size: z.int().min(1),
  partIds: z.array(idSchema).min(1).max(partCount(LIMITS.fileBytes)),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

const pathNumber = z.coerce.number<number>().int().min(0);

/** Sends `UPLOAD_PART_BYTES` of a file of `size` bytes. Parts that no song takes up expire after a day. */
export const uploadPart = defineCall({
  method: 'POST',
  path: '/uploads/:songId/:extension/:size/:index',
  input: z.object({
    songId: idSchema,
    extension: z.string().max(10).toLowerCase(),
    size: pathNumber,
    index: pathNumber,
    bytes: bytesSchema,
  }),
  output: z.object({ partId: z.string() }),
});

export const getAttachmentFile = defineCall({
  method: 'GET',
  path: '/songs/:id/attachment',
  input: byId,
  output: fileAnswerSchema,
});

export const getCertificationFile = defineCall({
  method: 'GET',
  path: '/songs/:songId/certifications/:id/file',
  input: byId.extend({ songId: idSchema }),
  output: fileAnswerSchema,
});
