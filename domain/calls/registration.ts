import * as z from 'zod';
import { MAX_DURATION_SEC } from '../duration';
import { LIMITS } from '../limits';
import { LOCALES } from '../locales';
import { SHARE_PROBLEMS, SHARE_ROLES } from '../shares';
import { defineCall, fileAnswerSchema } from './call';
import { byId, idSchema, ipiSchema, isrcSchema, nameSchema } from './fields';
import { storedFileSchema } from './files';
import { songDetailSchema } from './songs';

/** Left out, null and blank all mean that there is none. */
const orNone = <Field extends z.ZodType>(field: Field) =>
  z
    .preprocess(
      (value: z.input<Field> | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      field.nullable(),
    )
    .default(null);

const enteredShareSchema = z
  .object({
    role: z.enum(SHARE_ROLES),
    percent: z.number().multipleOf(0.01, 'may have at most two decimals'),
    partyId: idSchema.optional(),
    party: z.object({ name: nameSchema, ipiNumber: orNone(ipiSchema) }).optional(),
  })
  .refine(({ partyId, party }) => !partyId !== !party, 'needs either partyId or party');

const songEntrySchema = z.object({
  /** The draft's UUID, which makes a repeat of a submission the same song. */
  id: z.guid('must be a UUID'),
  title: nameSchema,
  altTitle: orNone(nameSchema),
  durationSec: z.int().min(1).max(MAX_DURATION_SEC),
  language: nameSchema,
  genre: orNone(nameSchema),
  shares: z
    .array(enteredShareSchema)
    .max(LIMITS.partiesPerSong * SHARE_ROLES.length, SHARE_PROBLEMS.tooManyParties),
  album: orNone(nameSchema),
  releaseYear: orNone(z.int()),
  isrc: orNone(isrcSchema),
  attachment: orNone(storedFileSchema),
  /** The language of the declaration and its consent wording, if not the account's. */
  locale: z.enum(LOCALES).optional(),
});
export type SongEntry = z.output<typeof songEntrySchema>;

/** Signs the work declaration of a new, draft or rejected song, and asks each member among its parties to sign. */
export const submitSong = defineCall({
  method: 'POST',
  path: '/songs',
  input: songEntrySchema.extend({ typedName: nameSchema }),
  output: songDetailSchema,
});

/** The work declaration, byte for byte as submitting this entry would sign it. Nothing is stored. */
export const previewDeclaration = defineCall({
  method: 'POST',
  path: '/songs/declaration',
  input: songEntrySchema,
  output: fileAnswerSchema,
});

export const editSong = defineCall({
  method: 'PUT',
  path: '/songs/:id',
  input: songEntrySchema.extend(byId.shape),
  output: songDetailSchema,
});

export const withdrawSong = defineCall({
  method: 'POST',
  path: '/songs/:id/withdraw',
  input: byId,
  output: songDetailSchema,
});

export const remindSigners = defineCall({
  method: 'POST',
  path: '/songs/:id/remind',
  input: byId,
  output: songDetailSchema,
});
