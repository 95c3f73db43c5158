import { range, uniq } from 'es-toolkit';
import type { ShareRole } from '@domain/shares';
import { foldText } from '@domain/text';
import type { Services } from '../backend';
import type { Member } from '../members/member';

const TOKEN_LENGTH = 12;

/** A party as a song names it. */
export interface NamedParty {
  partyId: string;
  name: string;
  ipiNumber: string | null;
  /** Null for a non-member. */
  memberId: string | null;
}

/** Only members have a record. A non-member exists on the songs of the member who named them. */
export interface PartyRecord {
  name: string;
  type: ShareRole;
  ipiNumber: string | null;
  memberId: string;
  /** What a search finds the party by. */
  tokens: string[];
}

export const partyCollection = ({ db }: Services) => db.collection('parties');

export const partyDocument = (services: Services, partyId: string) => partyCollection(services).doc(partyId);

/** Scripts that are written without spaces have a word for each character. */
export const wordsOf = (name: string): string[] =>
  foldText(name)
    .replace(/[\p{sc=Han}\p{sc=Hangul}]/gu, ' $& ')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const searchToken = (words: string[], length = TOKEN_LENGTH) =>
  [...words.join(' ')].slice(0, length).join('');

/** Every start of the name, from each of its words on. */
function nameTokens(name: string) {
  const words = wordsOf(name);
  return uniq(
    words.flatMap((_, first) => range(TOKEN_LENGTH).map((last) => searchToken(words.slice(first), last + 1))),
  );
}

/** The party that stands for a member. It is written again whenever the back office changes the member. */
export const memberParty = ({ id, partyName, role, ipiNumber, disabled }: Member): PartyRecord => ({
  name: partyName,
  type: role,
  ipiNumber,
  memberId: id,
  tokens: disabled ? [] : [...nameTokens(partyName), ...(ipiNumber ? [ipiNumber] : [])],
});
