import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Received } from '@domain/calls/call';
import type { approveSong, rejectSong } from '@domain/calls/office/songs';
import { REGISTRATION_CERTIFICATE } from '@domain/calls/songs';
import { Refusal } from '@domain/refusal';
import { today } from '../backend';
import { storeCertification, withCertification } from '../certifications/certify';
import { registrationCertificatePdf } from '../documents/pdf';
import type { OfficeContext } from '../http/callers';
import { readMember } from '../members/member';
import { auditOf } from '../songs/audit';
import { changeSong } from '../songs/change';
import { dossierOf } from '../songs/dossier';
import { readHolders, requireOwnIdentifiers } from '../songs/identities';
import { existingSong, holdersOf, readSong, songCollection, toSong, type SongRecord } from '../songs/song';
import { moveSong } from '../songs/timeline';
import { registeredLetter, rejectedLetter } from './letters';
import { mailTo } from './notify';

/** Several members' catalogues may list one work, but it is registered through the app only once. */
async function requireUnusedIswc(context: OfficeContext, transaction: Transaction, iswc: string) {
  const { docs } = await transaction.get(songCollection(context).where('iswc', '==', iswc));
  const twin = docs.map(toSong).find((song) => song?.submission);
  if (twin) throw new Refusal('conflict', `${iswc} is already the ISWC of "${twin.title}" (${twin.id}).`);
}

async function issueCertificate(context: OfficeContext, song: SongRecord) {
  const { locale } = await readMember(context, song.ownerId);
  const pdf = await registrationCertificatePdf(song, locale, context.now());
  return storeCertification(context, song, { type: REGISTRATION_CERTIFICATE, issuedAt: today(context), pdf });
}

export async function approve(context: OfficeContext, input: Received<typeof approveSong>) {
  const reviewed = existingSong(await readSong(context, input.id));
  const { iswc = null, workCode = reviewed.workCode } = input;
  const registered = (song: SongRecord) => ({ ...moveSong(context, song, 'registered'), iswc, workCode });
  // Made before the song and its members are locked.
  const certificate = await issueCertificate(context, registered(reviewed));

  const approved = await changeSong(context, input.id, async (standing, transaction) => {
    const song = registered(existingSong(standing));
    if (song.enteredAt !== reviewed.enteredAt)
      throw new Refusal('conflict', `"${song.title}" has just been submitted again. Review it afresh.`);
    if (iswc) await requireUnusedIswc(context, transaction, iswc);
    await requireOwnIdentifiers(context, [song], await readHolders(context, [song], transaction));

    const facts = { title: song.title, codes: compact([workCode, iswc]).join(', ') };
    return {
      song: withCertification(song, certificate),
      alongside: [
        await mailTo(context, holdersOf(song), registeredLetter, facts),
        await auditOf(context, 'song approve', song, { iswc, workCode }),
      ],
    };
  });
  return dossierOf(context, approved);
}

export async function reject(context: OfficeContext, { id, reason }: Received<typeof rejectSong>) {
  const rejected = await changeSong(context, id, async (standing) => {
    const song = moveSong(context, existingSong(standing), 'rejected', { reason });
    return {
      song,
      alongside: [
        await mailTo(context, holdersOf(song), rejectedLetter, { title: song.title, reason }),
        await auditOf(context, 'song reject', song, { reason }),
      ],
    };
  });
  return dossierOf(context, rejected);
}
