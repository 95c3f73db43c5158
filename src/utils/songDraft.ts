import * as z from 'zod';
import { SHARE_ROLES } from '@domain/shares';

export const WIZARD_STEPS = ['stepSong', 'stepParties', 'stepRelease', 'stepSign'] as const;

const draftPartySchema = z.object({
  /** Null for a non-member. */
  partyId: z.string().nullable(),
  name: z.string(),
  ipiNumber: z.string().nullable(),
});
export type DraftParty = z.infer<typeof draftPartySchema>;

/** A registration as it is being typed, mistakes and all. */
export const songDraftSchema = z.object({
  id: z.string(),
  step: z.int().min(0).lt(WIZARD_STEPS.length),
  title: z.string(),
  altTitle: z.string(),
  duration: z.string(),
  language: z.string(),
  genre: z.string(),
  shares: z.array(draftPartySchema.extend({ role: z.enum(SHARE_ROLES), percent: z.string() })),
  album: z.string(),
  releaseYear: z.string(),
  isrc: z.string(),
  /** `partIds` grows as the file at `uri` is uploaded, so that an upload can go on where it stopped. */
  attachment: z
    .object({ fileName: z.string(), size: z.int(), partIds: z.array(z.string()), uri: z.string().optional() })
    .nullable(),
  typedName: z.string(),
});
export type SongDraft = z.infer<typeof songDraftSchema>;
export type DraftShare = SongDraft['shares'][number];
export type DraftAttachment = NonNullable<SongDraft['attachment']>;
