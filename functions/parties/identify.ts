import { chunk, compact, memoize, uniq } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { foldText } from '@domain/text';
import type { Services } from '../backend';
import type { Member } from '../members/member';
import { digestOf } from '../storage/digest';
import { recordOf } from '../storage/documents';
import { partyCollection, type NamedParty, type PartyRecord } from './party';

/** Firestore's limit for `in`. */
const IPIS_PER_QUERY = 30;
const QUERIES_AT_ONCE = 8;

export interface TypedParty {
  name: string;
  ipiNumber?: string | null;
}

export function toNamedParty(snapshot: DocumentSnapshot): NamedParty {
  const { name, ipiNumber, memberId } = recordOf<PartyRecord>(snapshot);
  return { partyId: snapshot.id, name, ipiNumber, memberId };
}

/**
 * Looks these parties up, and gives a function that says who each one is. A member's IPI is that member.
 * Anyone else gets an id from their IPI or name, which is the same on all of the owner's songs.
 */
export async function partyIdentifier(services: Services, owner: Member, typed: readonly TypedParty[]) {
  const ipis = uniq(compact(typed.map(({ ipiNumber }) => ipiNumber)));
  const found = await pMap(
    chunk(ipis, IPIS_PER_QUERY),
    async (some) =>
      (await partyCollection(services).where('ipiNumber', 'in', some).get()).docs.map(toNamedParty),
    { concurrency: QUERIES_AT_ONCE },
  );
  const members = new Map(found.flat().map((party) => [party.ipiNumber, party]));
  const idOf = memoize((key: string) => digestOf('non-member', owner.id, foldText(key)));

  return ({ name, ipiNumber = null }: TypedParty): NamedParty =>
    members.get(ipiNumber) ?? { partyId: idOf(ipiNumber ?? name), name, ipiNumber, memberId: null };
}
