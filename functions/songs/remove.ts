import { songSchema } from '@domain/calls/songs';
import { Refusal } from '@domain/refusal';
import type { OfficeContext } from '../http/callers';
import { readMember } from '../members/member';
import { auditOf } from './audit';
import { changeSong } from './change';
import { songDetail } from './detail';
import { existingSong, readSong } from './song';

export async function removeImported(context: OfficeContext, { id }: { id: string }) {
  const song = existingSong(await readSong(context, id));
  if (song.enteredAt)
    throw new Refusal(
      'conflict',
      `"${song.title}" was entered by its owner. Only an imported work can be removed.`,
    );

  await changeSong(context, id, async () => {
    const { earnings } = await songDetail(
      { ...context, member: await readMember(context, song.ownerId) },
      song,
    );
    if (earnings.length > 0)
      throw new Refusal('conflict', `"${song.title}" has usages, and so cannot be removed.`);
    return {
      song: null,
      alongside: [await auditOf(context, 'song remove', song, { workCode: song.workCode })],
    };
  });
  return songSchema.parse(song);
}
