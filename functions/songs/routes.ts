import { listFacets } from '@domain/calls/facets';
import { importWorks, listWorks } from '@domain/calls/office/catalogue';
import {
  addCertification,
  getSongDossier,
  listSocietySongs,
  removeImportedSong,
  revokeCertification,
} from '@domain/calls/office/songs';
import { getSong, listSongs, setSongTags, tagSongs } from '@domain/calls/songs';
import { certify, revoke } from '../certifications/certify';
import { documentOfficeRoutes } from '../documents/routes';
import { fileOfficeRoutes } from '../files/routes';
import type { MemberContext, OfficeContext } from '../http/callers';
import { remembered } from '../http/remembered';
import { route } from '../http/route';
import { facetList, songList } from '../repertoire/list';
import { changeTags, tagMany } from '../repertoire/tagging';
import { importCatalogue } from './catalogue';
import { songDetail } from './detail';
import { dossierOf, societySongs } from './dossier';
import { workIdentities } from './identities';
import { removeImported } from './remove';
import { existingSong, readSong } from './song';

export const songRoutes = [
  remembered(route(listSongs, songList)),
  remembered(route(listFacets, facetList)),
  route(getSong, songDetail),
  route(tagSongs, tagMany),
  route(setSongTags, async (context: MemberContext, { id, tags }) => {
    await changeTags(context, [id], () => tags);
    return songDetail(context, { id });
  }),
];

export const songOfficeRoutes = [
  route(importWorks, importCatalogue),
  route(listWorks, workIdentities),
  route(listSocietySongs, societySongs),
  route(getSongDossier, async (context: OfficeContext, { id }) =>
    dossierOf(context, existingSong(await readSong(context, id))),
  ),
  route(removeImportedSong, removeImported),
  route(addCertification, certify),
  route(revokeCertification, revoke),
  ...documentOfficeRoutes,
  ...fileOfficeRoutes,
];
