import { sumBy } from 'es-toolkit';
import { importWorks, listWorks, WORKS_PER_REQUEST, type ImportedWork } from '@domain/calls/office/catalogue';
import { LIMITS } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { intoRequests, jsonBytes } from '../batches';
import type { OfficeClient } from '../client';
import { counted } from '../output';
import { workThrough } from '../progress';
import type { ReadingOptions } from '../reading/options';
import { songMatcher } from '../statements/songs';
import { readCatalogue } from './works';

/** What the server cannot see in any one request: two works that update one song, and too many in all. */
async function requireFitTogether(office: OfficeClient, member: string, works: readonly ImportedWork[]) {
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
  if (standing.length + works.length - updaters.size > LIMITS.songsPerMember) {
    throw new Refusal('too_large', `${member} would have over ${counted(LIMITS.songsPerMember, 'song')}.`);
  }
}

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

  if (requests.length > 1) {
    await requireFitTogether(office, member, all);
    if (!dryRun) await sendAll('Checking', true);
  }
  const answers = await sendAll(dryRun ? 'Checking' : 'Importing', dryRun);
  return {
    works: all.length,
    added: sumBy(answers, ({ added }) => added),
    updated: sumBy(answers, ({ updated }) => updated),
    unchanged: sumBy(answers, ({ unchanged }) => unchanged),
  };
}
