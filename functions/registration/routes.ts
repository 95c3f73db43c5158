import { declineDocument, signDocument } from '@domain/calls/documents';
import { approveSong, rejectSong } from '@domain/calls/office/songs';
import {
  editSong,
  previewDeclaration,
  remindSigners,
  submitSong,
  withdrawSong,
} from '@domain/calls/registration';
import type { MemberContext } from '../http/callers';
import { route } from '../http/route';
import { songDetail } from '../songs/detail';
import type { SongRecord } from '../songs/song';
import { approve, reject } from './review';
import { decline, sign } from './signing';
import { declarationPreview, edit, remind, submit, withdraw } from './submission';

const answeringWithSong =
  <Input>(change: (context: MemberContext, input: Input) => Promise<SongRecord>) =>
  async (context: MemberContext, input: Input) =>
    songDetail(context, await change(context, input));

export const registrationRoutes = [
  route(previewDeclaration, declarationPreview),
  route(submitSong, answeringWithSong(submit)),
  route(editSong, answeringWithSong(edit)),
  route(withdrawSong, answeringWithSong(withdraw)),
  route(remindSigners, answeringWithSong(remind)),
  route(signDocument, sign),
  route(declineDocument, decline),
];

export const registrationOfficeRoutes = [route(approveSong, approve), route(rejectSong, reject)];
