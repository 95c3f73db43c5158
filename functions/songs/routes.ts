import { listFacets } from '@domain/calls/facets';
import { importWorks, listWorks } from '@domain/calls/office/catalogue';
import { getSong, listSongs, setSongTags, tagSongs } from '@domain/calls/songs';
import type { MemberContext } from '../http/callers';
import { remembered } from '../http/remembered';
import { route } from '../http/route';
import { partiesInUse, tagsInUse } from '../repertoire/filter';
import { songList } from '../repertoire/search';
import { readRepertoire } from '../repertoire/snapshot';
import { changeTags, tagMany } from '../repertoire/tagging';
import { importCatalogue } from './catalogue';
import { songDetail } from './detail';
import { workIdentities } from './identities';

async function facets(context: MemberContext) {
  const rows = await readRepertoire(context, context.member);
  return { tags: tagsInUse(rows), parties: partiesInUse(rows) };
}

export const songRoutes = [
  route(listSongs, songList),
  remembered(route(listFacets, facets)),
  route(getSong, songDetail),
  route(tagSongs, tagMany),
  route(setSongTags, async (context: MemberContext, { id, tags }) => {
    await changeTags(context, [id], () => tags);
    return songDetail(context, { id });
  }),
];

export const songOfficeRoutes = [route(importWorks, importCatalogue), route(listWorks, workIdentities)];
