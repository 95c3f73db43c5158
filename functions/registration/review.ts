import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Received } from '@domain/calls/call';
import type { approveSong, rejectSong } from '@domain/calls/office/songs';
import { REGISTRATION_CERTIFICATE } from '@domain/calls/songs';
import { Refusal } from '@domain/refusal';
import { today } from '../backend';
import { withCertification } from '../certifications/certify';
import { registrationCertificatePdf } from '../documents/pdf';
import type { OfficeContext } from '../http/callers';
import { memberDocument, readMember } from '../members/member';
import { auditOf } from '../songs/audit';
import { changeSong } from '../songs/change';
import { dossierOf } from '../songs/dossier';
import { requireOwnIdentifiers } from '../songs/identities';
import { existingSong, holdersOf, songCollection, toSong } from '../songs/song';
import { moveSong } from '../songs/timeline';
import { registeredLetter, rejectedLetter } from './letters';
import { mailTo } from './notify';

/** Several members' catalogues may list one work, but it is registered through the app only once. */
async function requireUnusedIswc(context: OfficeContext, transaction: Transaction, iswc: string) {
  const { docs } = await transaction.get(songCollection(context).where('iswc', '==', iswc));
  const twin = docs.map(toSong).find((song) => song?.submission);
  if (twin) throw new Refusal('conflict', `${iswc} is already the ISWC of "${twin.title}" (${twin.id}).`);
}

export async function approve(context: OfficeContext, input: Received<typeof approveSong>) {
  const approved = await changeSong(context, input.id, async (standing, transaction) => {
    const moved = moveSong(context, existingSong(standing), 'registered');
    const { iswc = null, workCode = moved.workCode } = input;
    const song = { ...moved, iswc, workCode };
    if (iswc) await requireUnusedIswc(context, transaction, iswc);
    // Holds their repertoires still, so that two approvals at once cannot give out one code.
    await transaction.getAll(...holdersOf(song).map((memberId) => memberDocument(context, memberId)));
    await requireOwnIdentifiers(context, [song]);

    const { locale } = await readMember(context, song.ownerId);
    const pdf = await registrationCertificatePdf(song, locale, context.now());
    const facts = { title: song.title, codes: compact([workCode, iswc]).join(', ') };
    return {
      song: await withCertification(context, song, {
        type: REGISTRATION_CERTIFICATE,
        issuedAt: today(context),
        pdf,
      }),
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
