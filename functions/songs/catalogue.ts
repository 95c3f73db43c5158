import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import { WORKS_PER_REQUEST, type importWorks, type listWorks } from '@domain/calls/office/catalogue';
import type { OfficeContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { findMember } from '../members/member';
import { changeRepertoires } from '../repertoire/change';
import { readRepertoire } from '../repertoire/snapshot';
import { digestOf } from '../storage/digest';

export async function importCatalogue(context: OfficeContext, input: Received<typeof importWorks>) {
  const member = await findMember(context, input.member);
  const works = new Map(input.works.map((work) => [digestOf(member.id, work.workCode), work]));
  return changeRepertoires(context, async (_transaction, openRows) => {
    const rows = await openRows(member.id, [...works.keys()]);
    const updated = [...works.keys()].filter(rows.get).length;
    for (const [songId, work] of input.dryRun ? [] : works) {
      rows.put(songId, {
        ...pick(work, ['title', 'workCode', 'isrcs', 'tags']),
        altTitle: work.altTitle ?? null,
        iswc: work.iswc ?? null,
        durationSec: work.durationSec ?? null,
        status: 'registered',
        parties: work.shares.map(({ name }) => ({ id: digestOf(member.id, name), name })),
      });
    }
    return { added: works.size - updated, updated, unchanged: 0 };
  });
}

export async function workIdentities(context: OfficeContext, { member, cursor }: Received<typeof listWorks>) {
  const rows = await readRepertoire(context, await findMember(context, member));
  const works = rows
    .filter(({ listed }) => listed)
    .map((row) => ({ id: row.songId, ...pick(row, ['title', 'altTitle', 'workCode', 'iswc', 'isrcs']) }));
  return pageFrom(works, ({ id }) => id, cursor, WORKS_PER_REQUEST);
}
