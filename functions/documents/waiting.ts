import type { Services } from '../backend';
import { documentCollection } from './document';

/** How many documents wait for the member's signature. */
export async function waitingDocumentCount(services: Services, memberId: string) {
  const waiting = documentCollection(services, memberId).where('state', '==', 'awaiting_user');
  return (await waiting.count().get()).data().count;
}
