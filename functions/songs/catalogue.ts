import { sumBy } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { ImportedWork, importWorks } from '@domain/calls/office/catalogue';
import { jsonBytes } from '@domain/jsonBytes';
import { requireRoom } from '@domain/repertoireRoom';
import type { OfficeContext } from '../http/callers';
import { findMember, type Member } from '../members/member';
import { bytesOfRow, sizeOfRepertoire } from '../repertoire/size';
import { refreshSnapshot } from '../repertoire/snapshot';
import { intoCommits } from '../storage/commits';
import { recordAudit } from '../upkeep/audit';
import { changeSongs } from './change';
import { matchWorks, readHolders, requireOwnIdentifiers } from './identities';
import { workImporter } from './importedSong';
import { factsOf, holdersOf, readSong, type SongRecord } from './song';

/** A song is written once, and less than that again for each member who has it. */
const bytesWritten = (song: SongRecord) => jsonBytes(song) * (1 + holdersOf(song).length);

const bytesInRepertoire = (song: SongRecord | null) =>
  bytesOfRow(song && { ...factsOf(song), tags: song.firstTags, listed: true });

function countOf(changes: readonly { before: SongRecord | null }[]) {
  const updated = changes.filter(({ before }) => before).length;
  return { added: changes.length - updated, updated };
}

/** Checks every work, and gives those that would change a song. */
async function planImport(context: OfficeContext, member: Member, works: ImportedWork[]) {
  const [matches, importWork] = await Promise.all([
    matchWorks(context, member, works),
    workImporter(context, member, works),
  ]);
  const planned = matches.map(async ({ id, work, isNew }) => {
    const apply = (standing: SongRecord | null) => importWork(id, work, standing);
    const before = isNew ? null : await readSong(context, id);
    return { before, after: apply(before), apply };
  });
  const changes = (await Promise.all(planned)).filter(({ before, after }) => before !== after);
  const songs = changes.map(({ after }) => after);
  const held = await sizeOfRepertoire(context, member);
  const addedBytes = sumBy(
    changes,
    ({ before, after }) => bytesInRepertoire(after) - bytesInRepertoire(before),
  );
  requireRoom(member.email, held, { songs: countOf(changes).added, bytes: addedBytes });
  if (songs.length > 0) await requireOwnIdentifiers(context, songs, await readHolders(context, songs));
  return { changes, held, addedBytes };
}

async function writeImport(
  context: OfficeContext,
  member: Member,
  changes: Awaited<ReturnType<typeof planImport>>['changes'],
) {
  // The plan's checks hold for as long as the repertoire has only the revisions that this import gave it.
  let { revision } = member.repertoire;
  const isInDoubt = ({ id, repertoire }: Member) => id !== member.id || repertoire.revision !== revision;

  for (const commit of intoCommits(changes, ({ after }) => bytesWritten(after))) {
    const details = {
      ...countOf(commit),
      firstWork: commit[0]!.after.workCode,
      lastWork: commit.at(-1)!.after.workCode,
    };
    let hasWritten = false;
    await changeSongs(
      context,
      commit.map(({ after }) => after.id),
      async (standing, transaction) => {
        const songs = commit.map(({ apply }, index) => apply(standing[index] ?? null));
        const holders = await readHolders(context, songs, transaction);
        await requireOwnIdentifiers(context, songs, holders.filter(isInDoubt));
        hasWritten = songs.some((song, index) => song !== standing[index]);
        return {
          songs,
          alongside: [
            (writer) => recordAudit(context, writer, { action: 'catalogue import', member, details }),
          ],
        };
      },
      { moreFollows: true },
    );
    if (hasWritten) revision++;
  }
}

/** Checks every work before it writes any. If it is stopped between commits, a repeat writes the rest. */
export async function importCatalogue(context: OfficeContext, input: Received<typeof importWorks>) {
  const member = await findMember(context, input.member);
  const { changes, ...sizes } = await planImport(context, member, input.works);
  if (!input.dryRun) {
    await writeImport(context, member, changes);
    await refreshSnapshot(context, member.id);
  }
  return { ...countOf(changes), unchanged: input.works.length - changes.length, ...sizes };
}
