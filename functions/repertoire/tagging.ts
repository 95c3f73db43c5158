import { differenceBy, uniq } from 'es-toolkit';
import { yearOf } from '@domain/calendar';
import type { Received } from '@domain/calls/call';
import type { tagSongs } from '@domain/calls/songs';
import { notFound, Refusal } from '@domain/refusal';
import { describeTagProblem, reviewTags, tagKey, tidyTag, withTags, type Tag } from '@domain/tags';
import { today, type Services } from '../backend';
import type { MemberContext } from '../http/callers';
import { changeRepertoires } from './change';

/** A song's whole set of tags as it is stored, or a refusal that names the song and the rule. */
export function checkedTags(services: Services, title: string, typed: readonly Tag[]): Tag[] {
  const { tags, problems } = reviewTags(typed, yearOf(today(services)));
  if (problems.length > 0)
    throw new Refusal('invalid', `"${title}": ${problems.map(describeTagProblem).join('. ')}.`);
  return tags;
}

/** Changes the member's tags on all of these songs, or on none. */
export const changeTags = (context: MemberContext, songIds: string[], change: (own: Tag[]) => Tag[]) =>
  changeRepertoires(context, async (_transaction, openRows) => {
    const rows = await openRows(context.member.id, songIds);
    for (const songId of songIds) {
      const row = rows.get(songId);
      if (!row?.listed) throw notFound('song');
      rows.put(songId, { ...row, tags: checkedTags(context, row.title, change(row.tags)) });
    }
  });

export async function tagMany(context: MemberContext, input: Received<typeof tagSongs>) {
  const songIds = uniq(input.songIds);
  const removed = input.remove.map(tidyTag);
  await changeTags(context, songIds, (own) => withTags(differenceBy(own, removed, tagKey), input.add));
  return { songs: songIds.length };
}
