import type { Received } from '@domain/calls/call';
import type { importWorks } from '@domain/calls/office/catalogue';
import type { OfficeContext } from '../http/callers';
import { findMember } from '../members/member';
import { requireRoomForSongs } from '../repertoire/change';
import { refreshSnapshot } from '../repertoire/snapshot';
import { intoCommits } from '../storage/commits';
import { recordAudit } from '../upkeep/audit';
import { changeSongs } from './change';
import { matchWorks, requireOwnIdentifiers } from './identities';
import { workImporter } from './importedSong';
import { holdersOf, readSong, type SongRecord } from './song';

/** A song is written once, and less than that again for each member who has it. */
const bytesWritten = (song: SongRecord) =>
  Buffer.byteLength(JSON.stringify(song)) * (1 + holdersOf(song).length);

function countOf(changes: readonly { before: SongRecord | null }[]) {
  const updated = changes.filter(({ before }) => before).length;
  return { added: changes.length - updated, updated };
}

/** Checks every work before it writes any. If it is stopped between commits, a repeat writes the rest. */
export async function importCatalogue(context: OfficeContext, input: Received<typeof importWorks>) {
  const member = await findMember(context, input.member);
  const [works, importWork] = await Promise.all([
    matchWorks(context, member, input.works),
    workImporter(context, member, input.works),
  ]);
  const planned = [...works].map(async ([id, work]) => {
    const before = await readSong(context, id);
    return { id, work, before, after: importWork(id, work, before) };
  });
  const changes = (await Promise.all(planned)).filter(({ before, after }) => before !== after);
  const outcome = { ...countOf(changes), unchanged: works.size - changes.length };
  requireRoomForSongs(member.repertoire.listed + outcome.added);
  await requireOwnIdentifiers(
    context,
    changes.map(({ after }) => after),
  );
  if (input.dryRun) return outcome;

  for (const commit of intoCommits(changes, ({ after }) => bytesWritten(after))) {
    const details = {
      ...countOf(commit),
      firstWork: commit[0]!.work.workCode,
      lastWork: commit.at(-1)!.work.workCode,
    };
    await changeSongs(
      context,
      commit.map(({ id }) => id),
      (standing) => ({
        songs: commit.map(({ id, work }, index) => importWork(id, work, standing[index] ?? null)),
        alongside: [
          (writer) => recordAudit(context, writer, { action: 'catalogue import', member, details }),
        ],
      }),
      { moreFollows: true },
    );
  }
  await refreshSnapshot(context, member.id);
  return outcome;
}
