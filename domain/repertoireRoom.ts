import { LIMITS, MEGABYTE } from './limits';
import { Refusal } from './refusal';

/** How much a repertoire holds, or how much a change adds to it. */
export interface RepertoireSize {
  songs: number;
  bytes: number;
}

/** What adds nothing is always taken, so that a repertoire past its limit can be brought back under it. */
export function requireRoom(member: string, held: RepertoireSize, added: RepertoireSize) {
  const most = (limit: string) =>
    new Refusal('too_large', `The repertoire of ${member} is full: it can have at most ${limit}.`);
  if (held.songs + added.songs > LIMITS.songsPerMember) throw most(`${LIMITS.songsPerMember} songs`);
  if (added.bytes > 0 && held.bytes + added.bytes > LIMITS.repertoireBytes)
    throw most(`${LIMITS.repertoireBytes / MEGABYTE} MB of titles, parties, ISRCs and tags`);
}
