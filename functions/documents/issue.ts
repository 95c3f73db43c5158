import { createHash } from 'node:crypto';
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { FileAnswer } from '@domain/calls/call';
import type { DocumentKind } from '@domain/calls/documents';
import { CONSENT, DOCUMENT_TITLES } from '@domain/consent';
import type { Backend } from '../backend';
import { pdfName } from '../files/file';
import { readMember, type Member } from '../members/member';
import { readSong, signingsOf, type Signing, type SongRecord } from '../songs/song';
import { digestOf } from '../storage/digest';
import { readItem, writePack } from '../storage/packs';
import type { DocumentRecord } from './document';
import { documentPdf } from './pdf';
import { printedWork, type PrintedWork } from './workBlocks';

// A submission's pack holds each PDF as it is shown for signing, and the work as they state it: a song can
// change after it is registered, but its documents must not.

const askOf = (kind: DocumentKind, { id, partyId, partyName, locale }: Member) => ({
  kind,
  memberId: id,
  partyId,
  name: partyName,
  locale,
  consent: CONSENT[kind][locale],
});

/** Signers who share a language share a PDF. */
const itemName = ({ kind, locale }: Pick<Signing, 'kind' | 'locale'>) => `${kind}-${locale}`;

/** The owner's declaration, then a confirmation for the owner and for each other member among the parties. */
export async function issueDocuments(backend: Backend, owner: Member, song: SongRecord) {
  const otherIds = uniq(compact(song.shares.map(({ memberId }) => memberId))).filter((id) => id !== owner.id);
  const signers = [owner, ...(await Promise.all(otherIds.map((id) => readMember(backend, id))))];
  const asks = [askOf('declaration', owner), ...signers.map((signer) => askOf('confirmation', signer))];

  const work = printedWork(song);
  const rendered = uniqBy(asks, itemName).map(
    async (ask) => [itemName(ask), await documentPdf(work, ask)] as const,
  );
  const pdfs = Object.fromEntries(await Promise.all(rendered));
  const label = { ownerId: owner.id, purpose: 'documents' };
  const packId = await writePack(backend, label, { ...pdfs, work: Buffer.from(JSON.stringify(work)) });

  const signings = asks.map((ask): Signing => ({
    ...ask,
    documentId: digestOf(packId, ask.kind, ask.memberId),
    pdf: { packId, name: itemName(ask) },
    sha256: createHash('sha256').update(pdfs[itemName(ask)]!).digest('hex'),
    typedName: null,
    signedAt: null,
  }));
  return { packId, signings };
}

async function certifiedPdf(backend: Backend, document: DocumentRecord) {
  const [work, song] = await Promise.all([
    readItem(backend, { ...document.pdf, name: 'work' }),
    readSong(backend, document.songId),
  ]);
  return documentPdf(JSON.parse(work.toString()) as PrintedWork, document, signingsOf(song));
}

export async function documentFile(
  backend: Backend,
  document: DocumentRecord,
  edition: 'current' | 'signed',
): Promise<FileAnswer> {
  const isCertified = document.state === 'complete' && edition === 'current';
  return {
    fileName: pdfName(DOCUMENT_TITLES[document.kind][document.locale], document.songTitle),
    contentType: 'application/pdf',
    bytes: await (isCertified ? certifiedPdf(backend, document) : readItem(backend, document.pdf)),
  };
}
