import type { requestPasswordLink } from '@domain/calls/account';
import type { Received } from '@domain/calls/call';
import { Refusal } from '@domain/refusal';
import type { Services } from '../backend';
import { queuePasswordMail } from '../mail/queue';
import { digestOf } from '../storage/digest';
import { recordOf, stored } from '../storage/documents';
import { transact } from '../storage/transactions';
import { passwordResetLetter } from './letters';
import { memberKnownAs } from './member';

const REQUESTS_AN_HOUR = 3;
const HOUR_MS = 3_600_000;
/** Addresses share a million counters, so a counter names nobody and strangers cannot fill the database. */
const COUNTER_NAME_LENGTH = 5;

/** Does the same work for a stranger's address as for a member's, the limit included, bar the mail. */
export async function mailPasswordLink(services: Services, { email }: Received<typeof requestPasswordLink>) {
  const { db, now } = services;
  const member = await memberKnownAs(services, email);
  const counter = db.collection('passwordRequests').doc(digestOf(email).slice(0, COUNTER_NAME_LENGTH));

  await transact(services, async (transaction) => {
    const snapshot = await transaction.get(counter);
    const times = snapshot.exists ? recordOf<{ times: number[] }>(snapshot).times : [];
    const recent = times.filter((time) => time > now().getTime() - HOUR_MS);
    if (recent.length >= REQUESTS_AN_HOUR) {
      throw new Refusal('too_often', 'Too many links were asked for. Try again in an hour.');
    }
    transaction.set(counter, stored({ times: [...recent, now().getTime()] }));
    if (member) queuePasswordMail(services, transaction, { to: member, letter: passwordResetLetter });
  });
  return {};
}
