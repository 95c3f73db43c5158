import { formatsFor, type Formats } from '@domain/formats';
import type { Locale } from '@domain/locales';
import type { Services } from '../backend';
import type { Member } from '../members/member';
import { stored, type Writer } from '../storage/documents';

/** One kind of mail in every language. The greeting and the closing are added to its body. */
export type Letter<Facts> = Record<
  Locale,
  (facts: Facts, formats: Formats) => { subject: string; body: string }
>;

type Recipient = Pick<Member, 'email' | 'displayName' | 'locale'>;

const GREETING: Record<Locale, (name: string) => string> = {
  en: (name) => `Hello ${name},`,
  it: (name) => `Ciao ${name},`,
  es: (name) => `Hola, ${name}:`,
  fr: (name) => `Bonjour ${name},`,
  de: (name) => `Guten Tag ${name},`,
};

/** Queues a mail in the write that causes it, so that there is never one without the other. */
export function queueMail<Facts>(
  { db, now }: Services,
  writer: Writer,
  { to, letter, facts }: { to: Recipient; letter: Letter<Facts>; facts: Facts },
) {
  const { subject, body } = letter[to.locale](facts, formatsFor(to.locale));
  const text = [GREETING[to.locale](to.displayName), body, 'Songtally'].join('\n\n');
  writer.create(db.collection('mail').doc(), stored({ to: to.email, subject, text, queuedAt: now() }));
}
