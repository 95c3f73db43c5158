import * as z from 'zod';
import { defineCall, fileAnswerSchema } from './call';
import { byId, cursorField, idSchema, nameSchema, pageOf, reasonSchema } from './fields';

export const songDocumentSchema = z.object({
  id: z.string(),
  songId: z.string(),
  songTitle: z.string(),
  kind: z.enum(['declaration', 'confirmation']),
  title: z.string(),
  state: z.enum(['awaiting_user', 'signed', 'complete', 'void']),
  /** The party who submitted the song. */
  submittedBy: z.string(),
  issuedAt: z.string(),
  /** What a signature agrees to, as the PDF words it. */
  consent: z.string(),
  signedAt: z.string().nullable(),
  typedName: z.string().nullable(),
  /** Of the PDF as it is shown for signing. */
  sha256: z.string(),
  /** A path of this API, which needs the token like any other. */
  fileUrl: z.string(),
});
export type SongDocument = z.infer<typeof songDocumentSchema>;
export type DocumentKind = SongDocument['kind'];

/** The member's own documents: those that wait for them, then the newest. */
export const listDocuments = defineCall({
  method: 'GET',
  path: '/documents',
  input: z.object({ songId: idSchema.optional(), ...cursorField }),
  output: pageOf(songDocumentSchema),
});

export const getDocument = defineCall({
  method: 'GET',
  path: '/documents/:id',
  input: byId,
  output: songDocumentSchema,
});

/** A complete document ends with its certificate page. `edition=signed` gives the bytes that `sha256` is of. */
export const getDocumentFile = defineCall({
  method: 'GET',
  path: '/documents/:id/file',
  input: byId.extend({ edition: z.enum(['current', 'signed']).default('current') }),
  output: fileAnswerSchema,
});

export const signDocument = defineCall({
  method: 'POST',
  path: '/documents/:id/sign',
  input: byId.extend({ typedName: nameSchema }),
  output: songDocumentSchema,
});

export const declineDocument = defineCall({
  method: 'POST',
  path: '/documents/:id/decline',
  input: byId.extend({ reason: reasonSchema }),
  output: songDocumentSchema,
});
