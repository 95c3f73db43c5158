import { differenceBy, isEqual, memoize, sortBy } from 'es-toolkit';
import type { ImportedWork } from '@domain/calls/office/catalogue';
import { Refusal } from '@domain/refusal';
import { importShareProblems, toHundredths } from '@domain/shares';
import { foldText } from '@domain/text';
import type { Services } from '../backend';
import type { Member } from '../members/member';
import { partyIdentifier, type TypedParty } from '../parties/identify';
import { checkedTags } from '../repertoire/tagging';
import { checkedShares } from './shares';
import { blankSong, type SongRecord } from './song';
import { withEvent } from './timeline';

/** What a file leaves out stays as it is, so that one with fewer columns loses nothing. */
const withWork = (song: SongRecord, work: ImportedWork): SongRecord => ({
  ...song,
  title: work.title,
  workCode: work.workCode,
  altTitle: work.altTitle ?? song.altTitle,
  iswc: work.iswc ?? song.iswc,
  isrcs: work.isrcs.length > 0 ? [...new Set(work.isrcs)] : song.isrcs,
  durationSec: work.durationSec ?? song.durationSec,
  language: work.language ?? song.language,
  genre: work.genre ?? song.genre,
});

/** Gives a function that lays one of these works over its song. A song that it would not change is given back. */
export async function workImporter(services: Services, member: Member, works: readonly ImportedWork[]) {
  const identify = await partyIdentifier(
    services,
    member,
    works.flatMap(({ shares }) => shares),
  );
  const { partyId, partyName, ipiNumber } = member;
  const isOwnName = memoize((name: string) => foldText(name) === foldText(partyName));
  // In a member's own catalogue, their name needs no IPI.
  const partyOf = (typed: TypedParty) =>
    !typed.ipiNumber && isOwnName(typed.name)
      ? { partyId, name: partyName, ipiNumber, memberId: member.id }
      : identify(typed);

  return (id: string, work: ImportedWork, standing: SongRecord | null): SongRecord => {
    const before =
      standing ??
      withEvent(services, { ...blankSong(services, id, member), status: 'registered' }, 'imported');
    if (before.status !== 'registered') {
      throw new Refusal(
        'conflict',
        `Work ${work.workCode} is "${before.title}", which is still ${before.status}.`,
      );
    }
    const shares = work.shares.map((share) => ({
      ...partyOf(share),
      role: share.role,
      hundredths: toHundredths(share.percent),
    }));
    const tags = [...work.tags, ...differenceBy(before.firstTags, work.tags, ({ kind }) => kind)];
    const after = {
      ...withWork(before, work),
      shares: checkedShares(work.title, shares, importShareProblems),
      firstTags: checkedTags(services, work.title, sortBy(tags, ['kind'])),
    };
    return isEqual(before, after) ? before : { ...after, updatedAt: services.now().toISOString() };
  };
}
