import { getAttachmentFile, getCertificationFile, uploadPart } from '@domain/calls/files';
import type { Backend } from '../backend';
import type { MemberContext } from '../http/callers';
import { route } from '../http/route';
import { existingSong, readSong, visibleSong, type SongRecord } from '../songs/song';
import { serveFile } from './file';
import { storeUploadPart } from './upload';

/** A song's files go to whoever `admit` lets see the song. */
const songFileRoutes = <Context extends Backend>(
  admit: (song: SongRecord | null, context: Context) => SongRecord,
) => [
  route(getAttachmentFile, async (context: Context, { id }) =>
    serveFile(context, admit(await readSong(context, id), context).attachment),
  ),
  route(getCertificationFile, async (context: Context, { songId, id }) => {
    const { certifications } = admit(await readSong(context, songId), context);
    return serveFile(context, certifications.find((certification) => certification.id === id)?.file);
  }),
];

export const fileRoutes = [
  route(uploadPart, storeUploadPart),
  ...songFileRoutes((song, { member }: MemberContext) => visibleSong(song, member)),
];

export const fileOfficeRoutes = songFileRoutes<Backend>(existingSong);
