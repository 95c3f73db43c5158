import { orderBy, uniqBy } from 'es-toolkit';
import type { Party } from '@domain/calls/parties';
import type { MemberContext } from '../http/callers';
import { readRepertoire } from '../repertoire/snapshot';
import { wordsOf } from './party';

const BYTES_PER_PARTY = 500;

/** The parties on the songs that the member owns, the most recently used first. */
export function partiesNamedBy(context: MemberContext) {
  const { member } = context;
  return context.remember(`parties/${member.id}/${member.repertoire.revision}`, async () => {
    const owned = (await readRepertoire(context, member)).filter(
      (row) => row.listed && row.ownerId === member.id,
    );
    const named = orderBy(owned, [({ enteredAt }) => enteredAt ?? ''], ['desc']).flatMap(
      ({ parties, enteredAt }) => parties.map((party): Party => ({ ...party, lastUsedAt: enteredAt })),
    );
    const value = uniqBy(named, ({ id }) => id).map((party) => ({ party, words: wordsOf(party.name) }));
    return { value, bytes: value.length * BYTES_PER_PARTY };
  });
}
