import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { formatsFor, type Formats } from '@domain/formats';
import type { Locale } from '@domain/locales';
import { tidyText } from '@domain/text';
import type { Services } from '../backend';
import type { Member } from '../members/member';
import { stored, type Writer } from '../storage/documents';

/** One kind of mail in every language. The greeting and the closing are added to its body. */
export type Letter<Facts> = Record<
  Locale,
  (facts: Facts, formats: Formats) => { subject: string; body: string }
>;

export type PasswordLetter = Letter<{ link: string }>;

type Recipient = Pick<Member, 'email' | 'displayName' | 'locale' | 'disabled'>;

interface Posting<Facts> {
  to: Recipient;
  letter: Letter<Facts>;
  facts: Facts;
}

export interface QueuedMail {
  to: string;
  subject: string;
  text: string;
  /** The account whose password link takes the place of `LINK_PLACE`. */
  passwordOf: string | null;
  queuedAt: Timestamp;
  dueAt: Timestamp;
  attempts: number;
}

/** Has control characters, which are tidied out of the name beside it, so nothing else can pass for it. */
export const LINK_PLACE = '\u0002link\u0003';

const GREETING: Record<Locale, (name: string) => string> = {
  en: (name) => `Hello ${name},`,
  it: (name) => `Ciao ${name},`,
  es: (name) => `Hola, ${name}:`,
  fr: (name) => `Bonjour ${name},`,
  de: (name) => `Guten Tag ${name},`,
};

export const mailCollection = ({ db }: Services) => db.collection('mail');

function enqueue<Facts>(
  services: Services,
  writer: Writer,
  posting: Posting<Facts>,
  passwordOf: string | null,
) {
  const { to, letter, facts } = posting;
  // Their mailbox may be the very reason that they are disabled.
  if (to.disabled) return;
  const { subject, body } = letter[to.locale](facts, formatsFor(to.locale));
  const text = [GREETING[to.locale](tidyText(to.displayName)), body, 'Songtally'].join('\n\n');
  const queuedAt = services.now();
  const mail = { to: to.email, subject, text, passwordOf, queuedAt, dueAt: queuedAt, attempts: 0 };
  writer.create(mailCollection(services).doc(), stored(mail));
}

/** Queues a mail in the write that causes it, so that there is never one without the other. */
export const queueMail = <Facts>(services: Services, writer: Writer, posting: Posting<Facts>) =>
  enqueue(services, writer, posting, null);

/** The link is made as the mail leaves, so its code is never stored and cannot expire in the queue. */
export const queuePasswordMail = (
  services: Services,
  writer: Writer,
  { to, letter }: { to: Member; letter: PasswordLetter },
) => enqueue(services, writer, { to, letter, facts: { link: LINK_PLACE } }, to.id);

/** Sends what still waits for a member's old address to their new one. */
export async function readdressMail(
  services: Services,
  transaction: Transaction,
  { from, to }: { from: string; to: string },
) {
  const { docs } = await mailCollection(services)
    .where('to', '==', from)
    .where('passwordOf', '==', null)
    .get();
  // Read again in the transaction, as any of them may be delivered meanwhile.
  const waiting = await Promise.all(docs.map(({ ref }) => transaction.get(ref)));
  for (const { ref, exists } of waiting) if (exists) transaction.update(ref, { to });
}
