import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@domain/refusal';
import type { Backend, Services } from '../backend';
import { recordOf, stored, type Writer } from '../storage/documents';
import { readMember, type Member } from './member';

// Each member's IPI has a document of its own, so that two transactions cannot both take it.

const ipiDocument = ({ db }: Services, ipiNumber: string) => db.collection('ipis').doc(ipiNumber);

export async function requireFreeIpi(backend: Backend, transaction: Transaction, ipiNumber: string) {
  const snapshot = await transaction.get(ipiDocument(backend, ipiNumber));
  if (!snapshot.exists) return;
  const holder = await readMember(backend, recordOf<{ memberId: string }>(snapshot).memberId);
  throw new Refusal('conflict', `The IPI ${ipiNumber} belongs to ${holder.email}.`);
}

export function holdIpi(services: Services, writer: Writer, member: Member, previous: string | null) {
  if (member.ipiNumber === previous) return;
  if (previous) writer.delete(ipiDocument(services, previous));
  if (member.ipiNumber)
    writer.create(ipiDocument(services, member.ipiNumber), stored({ memberId: member.id }));
}
