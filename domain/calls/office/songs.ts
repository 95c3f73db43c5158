import * as z from 'zod';
import { SONG_STATUSES } from '../../songStatus';
import { defineCall } from '../call';
import { getDocumentFile, songDocumentSchema } from '../documents';
import {
  byId,
  cursorField,
  dateSchema,
  idSchema,
  iswcSchema,
  memberKeySchema,
  nameSchema,
  pageOf,
  reasonSchema,
  referenceSchema,
} from '../fields';
import { certificationSchema, sharedSongSchema, songSchema } from '../songs';

export const CERTIFICATION_MEGABYTES = 10;
export const CERTIFICATION_BYTES = CERTIFICATION_MEGABYTES * 1024 * 1024;

const songDossierSchema = sharedSongSchema.extend({
  /** The owner's e-mail address. */
  owner: z.string(),
  documents: z.array(songDocumentSchema.extend({ memberId: z.string(), signer: z.string() })),
});
export type SongDossier = z.infer<typeof songDossierSchema>;

/** A member's songs, or everyone's in one status. With neither, those that wait for review. */
export const listSocietySongs = defineCall({
  method: 'GET',
  path: '/songs',
  input: z.object({
    member: memberKeySchema.optional(),
    status: z.enum(SONG_STATUSES).optional(),
    ...cursorField,
  }),
  output: pageOf(songSchema.extend({ owner: z.string() })),
});

export const getSongDossier = defineCall({
  method: 'GET',
  path: '/songs/:id',
  input: byId,
  output: songDossierSchema,
});

export const getDossierDocument = defineCall({
  ...getDocumentFile,
  path: '/songs/:songId/documents/:id/file',
  input: getDocumentFile.input.extend({ songId: idSchema }),
});

export const approveSong = defineCall({
  method: 'POST',
  path: '/songs/:id/approve',
  input: byId.extend({ iswc: iswcSchema.optional(), workCode: referenceSchema.optional() }),
  output: songDossierSchema,
});

export const rejectSong = defineCall({
  method: 'POST',
  path: '/songs/:id/reject',
  input: byId.extend({ reason: reasonSchema }),
  output: songDossierSchema,
});

/** Only for an imported work with no usages. */
export const removeImportedSong = defineCall({
  method: 'DELETE',
  path: '/songs/:id',
  input: byId,
  output: songSchema,
});

/** The same type, date and file again change nothing. */
export const addCertification = defineCall({
  method: 'POST',
  path: '/songs/:songId/certifications',
  input: z.object({ songId: idSchema, type: nameSchema, issuedAt: dateSchema, pdfBase64: z.base64() }),
  output: certificationSchema,
});

export const revokeCertification = defineCall({
  method: 'DELETE',
  path: '/songs/:songId/certifications/:id',
  input: byId.extend({ songId: idSchema }),
  output: certificationSchema,
});
