import { compact, isEqual, pick } from 'es-toolkit';
import type { SongEntry } from '@domain/calls/registration';
import { Refusal } from '@domain/refusal';
import { registrationShareProblems, toHundredths } from '@domain/shares';
import type { Tag } from '@domain/tags';
import { requireUploaded } from '../files/upload';
import type { MemberContext } from '../http/callers';
import { partyIdentifier, toNamedParty, type TypedParty } from '../parties/identify';
import { partiesNamedBy } from '../parties/named';
import { partyDocument, type NamedParty } from '../parties/party';
import { checkedTags } from '../repertoire/tagging';
import { checkedShares } from '../songs/shares';
import type { SongRecord } from '../songs/song';

/** A member, or a non-member whom this member has named before. */
async function partyWithId(context: MemberContext, partyId: string): Promise<NamedParty | TypedParty> {
  const snapshot = await context.readDocument(partyDocument(context, partyId));
  if (snapshot.exists) return toNamedParty(snapshot);
  const named = (await partiesNamedBy(context)).find(({ party }) => party.id === partyId);
  if (!named) throw new Refusal('invalid', `shares: there is no party with the id ${partyId}`);
  return named.party;
}

const isMember = (party: TypedParty): party is NamedParty => 'memberId' in party;

async function enteredShares(context: MemberContext, { title, shares }: SongEntry) {
  const found = await Promise.all(
    shares.map(async ({ partyId = '', party, ...share }) => ({
      ...share,
      party: party ?? (await partyWithId(context, partyId)),
    })),
  );
  const typed = found.flatMap(({ party }) => (isMember(party) ? [] : party));
  const identify = await partyIdentifier(context, context.member, typed);
  const records = found.map(({ party, role, percent }) => ({
    ...(isMember(party) ? party : identify(party)),
    role,
    hundredths: toHundredths(percent),
  }));
  return checkedShares(title, records, registrationShareProblems);
}

const releaseTags = ({ album, genre, releaseYear }: SongEntry) =>
  compact<Tag | false>([
    album !== null && { kind: 'album', value: album },
    genre !== null && { kind: 'genre', value: genre },
    releaseYear !== null && { kind: 'year', value: String(releaseYear) },
  ]);

/** The song with what its owner entered, once that has passed every rule. */
export async function withEntry(
  context: MemberContext,
  song: SongRecord,
  entry: SongEntry,
): Promise<SongRecord> {
  const { title, attachment } = entry;
  if (attachment && !isEqual(attachment, song.attachment))
    await requireUploaded(context, song.id, attachment);
  return {
    ...song,
    ...pick(entry, ['title', 'altTitle', 'durationSec', 'language', 'genre', 'attachment']),
    isrcs: compact([entry.isrc]),
    shares: await enteredShares(context, entry),
    firstTags: checkedTags(context, title, releaseTags(entry)),
    enteredAt: context.now().toISOString(),
  };
}
