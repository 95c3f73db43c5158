import pRetry from 'p-retry';
import { localAdminApp } from '../../dev/backend/deployment';
import { INBOX_URL } from '../../dev/mail/addresses';

const POLLING = { retries: 600, factor: 1, minTimeout: 100 };

/** Every `{to, subject, text}` that the local SMTP server got for an address, once none waits in the queue. */
export async function mailsTo(email) {
  const { getFirestore } = await import('firebase-admin/firestore');
  const waiting = getFirestore(await localAdminApp())
    .collection('mail')
    .where('to', '==', email);
  await pRetry(async () => {
    if (!(await waiting.get()).empty) throw new Error(`Mail to ${email} is still queued.`);
  }, POLLING);
  return (await fetch(`${INBOX_URL}/mails?to=${encodeURIComponent(email)}`)).json();
}

/** The last mail to an address whose subject has this text or pattern. Throws where there is none. */
export async function mailTo(email, subject) {
  const mails = await mailsTo(email);
  const mail = mails.findLast((each) => subject.test?.(each.subject) ?? each.subject.includes(subject));
  if (mail) return mail;
  throw new Error(
    `${email} got no mail about ${subject}, only: ${mails.map((each) => each.subject).join('; ')}`,
  );
}

export const linkIn = ({ text }) => new URL(/^http\S+$/m.exec(text)[0]);
