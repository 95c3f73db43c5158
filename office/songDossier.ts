import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extensionOf } from '@domain/attachments';
import { getAttachmentFile, getCertificationFile } from '@domain/calls/files';
import { getDossierDocument, type SongDossier } from '@domain/calls/office/songs';
import { writeDuration } from '@domain/duration';
import type { OfficeClient } from './client';
import { counted, tableOf } from './output';

const LABEL_WIDTH = 19;

function factLines(song: SongDossier) {
  const facts = {
    Title: song.title,
    'Alternative title': song.altTitle,
    Status: song.status,
    Owner: song.owner,
    'Work code': song.workCode,
    ISWC: song.iswc,
    ISRC: song.isrcs.join(', '),
    Duration: song.durationSec && writeDuration(song.durationSec),
    Language: song.language,
    Genre: song.genre,
    Album: song.album,
    'Release year': song.releaseYear,
    Attachment: song.attachment && `${song.attachment.fileName}, ${counted(song.attachment.size, 'byte')}`,
  };
  return Object.entries(facts).flatMap(([label, value]) =>
    value ? `${label.padEnd(LABEL_WIDTH)}${value}` : [],
  );
}

export const dossierText = (song: SongDossier) =>
  [
    ...factLines(song),
    '\nShares',
    tableOf(
      song.shares,
      {
        Role: (share) => share.role,
        Party: (share) => share.name,
        IPI: (share) => share.ipiNumber,
        Member: (share) => (share.isMember ? 'yes' : 'no'),
        Share: (share) => `${share.percent.toFixed(2)}%`,
      },
      ['Share'],
    ),
    '\nDocuments',
    tableOf(song.documents, {
      Id: (document) => document.id,
      Kind: (document) => document.kind,
      Signer: (document) => document.signer,
      'Typed name': (document) => document.typedName,
      Signed: (document) => document.signedAt ?? 'not yet',
    }),
    '\nCertifications',
    tableOf(song.certifications, {
      Id: ({ id }) => id,
      Type: ({ type }) => type,
      Issued: ({ issuedAt }) => issuedAt,
    }),
    '\nTimeline',
    tableOf(song.timeline, {
      Time: ({ at }) => at,
      Event: ({ event }) => event,
      By: ({ name }) => name,
      Reason: ({ reason }) => reason,
    }),
  ].join('\n');

/** Saves a song's files under names that no member has chosen, and gives their paths. */
export async function saveDossierFiles(office: OfficeClient, song: SongDossier, folder: string) {
  const paths: string[] = [];
  async function save(name: string, download: Promise<Buffer>) {
    const path = join(folder, name);
    await writeFile(path, await download);
    paths.push(path);
  }
  const songId = song.id;
  await mkdir(folder, { recursive: true });

  if (song.attachment) {
    await save(
      `attachment-${songId}.${extensionOf(song.attachment.fileName)}`,
      office.download(getAttachmentFile, { id: songId }),
    );
  }
  for (const { id, kind, state } of song.documents) {
    await save(`${kind}-${id}.pdf`, office.download(getDossierDocument, { songId, id, edition: 'signed' }));
    if (state === 'complete')
      await save(`${kind}-${id}-complete.pdf`, office.download(getDossierDocument, { songId, id }));
  }
  for (const { id } of song.certifications) {
    await save(`certification-${id}.pdf`, office.download(getCertificationFile, { songId, id }));
  }
  return paths;
}
