import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

/** The version of every stored format. Each document carries it as `format`. */
export const FORMAT = 1;

/** A transaction or a batch. */
export interface Writer {
  create(reference: DocumentReference, data: DocumentData): unknown;
  set(reference: DocumentReference, data: DocumentData): unknown;
  update(reference: DocumentReference, data: DocumentData): unknown;
  delete(reference: DocumentReference): unknown;
}

/** A record as it is written. */
export const stored = <Fields extends object>(record: Fields) => ({ ...record, format: FORMAT });

/** A document's record. One that is missing, or in a format this release does not know, is never misread. */
export function recordOf<Fields>(snapshot: DocumentSnapshot): Fields {
  const { format, ...record } = snapshot.data() ?? {};
  if (format === FORMAT) return record as Fields;
  throw new Error(
    `${snapshot.ref.path} ${snapshot.exists ? `has the unknown format ${format}` : 'is missing'}`,
  );
}
