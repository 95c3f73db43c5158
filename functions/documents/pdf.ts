import { dateOf } from '@domain/calendar';
import { DOCUMENT_TITLES } from '@domain/consent';
import { formatsFor } from '@domain/formats';
import type { Locale } from '@domain/locales';
import { facts, heading, pageBreak, paragraph } from '../pdf/blocks';
import type { Block } from '../pdf/flow';
import { renderPdf } from '../pdf/render';
import type { Signing } from '../songs/song';
import { DOCUMENT_WORDING } from './wording';
import { workBlocks, type PrintedWork } from './workBlocks';

/** Signatures date a document. Its bytes have no date, so that a preview is the very file that is signed. */
const UNDATED = new Date(0);
const ROOM_FOR_SIGNATURE = 220;

function signatureBlocks(signings: readonly Signing[], locale: Locale): Block[] {
  const wording = DOCUMENT_WORDING[locale];
  const moment = (time: string) => `${formatsFor(locale).longDate(time)}, ${time.slice(11, 19)} UTC`;
  return [
    pageBreak,
    heading(wording.signatures),
    paragraph(wording.signaturesLead),
    ...signings.flatMap((signing): Block[] => [
      (flow) => flow.reserve(ROOM_FOR_SIGNATURE),
      heading(signing.name),
      facts([
        [wording.document, DOCUMENT_TITLES[signing.kind][locale]],
        [wording.typedName, signing.typedName],
        [wording.signedAt, signing.signedAt && moment(signing.signedAt)],
        [wording.account, signing.memberId],
        [wording.consent, signing.consent],
        ['SHA-256', signing.sha256.replace(/.{32}/, '$&\n')],
      ]),
    ]),
  ];
}

/** A document for signing. Given the signatures, it ends with their certificate. */
export const documentPdf = (
  work: PrintedWork,
  { kind, locale, consent }: Pick<Signing, 'kind' | 'locale' | 'consent'>,
  signatures?: readonly Signing[],
) =>
  renderPdf({
    title: DOCUMENT_TITLES[kind][locale],
    subtitle: work.title,
    locale,
    createdAt: UNDATED,
    blocks: [
      ...workBlocks(work, locale),
      heading(DOCUMENT_WORDING[locale].consent),
      paragraph(consent),
      ...(signatures ? signatureBlocks(signatures, locale) : []),
    ],
  });

export function registrationCertificatePdf(work: PrintedWork, locale: Locale, createdAt: Date) {
  const { certificate, certifies } = DOCUMENT_WORDING[locale];
  const blocks = [
    paragraph(certifies(formatsFor(locale).longDate(dateOf(createdAt)))),
    ...workBlocks(work, locale),
  ];
  return renderPdf({ title: certificate, subtitle: work.title, locale, createdAt, blocks });
}
