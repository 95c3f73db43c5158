import { compact, mapValues } from 'es-toolkit';
import type { Money } from '@domain/calls/fields';
import type { Formats } from '@domain/formats';
import type { Locale } from '@domain/locales';
import type { PaymentMove } from '@domain/payments';
import type { Letter } from '../mail/queue';

interface Facts extends Money {
  ref: string;
  on: string;
  reason: string | null;
}

type Wording = (printed: { ref: string; amount: string; date: string; reason: string | null }) => {
  subject: string;
  paragraphs: (string | null)[];
};

const PAID: Record<Locale, Wording> = {
  en: ({ ref, amount, date }) => ({
    subject: `Payment ${ref} has been paid`,
    paragraphs: [
      `We paid you ${amount} on ${date}. Songtally shows what it covers, with a PDF for your records.`,
    ],
  }),
  it: ({ ref, amount, date }) => ({
    subject: `Il pagamento ${ref} è stato effettuato`,
    paragraphs: [
      `Ti abbiamo versato ${amount} in data ${date}. In Songtally trovi il dettaglio e un PDF da conservare.`,
    ],
  }),
  es: ({ ref, amount, date }) => ({
    subject: `El pago ${ref} se ha realizado`,
    paragraphs: [
      `Te pagamos ${amount} el ${date}. En Songtally tienes el desglose y un PDF para tus archivos.`,
    ],
  }),
  fr: ({ ref, amount, date }) => ({
    subject: `Le paiement ${ref} a été effectué`,
    paragraphs: [
      `Nous vous avons versé ${amount} le ${date}. Songtally en donne le détail, avec un PDF à conserver.`,
    ],
  }),
  de: ({ ref, amount, date }) => ({
    subject: `Die Zahlung ${ref} ist erfolgt`,
    paragraphs: [
      `Wir haben Ihnen am ${date} den Betrag von ${amount} gezahlt. In Songtally finden Sie die Aufstellung, auch als PDF.`,
    ],
  }),
};

const FAILED: Record<Locale, Wording> = {
  en: ({ ref, amount, date, reason }) => ({
    subject: `Payment ${ref} has failed`,
    paragraphs: [
      `Your payment of ${amount} failed on ${date}.`,
      reason && `Reason: ${reason}`,
      'The money is not lost: its statements wait for a new payment. Please check that we have your current bank details.',
    ],
  }),
  it: ({ ref, amount, date, reason }) => ({
    subject: `Il pagamento ${ref} non è riuscito`,
    paragraphs: [
      `Il tuo pagamento di ${amount} non è riuscito in data ${date}.`,
      reason && `Motivo: ${reason}`,
      'Il denaro non è perso: i rendiconti attendono un nuovo pagamento. Verifica che abbiamo le tue coordinate bancarie aggiornate.',
    ],
  }),
  es: ({ ref, amount, date, reason }) => ({
    subject: `El pago ${ref} ha fallado`,
    paragraphs: [
      `Tu pago de ${amount} falló el ${date}.`,
      reason && `Motivo: ${reason}`,
      'El dinero no se pierde: sus liquidaciones esperan un nuevo pago. Comprueba que tenemos tus datos bancarios actuales.',
    ],
  }),
  fr: ({ ref, amount, date, reason }) => ({
    subject: `Le paiement ${ref} a échoué`,
    paragraphs: [
      `Votre paiement de ${amount} a échoué le ${date}.`,
      reason && `Motif : ${reason}`,
      'L’argent n’est pas perdu : ses relevés attendent un nouveau paiement. Vérifiez que nous avons vos coordonnées bancaires actuelles.',
    ],
  }),
  de: ({ ref, amount, date, reason }) => ({
    subject: `Die Zahlung ${ref} ist fehlgeschlagen`,
    paragraphs: [
      `Ihre Zahlung über ${amount} ist am ${date} fehlgeschlagen.`,
      reason && `Grund: ${reason}`,
      'Das Geld ist nicht verloren: Die Abrechnungen warten auf eine neue Zahlung. Bitte prüfen Sie, ob uns Ihre aktuelle Bankverbindung vorliegt.',
    ],
  }),
};

const letterIn = (wordings: Record<Locale, Wording>): Letter<Facts> =>
  mapValues(wordings, (wording) => (facts: Facts, formats: Formats) => {
    const amount = formats.money(facts.amountCents, facts.currency);
    const { subject, paragraphs } = wording({ ...facts, amount, date: formats.longDate(facts.on) });
    return { subject, body: compact(paragraphs).join('\n\n') };
  });

export const PAYMENT_LETTERS: Partial<Record<PaymentMove, Letter<Facts>>> = {
  pay: letterIn(PAID),
  fail: letterIn(FAILED),
};
