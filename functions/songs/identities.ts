import { pick, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Received } from '@domain/calls/call';
import {
  WORKS_PER_REQUEST,
  type ImportedWork,
  type listWorks,
  type WorkIdentity,
} from '@domain/calls/office/catalogue';
import { identifierKey } from '@domain/identifiers';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { pageFrom } from '../http/cursor';
import { findMember, memberDocument, toMember, type Member } from '../members/member';
import { readRepertoire } from '../repertoire/snapshot';
import { digestOf } from '../storage/digest';
import { holdersOf, type SongRecord } from './song';

async function identitiesOf(backend: Backend, member: Member): Promise<WorkIdentity[]> {
  return (await readRepertoire(backend, member))
    .filter(({ listed }) => listed)
    .map((row) => ({ id: row.songId, ...pick(row, ['title', 'altTitle', 'workCode', 'iswc', 'isrcs']) }));
}

export async function workIdentities(backend: Backend, { member, cursor }: Received<typeof listWorks>) {
  const works = await identitiesOf(backend, await findMember(backend, member));
  return pageFrom(works, ({ id }) => id, cursor, WORKS_PER_REQUEST);
}

/** Each work with its song's id: that of the member's song with the same code or else ISWC, or a new one. */
export async function matchWorks(backend: Backend, member: Member, works: readonly ImportedWork[]) {
  const known = await identitiesOf(backend, member);
  const taken = new Set(known.map(({ id }) => id));
  const byCode = new Map(known.map(({ id, workCode }) => [identifierKey(workCode), id]));
  const byIswc = new Map<unknown, string>(known.map(({ id, iswc }) => [iswc, id]));

  // Two imports at once give a new work the same id, and so add it once.
  function newId(seed: string): string {
    const id = digestOf(member.id, seed);
    return taken.has(id) ? newId(id) : id;
  }
  const matched = new Map<string, ImportedWork>();
  for (const work of works) {
    const code = identifierKey(work.workCode);
    const id = byCode.get(code) ?? byIswc.get(work.iswc) ?? newId(code);
    const twin = matched.get(id);
    if (twin)
      throw new Refusal(
        'invalid',
        `Works ${twin.workCode} and ${work.workCode} are the same song, by code or ISWC.`,
      );
    matched.set(id, work);
  }
  return [...matched].map(([id, work]) => ({ id, work, isNew: !taken.has(id) }));
}

function requireDistinct(member: Member, works: readonly WorkIdentity[]) {
  const seen = new Map<string, WorkIdentity>();
  for (const work of works) {
    for (const identifier of [`work code ${work.workCode}`, ...(work.iswc ? [`ISWC ${work.iswc}`] : [])]) {
      const key = identifierKey(identifier);
      const twin = seen.get(key);
      if (twin) {
        throw new Refusal(
          'conflict',
          `"${twin.title}" and "${work.title}" of ${member.email} would both have the ${identifier}.`,
        );
      }
      seen.set(key, work);
    }
  }
}

/** The members who have any of these songs. In a transaction, their repertoires then hold still. */
export async function readHolders(backend: Backend, songs: readonly SongRecord[], transaction?: Transaction) {
  const references = uniq(songs.flatMap(holdersOf)).map((memberId) => memberDocument(backend, memberId));
  return (await (transaction ?? backend.db).getAll(...references)).map(toMember);
}

/** A work code or an ISWC must name one song in each repertoire, or a statement's money could go astray. */
export async function requireOwnIdentifiers(
  backend: Backend,
  songs: readonly SongRecord[],
  holders: readonly Member[],
) {
  const changing = new Set(songs.map(({ id }) => id));
  const checks = holders.map(async (member) => {
    const others = (await identitiesOf(backend, member)).filter(({ id }) => !changing.has(id));
    requireDistinct(member, [...others, ...songs.filter((song) => holdersOf(song).includes(member.id))]);
  });
  await Promise.all(checks);
}
