import DataLoader from 'dataloader';
import { memoize, uniq } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Account } from '@domain/calls/account';
import { Refusal } from '@domain/refusal';
import type { Backend, Services } from '../backend';
import { recordOf } from '../storage/documents';

/** Firestore's limit for `in`. */
const VALUES_PER_QUERY = 30;

/** Tells, in the one document that every request reads, whether anything remembered is still current. */
export interface RepertoireHead {
  /** Goes up with every change to a row. */
  revision: number;
  /** How many rows there are, which is the next row's number. */
  rows: number;
  /** How many of them are in the repertoire now. */
  listed: number;
  /** What those weigh together. */
  bytes?: number;
  snapshot: { packId: string; revision: number } | null;
}

export interface Member extends Account {
  disabled: boolean;
  /** The pack that holds the member's current ledger. */
  ledgerId: string | null;
  repertoire: RepertoireHead;
  /** How many documents wait for their signature. */
  waitingDocuments: number;
}

export const NO_RIGHTS_DATA = {
  ledgerId: null,
  repertoire: { revision: 0, rows: 0, listed: 0, bytes: 0, snapshot: null },
  waitingDocuments: 0,
} satisfies Partial<Member>;

export const memberCollection = ({ db }: Pick<Services, 'db'>) => db.collection('users');

export const memberDocument = (services: Services, memberId: string) =>
  memberCollection(services).doc(memberId);

export const toMember = (snapshot: DocumentSnapshot): Member => ({
  ...recordOf<Omit<Member, 'id'>>(snapshot),
  id: snapshot.id,
});

export const readMember = async (backend: Backend, memberId: string) =>
  toMember(await backend.readDocument(memberDocument(backend, memberId)));

/** Keys that are looked up in the same tick share a query. */
const lookUpBy = (field: 'email' | 'ipiNumber') =>
  memoize(
    (db: Firestore) =>
      new DataLoader(
        async (keys: readonly string[]) => {
          const found = (await memberCollection({ db }).where(field, 'in', uniq(keys)).get()).docs.map(
            toMember,
          );
          return keys.map((key) => found.find((member) => member[field] === key));
        },
        { cache: false, maxBatchSize: VALUES_PER_QUERY },
      ),
  );

const [byEmail, byIpi] = [lookUpBy('email'), lookUpBy('ipiNumber')];

/** Looks a member up as the back office names them: by e-mail address or IPI. */
export const memberKnownAs = ({ db }: Services, key: string) =>
  (key.includes('@') ? byEmail : byIpi)(db).load(key);

export async function findMember(services: Services, key: string): Promise<Member> {
  const member = await memberKnownAs(services, key);
  if (!member) throw new Refusal('not_found', `No member is known as ${key}.`);
  return member;
}
