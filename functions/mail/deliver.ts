import { addMinutes } from 'date-fns/addMinutes';
import { differenceInDays } from 'date-fns/differenceInDays';
import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import pMap from 'p-map';
import type { Services } from '../backend';
import { recordOf } from '../storage/documents';
import type { Courier } from './courier';
import { passwordLink } from './passwordLink';
import { LINK_PLACE, mailCollection, type QueuedMail } from './queue';

// A mail stays in the queue until a server has taken it. Each attempt first books the next one, so an
// attempt that fails or dies needs no clearing up, and two at once cannot both send.

/** Longer than any attempt. */
const FIRST_WAIT_MINUTES = 5;
const LONGEST_WAIT_MINUTES = 60;
/** A server that is set up wrongly refuses every recipient, so even a refusal is tried for a long time. */
const REFUSED_FOR_DAYS = 30;
const MAILS_PER_ROUND = 500;
const MAILS_AT_ONCE = 5;

/** False where another attempt got there first. */
async function bookNextAttempt({ now }: Services, snapshot: QueryDocumentSnapshot, attempts: number) {
  const dueAt = addMinutes(now(), Math.min(FIRST_WAIT_MINUTES * 2 ** attempts, LONGEST_WAIT_MINUTES));
  try {
    await snapshot.ref.update({ dueAt, attempts: attempts + 1 }, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}

/** Whether the queue is done with the mail. */
async function attempt(services: Services, courier: Courier, id: string, mail: QueuedMail) {
  const { to, subject, passwordOf } = mail;
  let { text } = mail;
  if (passwordOf) {
    const link = await passwordLink(services, {
      accountId: passwordOf,
      email: to,
      page: courier.passwordPage,
    });
    if (!link) return true;
    text = text.replace(LINK_PLACE, () => link);
  }
  const date = mail.queuedAt.toDate();
  if ((await courier.send({ id, to, subject, text, date })) === 'sent') return true;
  const isHopeless = differenceInDays(services.now(), date) >= REFUSED_FOR_DAYS;
  logError(`The recipient of mail ${id} was refused. ${isHopeless ? 'It is dropped.' : 'It stays queued.'}`);
  return isHopeless;
}

export async function deliverMail(services: Services, courier: Courier, snapshot: QueryDocumentSnapshot) {
  const mail = recordOf<QueuedMail>(snapshot);
  if (!(await bookNextAttempt(services, snapshot, mail.attempts))) return;
  try {
    if (await attempt(services, courier, snapshot.id, mail)) await snapshot.ref.delete();
  } catch (error) {
    logError(`Mail ${snapshot.id} stays queued.`, error);
  }
}

export async function deliverDueMail(services: Services, courier: Courier) {
  const due = await mailCollection(services)
    .where('dueAt', '<=', services.now())
    .limit(MAILS_PER_ROUND)
    .get();
  await pMap(due.docs, (snapshot) => deliverMail(services, courier, snapshot), {
    concurrency: MAILS_AT_ONCE,
    stopOnError: false,
  });
}
