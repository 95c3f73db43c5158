import { sumBy } from 'es-toolkit';
import type { Answer } from '@domain/calls/call';
import { importWorks, listWorks, WORKS_PER_REQUEST, type ImportedWork } from '@domain/calls/office/catalogue';
import { jsonBytes } from '@domain/jsonBytes';
import { Refusal } from '@domain/refusal';
import { requireRoom } from '@domain/repertoireRoom';
import { intoRequests } from '../batches';
import type { OfficeClient } from '../client';
import { workThrough } from '../progress';
import type { ReadingOptions } from '../reading/options';
import { songMatcher } from '../statements/songs';
import { readCatalogue } from './works';

// The server checks each request on its own, so what only shows across requests is checked here.

async function requireDistinctSongs(office: OfficeClient, member: string, works: readonly ImportedWork[]) {
  const standing = await office.list(listWorks, { member });
  const match = songMatcher(standing);
  const updaters = new Map<string, string>();
  for (const { workCode, iswc } of works) {
    const songId = match({ workCode, iswc, isrc: null, title: null });
    if (typeof songId !== 'string') continue;
    const twin = updaters.get(songId);
    if (twin)
      throw new Refusal('invalid', `Works ${twin} and ${workCode} are the same song, by code or ISWC.`);
    updaters.set(songId, workCode);
  }
}

const requireRoomForAll = (member: string, rehearsals: readonly Answer<typeof importWorks>[]) =>
  rehearsals[0] &&
  requireRoom(member, rehearsals[0].held, {
    songs: sumBy(rehearsals, ({ added }) => added),
    bytes: sumBy(rehearsals, ({ addedBytes }) => addedBytes),
  });

export async function importCatalogueFile(
  office: OfficeClient,
  path: string,
  { member, dryRun = false, ...options }: ReadingOptions & { member: string; dryRun?: boolean },
) {
  const all = await readCatalogue(path, options);
  const requests = intoRequests(all, WORKS_PER_REQUEST, jsonBytes);
  // One at a time, as each changes the same repertoire.
  const sendAll = (label: string, isRehearsal: boolean) =>
    workThrough(
      label,
      requests,
      (works) => office.sendPatiently(importWorks, { member, works, dryRun: isRehearsal }),
      1,
    );

  const isRehearsed = dryRun || requests.length > 1;
  if (requests.length > 1) await requireDistinctSongs(office, member, all);
  const rehearsals = isRehearsed ? await sendAll('Checking', true) : [];
  requireRoomForAll(member, rehearsals);
  const answers = dryRun ? rehearsals : await sendAll('Importing', false);
  return {
    works: all.length,
    added: sumBy(answers, ({ added }) => added),
    updated: sumBy(answers, ({ updated }) => updated),
    unchanged: sumBy(answers, ({ unchanged }) => unchanged),
  };
}
