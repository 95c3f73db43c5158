import { readFile, stat } from 'node:fs/promises';
import type { Command } from '@commander-js/extra-typings';
import {
  addCertification,
  CERTIFICATION_BYTES,
  CERTIFICATION_MEGABYTES,
  revokeCertification,
} from '@domain/calls/office/songs';
import type { OfficeClient } from '../client';
import { addCommand } from '../command';
import { printResult } from '../output';

export function addCertificationCommands(program: Command, office: OfficeClient) {
  const group = program.command('certification').description("Manage songs' certifications.");

  addCommand(group, 'add <song-id>', {
    summary: 'Add a certification to a registered song.',
    example: 'certification add SONG_ID --type "Gold, Spain" --issued 2026-03-31 --file gold.pdf',
  })
    .requiredOption('--type <text>', 'what it certifies')
    .requiredOption('--issued <date>', 'the day that it was issued')
    .requiredOption('--file <pdf>', `the certificate, of up to ${CERTIFICATION_MEGABYTES} MB`)
    .action(async (songId, { type, issued, file, ...options }) => {
      if ((await stat(file)).size > CERTIFICATION_BYTES)
        throw new Error(`${file} has more than ${CERTIFICATION_MEGABYTES} MB.`);
      const pdfBase64 = await readFile(file, 'base64');
      const added = await office.send(addCertification, { songId, type, issuedAt: issued, pdfBase64 });
      printResult(options, added, `Added "${added.type}" as certification ${added.id}.`);
    });

  addCommand(group, 'revoke <song-id> <certification-id>', {
    summary: 'Take a certification away. `song show` lists their ids.',
    example: 'certification revoke SONG_ID CERTIFICATION_ID',
  }).action(async (songId, id, options) => {
    const revoked = await office.send(revokeCertification, { songId, id });
    printResult(options, revoked, `Revoked "${revoked.type}".`);
  });
}
