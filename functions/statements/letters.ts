import { mapValues } from 'es-toolkit';
import type { Formats } from '@domain/formats';
import type { Locale } from '@domain/locales';
import type { StatementRecord } from '../ledger/ledger';
import type { Letter } from '../mail/queue';

interface Wording {
  subject: string;
  correctedSubject: string;
  body: (period: string, total: string) => string;
}

const WORDING: Record<Locale, Wording> = {
  en: {
    subject: 'New statement',
    correctedSubject: 'Corrected statement',
    body: (period, total) =>
      `Your statement for ${period} totals ${total}. Songtally shows each of its usages.`,
  },
  it: {
    subject: 'Nuovo rendiconto',
    correctedSubject: 'Rendiconto corretto',
    body: (period, total) =>
      `Il tuo rendiconto per il periodo ${period} ammonta a ${total}. In Songtally trovi ogni utilizzazione.`,
  },
  es: {
    subject: 'Nueva liquidación',
    correctedSubject: 'Liquidación corregida',
    body: (period, total) =>
      `Tu liquidación del periodo ${period} suma ${total}. En Songtally puedes ver cada uso.`,
  },
  fr: {
    subject: 'Nouveau relevé',
    correctedSubject: 'Relevé corrigé',
    body: (period, total) =>
      `Votre relevé pour la période ${period} s’élève à ${total}. Songtally en détaille chaque utilisation.`,
  },
  de: {
    subject: 'Neue Abrechnung',
    correctedSubject: 'Korrigierte Abrechnung',
    body: (period, total) =>
      `Ihre Abrechnung für den Zeitraum ${period} beläuft sich auf ${total}. Songtally zeigt jede Nutzung.`,
  },
};

type Facts = StatementRecord & { isCorrected: boolean };

export const statementPublishedLetter: Letter<Facts> = mapValues(
  WORDING,
  (wording) => (statement: Facts, formats: Formats) => ({
    subject: `${statement.isCorrected ? wording.correctedSubject : wording.subject} ${statement.ref}`,
    body: wording.body(
      formats.period({ from: statement.periodStart, to: statement.periodEnd }),
      formats.money(statement.totalCents, statement.currency),
    ),
  }),
);
