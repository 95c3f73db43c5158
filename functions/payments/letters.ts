import type { Money } from '@domain/calls/fields';
import type { PaymentMove } from '@domain/payments';
import type { Letter } from '../mail/queue';

type PaymentLetter = Letter<Money & { ref: string; on: string; reason: string | null }>;

const reasonParagraph = (label: string, reason: string | null) => (reason ? `\n\n${label} ${reason}` : '');

const paidLetter: PaymentLetter = {
  en: ({ ref, amountCents, currency, on }, { money, longDate }) => ({
    subject: `Payment ${ref} has been paid`,
    body: `We paid you ${money(amountCents, currency)} on ${longDate(on)}. Songtally shows what it covers, with a PDF for your records.`,
  }),
  it: ({ ref, amountCents, currency, on }, { money, longDate }) => ({
    subject: `Il pagamento ${ref} è stato effettuato`,
    body: `Ti abbiamo versato ${money(amountCents, currency)} in data ${longDate(on)}. In Songtally trovi il dettaglio e un PDF da conservare.`,
  }),
  es: ({ ref, amountCents, currency, on }, { money, longDate }) => ({
    subject: `El pago ${ref} se ha realizado`,
    body: `Te pagamos ${money(amountCents, currency)} el ${longDate(on)}. En Songtally tienes el desglose y un PDF para tus archivos.`,
  }),
  fr: ({ ref, amountCents, currency, on }, { money, longDate }) => ({
    subject: `Le paiement ${ref} a été effectué`,
    body: `Nous vous avons versé ${money(amountCents, currency)} le ${longDate(on)}. Songtally en donne le détail, avec un PDF à conserver.`,
  }),
  de: ({ ref, amountCents, currency, on }, { money, longDate }) => ({
    subject: `Die Zahlung ${ref} ist erfolgt`,
    body: `Wir haben Ihnen am ${longDate(on)} den Betrag von ${money(amountCents, currency)} gezahlt. In Songtally finden Sie die Aufstellung, auch als PDF.`,
  }),
};

const failedLetter: PaymentLetter = {
  en: ({ ref, amountCents, currency, on, reason }, { money, longDate }) => ({
    subject: `Payment ${ref} has failed`,
    body: `Your payment of ${money(amountCents, currency)} failed on ${longDate(on)}.${reasonParagraph('Reason:', reason)}\n\nThe money is not lost: its statements wait for a new payment. Please check that we have your current bank details.`,
  }),
  it: ({ ref, amountCents, currency, on, reason }, { money, longDate }) => ({
    subject: `Il pagamento ${ref} non è riuscito`,
    body: `Il tuo pagamento di ${money(amountCents, currency)} non è riuscito in data ${longDate(on)}.${reasonParagraph('Motivo:', reason)}\n\nIl denaro non è perso: i rendiconti attendono un nuovo pagamento. Verifica che abbiamo le tue coordinate bancarie aggiornate.`,
  }),
  es: ({ ref, amountCents, currency, on, reason }, { money, longDate }) => ({
    subject: `El pago ${ref} ha fallado`,
    body: `Tu pago de ${money(amountCents, currency)} falló el ${longDate(on)}.${reasonParagraph('Motivo:', reason)}\n\nEl dinero no se pierde: sus liquidaciones esperan un nuevo pago. Comprueba que tenemos tus datos bancarios actuales.`,
  }),
  fr: ({ ref, amountCents, currency, on, reason }, { money, longDate }) => ({
    subject: `Le paiement ${ref} a échoué`,
    body: `Votre paiement de ${money(amountCents, currency)} a échoué le ${longDate(on)}.${reasonParagraph('Motif :', reason)}\n\nL’argent n’est pas perdu : ses relevés attendent un nouveau paiement. Vérifiez que nous avons vos coordonnées bancaires actuelles.`,
  }),
  de: ({ ref, amountCents, currency, on, reason }, { money, longDate }) => ({
    subject: `Die Zahlung ${ref} ist fehlgeschlagen`,
    body: `Ihre Zahlung über ${money(amountCents, currency)} ist am ${longDate(on)} fehlgeschlagen.${reasonParagraph('Grund:', reason)}\n\nDas Geld ist nicht verloren: Die Abrechnungen warten auf eine neue Zahlung. Bitte prüfen Sie, ob uns Ihre aktuelle Bankverbindung vorliegt.`,
  }),
};

export const PAYMENT_LETTERS: Partial<Record<PaymentMove, PaymentLetter>> = {
  pay: paidLetter,
  fail: failedLetter,
};
