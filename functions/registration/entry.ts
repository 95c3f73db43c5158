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

/** What an entry gives its song, once its shares and tags have passed every rule. */
export const enteredFields = async (context: MemberContext, entry: SongEntry) => ({
  ...pick(entry, ['title', 'altTitle', 'durationSec', 'language', 'genre', 'attachment']),
  isrcs: compact([entry.isrc]),
  shares: await enteredShares(context, entry),
  firstTags: checkedTags(context, entry.title, releaseTags(entry)),
  enteredAt: context.now().toISOString(),
});

/** The song with these fields. A file that it does not have yet must be a whole upload. */
export async function withEntered(
  context: MemberContext,
  song: SongRecord,
  fields: Partial<SongRecord>,
): Promise<SongRecord> {
  const { attachment } = fields;
  if (attachment && !isEqual(attachment, song.attachment))
    await requireUploaded(context, song.id, attachment);
  return { ...song, ...fields };
}
