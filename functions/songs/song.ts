import { pick, uniq, uniqBy } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { DocumentKind } from '@domain/calls/documents';
import type { StoredFile } from '@domain/calls/files';
import { songSchema, type SongEvent } from '@domain/calls/songs';
import type { Locale } from '@domain/locales';
import { notFound } from '@domain/refusal';
import type { ShareRole } from '@domain/shares';
import type { Tag } from '@domain/tags';
import type { Backend, Services } from '../backend';
import type { Member } from '../members/member';
import type { NamedParty } from '../parties/party';
import type { SongFacts } from '../repertoire/row';
import { digestOf } from '../storage/digest';
import { recordOf } from '../storage/documents';
import type { ItemAddress } from '../storage/packs';

const WORK_CODE_DIGITS = 12;

export interface ShareRecord extends NamedParty {
  role: ShareRole;
  hundredths: number;
}

/** One signature that a submission needs, and the evidence of it once it is given. */
export interface Signing {
  documentId: string;
  kind: DocumentKind;
  memberId: string;
  partyId: string;
  name: string;
  locale: Locale;
  consent: string;
  pdf: ItemAddress;
  sha256: string;
  typedName: string | null;
  signedAt: string | null;
}

export interface Submission {
  /** Tells a repeat of the submission from different content. */
  digest: string;
  submittedBy: string;
  issuedAt: string;
  remindedAt: string | null;
  signings: Signing[];
}

export interface CertificationRecord {
  id: string;
  type: string;
  issuedAt: string;
  file: StoredFile;
}

export interface SongRecord extends Omit<SongFacts, 'parties'> {
  id: string;
  shares: ShareRecord[];
  /** The album, genre and year that a member's tags start from. */
  firstTags: Tag[];
  attachment: StoredFile | null;
  certifications: CertificationRecord[];
  timeline: SongEvent[];
  /** Null for a draft and for an imported work. */
  submission: Submission | null;
}

/** The fields of the API's song, but for its id. */
export const SONG_FIELDS = songSchema.omit({ id: true }).keyof().options;

export const songCollection = ({ db }: Services) => db.collection('songs');

export const toSong = (snapshot: DocumentSnapshot) =>
  snapshot.exists ? recordOf<SongRecord>(snapshot) : null;

export const readSong = async (backend: Backend, songId: string) =>
  toSong(await backend.readDocument(songCollection(backend).doc(songId)));

/** What a new song is before anything is entered or imported. */
export function blankSong({ now }: Services, id: string, owner: Member): SongRecord {
  const createdAt = now().toISOString();
  return {
    id,
    ownerId: owner.id,
    title: '',
    altTitle: null,
    workCode: `ST-${digestOf(id).slice(0, WORK_CODE_DIGITS).toUpperCase()}`,
    iswc: null,
    isrcs: [],
    durationSec: null,
    language: null,
    genre: null,
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
    enteredAt: null,
    shares: [],
    firstTags: [],
    attachment: null,
    certifications: [],
    timeline: [],
    submission: null,
  };
}

export const signingsOf = (song: SongRecord | null) => song?.submission?.signings ?? [];

export const unsignedOf = (song: SongRecord) => signingsOf(song).filter(({ signedAt }) => !signedAt);

export const signersBesides = (song: SongRecord, { id }: Member) =>
  signingsOf(song).flatMap(({ memberId }) => (memberId === id ? [] : memberId));

/** The members who have the song in their repertoire: its owner, and those who have signed. */
export const holdersOf = (song: SongRecord | null) =>
  song
    ? uniq([
        song.ownerId,
        ...signingsOf(song).flatMap(({ signedAt, memberId }) => (signedAt ? memberId : [])),
      ])
    : [];

export function existingSong(song: SongRecord | null): SongRecord {
  if (!song) throw notFound('song');
  return song;
}

/** A song is seen by its owner, and by those who are asked to sign for as long as the submission stands. */
export function visibleSong(song: SongRecord | null, { id }: Member): SongRecord {
  const isVisible = song?.ownerId === id || signingsOf(song).some(({ memberId }) => memberId === id);
  return existingSong(isVisible ? song : null);
}

export const factsOf = (song: SongRecord): SongFacts => ({
  ...pick(song, [...SONG_FIELDS, 'isrcs', 'enteredAt']),
  parties: uniqBy(song.shares, ({ partyId }) => partyId).map(
    ({ partyId, name, role, ipiNumber, memberId }) => ({
      id: partyId,
      name,
      type: role,
      ipiNumber,
      isMember: memberId !== null,
    }),
  ),
});
