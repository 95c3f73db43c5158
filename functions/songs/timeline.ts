import type { SongEvent } from '@domain/calls/songs';
import { Refusal } from '@domain/refusal';
import { SONG_MOVES, type SongMove } from '@domain/songStatus';
import type { Services } from '../backend';
import { unsignedOf, type SongRecord } from './song';

/** Room for a submission with the most signers, and few enough to keep a song within a document. */
const EVENTS_KEPT = 100;
const DAY_MS = 86_400_000;

type Circumstances = Partial<Pick<SongEvent, 'name' | 'reason'>>;

export function withEvent(
  { now }: Services,
  song: SongRecord,
  event: SongEvent['event'],
  { name = null, reason = null }: Circumstances = {},
): SongRecord {
  const timeline = [...song.timeline, { event, at: now().toISOString(), name, reason }];
  return { ...song, timeline: timeline.slice(-EVENTS_KEPT) };
}

/** The only way that a song's status changes. Going back to draft ends its submission. */
export function moveSong(
  services: Services,
  song: SongRecord,
  move: SongMove,
  circumstances?: Circumstances,
): SongRecord {
  const { from, to } = SONG_MOVES[move];
  if (!from.includes(song.status)) {
    throw new Refusal(
      'conflict',
      `"${song.title}" is ${song.status}. Only a song that is ${from.join(' or ')} can be ${move}.`,
    );
  }
  return {
    ...withEvent(services, song, move, circumstances),
    status: to,
    updatedAt: services.now().toISOString(),
    submission: to === 'draft' ? null : song.submission,
  };
}

export function setbackOf({ timeline }: SongRecord) {
  const latest = timeline.findLast(({ event, reason }) => event === 'submitted' || reason !== null);
  return latest?.reason ? latest : null;
}

/** The members, other than the owner, whose signature is missing. */
export const othersYetToSign = (song: SongRecord) =>
  unsignedOf(song).flatMap(({ memberId }) => (memberId === song.ownerId ? [] : memberId));

export const wasJustReminded = ({ now }: Services, { submission }: SongRecord) =>
  !!submission?.remindedAt && now().getTime() - Date.parse(submission.remindedAt) < DAY_MS;
