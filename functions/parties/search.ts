import { compact, maxBy, uniq, uniqBy } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Party } from '@domain/calls/parties';
import { readIpi } from '@domain/identifiers';
import { PAGE_SIZE } from '@domain/limits';
import { compareNames } from '@domain/text';
import type { MemberContext } from '../http/callers';
import { recordOf } from '../storage/documents';
import { partiesNamedBy } from './named';
import { partyCollection, partyDocument, searchToken, wordsOf, type PartyRecord } from './party';

const RECENT_PARTIES = 12;

function toParty(snapshot: DocumentSnapshot, lastUsedAt: string | null = null): Party {
  const { name, type, ipiNumber } = recordOf<PartyRecord>(snapshot);
  return { id: snapshot.id, name, type, ipiNumber, isMember: true, lastUsedAt };
}

/** Each has the role that it last had, and a member has their present name. */
export async function recentParties(context: MemberContext): Promise<Party[]> {
  const recent = (await partiesNamedBy(context))
    .filter(({ party }) => party.lastUsedAt && party.id !== context.member.partyId)
    .slice(0, RECENT_PARTIES)
    .map(async ({ party }) => {
      if (!party.isMember) return party;
      const snapshot = await context.readDocument(partyDocument(context, party.id));
      return { ...toParty(snapshot, party.lastUsedAt), type: party.type };
    });
  return Promise.all(recent);
}

/** Every member, and the non-members whom this member has named. */
export async function searchParties(context: MemberContext, q: string): Promise<Party[]> {
  const ipi = readIpi(q);
  const typed = wordsOf(q);
  const longest = maxBy(typed, (word) => word.length);
  if (!longest) return [];

  // The words in order single out a common name. The longest alone finds a name typed in another order.
  const tokens = uniq(compact([ipi, searchToken(typed), searchToken([longest])]));
  const [named, ...answers] = await Promise.all([
    partiesNamedBy(context),
    ...tokens.map((token) =>
      partyCollection(context).where('tokens', 'array-contains', token).limit(PAGE_SIZE).get(),
    ),
  ]);
  const lastUsed = new Map(named.map(({ party }) => [party.id, party.lastUsedAt]));
  const members = answers
    .flatMap(({ docs }) => docs.map((snapshot) => toParty(snapshot, lastUsed.get(snapshot.id))))
    .map((party) => ({ party, words: wordsOf(party.name) }));

  const isKnown = ({ id }: Party) => Number(lastUsed.has(id));
  return uniqBy([...members, ...named], ({ party }) => party.id)
    .filter(
      ({ party, words }) =>
        (ipi && party.ipiNumber === ipi) ||
        typed.every((start) => words.some((word) => word.startsWith(start))),
    )
    .map(({ party }) => party)
    .sort((a, b) => isKnown(b) - isKnown(a) || compareNames(a.name, b.name))
    .slice(0, PAGE_SIZE);
}
