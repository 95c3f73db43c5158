import DataLoader from 'dataloader';
import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { dateOf } from '@domain/calendar';
import { createMemory, type Remember } from './storage/memory';
import type { Pack } from './storage/packs';

const DOCUMENTS_PER_READ = 32;

/** What an entry point hands in. */
export interface Services {
  db: Firestore;
  auth: Auth;
  now: () => Date;
}

/** The services, and what one running instance keeps between requests. */
export interface Backend extends Services {
  remember: Remember;
  /** Documents asked for in the same tick are fetched in one round trip. */
  readDocument: (reference: DocumentReference) => Promise<DocumentSnapshot>;
  /** By id, the packs of one change that are not written yet. */
  heldPacks?: Map<string, Pack>;
}

export function createBackend({ db, auth, now }: Services): Backend {
  const loader = new DataLoader((references: readonly DocumentReference[]) => db.getAll(...references), {
    cache: false,
    maxBatchSize: DOCUMENTS_PER_READ,
  });
  return { db, auth, now, remember: createMemory(), readDocument: (reference) => loader.load(reference) };
}

export const today = ({ now }: Services) => dateOf(now());
