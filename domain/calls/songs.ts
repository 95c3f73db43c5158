import * as z from 'zod';
import { LIMITS } from '../limits';
import { SHARE_ROLES } from '../shares';
import { SONG_STATUSES } from '../songStatus';
import { defineCall } from './call';
import {
  byId,
  cursorField,
  idSchema,
  moneySchema,
  pageOf,
  repeated,
  songFilterFields,
  tagSchema,
} from './fields';
import { storedFileSchema } from './files';

/** As many as fit one commit with full tags. */
export const SONGS_PER_TAGGING = 400;

/** The type of the certification that approval issues. The app shows it in the member's language. */
export const REGISTRATION_CERTIFICATE = 'Registration certificate';

export const songSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  altTitle: z.string().nullable(),
  workCode: z.string(),
  iswc: z.string().nullable(),
  /** An imported work may lack its duration and language. */
  durationSec: z.int().nullable(),
  language: z.string().nullable(),
  genre: z.string().nullable(),
  status: z.enum(SONG_STATUSES),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Song = z.infer<typeof songSchema>;

const listedSongSchema = songSchema.extend({ tags: z.array(tagSchema) });
export type ListedSong = z.infer<typeof listedSongSchema>;

const songShareSchema = z.object({
  partyId: z.string(),
  name: z.string(),
  ipiNumber: z.string().nullable(),
  isMember: z.boolean(),
  role: z.enum(SHARE_ROLES),
  percent: z.number(),
});
export type SongShare = z.infer<typeof songShareSchema>;

export const certificationSchema = z.object({
  id: z.string(),
  songId: z.string(),
  type: z.string(),
  issuedAt: z.string(),
  /** A path of this API, which needs the token like any other. */
  documentUrl: z.string(),
});
export type Certification = z.infer<typeof certificationSchema>;

const songEventSchema = z.object({
  event: z.enum([
    'imported',
    'submitted',
    'signed',
    'reminded',
    'declined',
    'withdrawn',
    'completed',
    'rejected',
    'edited',
    'registered',
  ]),
  at: z.string(),
  /** The party who acted. Null for the society, and for `completed`: the last signature is in. */
  name: z.string().nullable(),
  reason: z.string().nullable(),
});
export type SongEvent = z.infer<typeof songEventSchema>;

/** What is the same for everyone who may see the song. */
export const sharedSongSchema = songSchema.extend({
  isrcs: z.array(z.string()),
  /** As registered or imported. A member's own tags may differ. */
  album: z.string().nullable(),
  releaseYear: z.int().nullable(),
  shares: z.array(songShareSchema),
  certifications: z.array(certificationSchema),
  attachment: storedFileSchema.nullable(),
  /** Oldest first. */
  timeline: z.array(songEventSchema),
  yetToSign: z.array(z.object({ partyId: z.string(), name: z.string() })),
  /** The decline or rejection that stopped the latest submission. */
  setback: songEventSchema.nullable(),
});
export type SharedSong = z.infer<typeof sharedSongSchema>;

export const songDetailSchema = sharedSongSchema.extend({
  tags: z.array(tagSchema),
  earnings: z.array(moneySchema),
  /** This member's document, where it waits for their signature. */
  waitingDocumentId: z.string().nullable(),
  /** `remind` is false for a day after a reminder, and `tag` until the song is in the member's repertoire. */
  can: z.object({ edit: z.boolean(), withdraw: z.boolean(), remind: z.boolean(), tag: z.boolean() }),
});
export type SongDetail = z.infer<typeof songDetailSchema>;

/** Songs that are not yet registered come first, then all by title. A search puts titles that start with it first. */
export const listSongs = defineCall({
  method: 'GET',
  path: '/songs',
  input: z.object({
    q: z.string().max(LIMITS.reasonLength).default(''),
    status: repeated(z.enum(SONG_STATUSES)),
    ...songFilterFields,
    ...cursorField,
  }),
  output: pageOf(listedSongSchema).extend({ total: z.int() }),
});

export const getSong = defineCall({
  method: 'GET',
  path: '/songs/:id',
  input: byId,
  output: songDetailSchema,
});

/** Room for duplicates and a few too many, so that the tag rules can name the cause. */
const sentTagsSchema = z.array(tagSchema.extend({ value: z.string().max(LIMITS.reasonLength) })).max(100);

export const setSongTags = defineCall({
  method: 'PATCH',
  path: '/songs/:id/tags',
  input: byId.extend({ tags: sentTagsSchema }),
  output: songDetailSchema,
});

/** Changes all of the songs or none. An added album or year replaces the one that a song has. */
export const tagSongs = defineCall({
  method: 'POST',
  path: '/songs/tags',
  input: z
    .object({
      songIds: z
        .array(idSchema)
        .min(1)
        .max(SONGS_PER_TAGGING, `at most ${SONGS_PER_TAGGING} songs can be tagged in one step`),
      add: sentTagsSchema.default([]),
      remove: sentTagsSchema.default([]),
    })
    .refine(({ add, remove }) => add.length + remove.length > 0, 'Name tags to add or remove.'),
  output: z.object({ songs: z.int() }),
});
