import { Option, type Command } from '@commander-js/extra-typings';
import {
  approveSong,
  getSongDossier,
  listSocietySongs,
  rejectSong,
  removeImportedSong,
} from '@domain/calls/office/songs';
import { SONG_STATUSES } from '@domain/songStatus';
import type { OfficeClient } from '../client';
import { addCommand, memberOption } from '../command';
import { counted, printResult, tableOf } from '../output';
import { dossierText, saveDossierFiles } from '../songDossier';

export function addSongCommands(program: Command, office: OfficeClient) {
  const group = program.command('song').description("Review and manage members' songs.");

  addCommand(group, 'list', {
    summary: 'List songs. Without options, those that wait for review.',
    example: 'song list --status under_review',
  })
    .addOption(memberOption())
    .addOption(new Option('--status <status>').choices(SONG_STATUSES))
    .action(async ({ member, status, ...options }) => {
      const songs = await office.list(listSocietySongs, { member, status });
      songs.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
      const table = tableOf(songs, {
        Id: (song) => song.id,
        Title: (song) => song.title,
        'Work code': (song) => song.workCode,
        Status: (song) => song.status,
        Owner: (song) => song.owner,
        Changed: (song) => song.updatedAt.slice(0, 10),
      });
      printResult(options, songs, table);
    });

  addCommand(group, 'show <id>', {
    summary: 'Show a song with its shares, signatures, certifications and timeline.',
    example: 'song show SONG_ID --save review',
  })
    .option('--save <folder>', 'also save its attachment, documents and certifications there')
    .action(async (id, { save, ...options }) => {
      const song = await office.send(getSongDossier, { id });
      if (!save) return printResult(options, song, dossierText(song));
      const files = await saveDossierFiles(office, song, save);
      printResult(
        options,
        { ...song, files },
        `${dossierText(song)}\n\nSaved ${counted(files.length, 'file')} in ${save}.`,
      );
    });

  addCommand(group, 'approve <id>', {
    summary: 'Register a song that is under review, and issue its certificate.',
    example: 'song approve SONG_ID --iswc T-034.524.680-1',
  })
    .option('--iswc <iswc>', 'the ISWC that the work was given')
    .option('--work-code <code>', "the society's own code, in place of the one that Songtally gave")
    .action(async (id, { iswc, workCode, ...options }) => {
      const song = await office.send(approveSong, { id, iswc, workCode });
      printResult(options, song, `Registered "${song.title}" as ${song.workCode}.`);
    });

  addCommand(group, 'reject <id>', {
    summary: 'Reject a song that is under review. Its owner can edit it and submit it again.',
    example: 'song reject SONG_ID --reason "The publisher\'s share needs a contract."',
  })
    .requiredOption('--reason <text>', 'what its signers are told')
    .action(async (id, { reason, ...options }) => {
      const song = await office.send(rejectSong, { id, reason });
      printResult(options, song, `Rejected "${song.title}".`);
    });

  addCommand(group, 'remove <id>', {
    summary: 'Remove an imported work that has no usages.',
    example: 'song remove SONG_ID',
  }).action(async (id, options) => {
    const song = await office.send(removeImportedSong, { id });
    printResult(options, song, `Removed "${song.title}".`);
  });
}
