import type { FileAnswer, Received } from '@domain/calls/call';
import type { SongEntry, submitSong } from '@domain/calls/registration';
import { CONSENT, DOCUMENT_TITLES } from '@domain/consent';
import { Refusal } from '@domain/refusal';
import { isEditable } from '@domain/songStatus';
import { issueDocuments } from '../documents/issue';
import { documentPdf } from '../documents/pdf';
import { pdfName } from '../files/file';
import type { MemberContext } from '../http/callers';
import { changeSong } from '../songs/change';
import { blankSong, readSong, signersBesides, visibleSong, type SongRecord } from '../songs/song';
import { moveSong, othersYetToSign, wasJustReminded, withEvent } from '../songs/timeline';
import { digestOf } from '../storage/digest';
import { keepPacks } from '../storage/packs';
import { enteredFields, withEntered } from './entry';
import { signatureWantedLetter, withdrawnLetter } from './letters';
import { mailTo } from './notify';

// What a song's owner can do with it.

function ownSong(song: SongRecord | null, { member }: MemberContext): SongRecord {
  const visible = visibleSong(song, member);
  if (visible.ownerId !== member.id) throw new Refusal('forbidden', 'Only its owner can change a song.');
  return visible;
}

const ownOrNewSong = (song: SongRecord | null, context: MemberContext, id: string) =>
  song ? ownSong(song, context) : blankSong(context, id, context.member);

const askForSignatures = (context: MemberContext, song: SongRecord, isReminder: boolean) =>
  mailTo(context, othersYetToSign(song), signatureWantedLetter, {
    title: song.title,
    name: context.member.partyName,
    isReminder,
  });

export async function declarationPreview(context: MemberContext, entry: SongEntry): Promise<FileAnswer> {
  const { id, locale = context.member.locale } = entry;
  const draft = ownOrNewSong(await readSong(context, id), context, id);
  const song = { ...draft, ...(await enteredFields(context, entry)) };
  return {
    fileName: pdfName(DOCUMENT_TITLES.declaration[locale], song.title),
    contentType: 'application/pdf',
    bytes: await documentPdf(song, { kind: 'declaration', locale, consent: CONSENT.declaration[locale] }),
  };
}

export async function submit(
  context: MemberContext,
  { locale = context.member.locale, ...input }: Received<typeof submitSong>,
) {
  const name = context.member.partyName;
  const digest = digestOf(JSON.stringify(input));
  const isRepeat = (song: SongRecord) => !isEditable(song.status) && song.submission?.digest === digest;
  function submitted(song: SongRecord) {
    const draft = song.status === 'rejected' ? moveSong(context, song, 'edited', { name }) : song;
    return moveSong(context, draft, 'submitted', { name });
  }

  // The documents are made before the song is locked, and only once however often the transaction runs.
  const found = ownOrNewSong(await readSong(context, input.id), context, input.id);
  if (isRepeat(found)) return found;
  const fields = await enteredFields(context, input);
  const issued = await issueDocuments(
    context,
    { ...context.member, locale },
    { ...submitted(found), ...fields },
  );

  return changeSong(context, input.id, async (standing) => {
    const before = ownOrNewSong(standing, context, input.id);
    if (isRepeat(before)) return { song: before };

    const entered = await withEntered(context, submitted(before), fields);
    const issuedAt = entered.updatedAt;
    const signings = issued.signings.map((signing) =>
      signing.kind === 'declaration'
        ? { ...signing, typedName: input.typedName, signedAt: issuedAt }
        : signing,
    );
    const song = {
      ...entered,
      submission: { digest, submittedBy: name, issuedAt, remindedAt: null, signings },
    };
    return {
      song,
      alongside: [
        (writer) => keepPacks(context, writer, [issued.packId]),
        await askForSignatures(context, song, false),
      ],
    };
  });
}

export const edit = (context: MemberContext, entry: SongEntry) =>
  changeSong(context, entry.id, async (standing) => {
    const draft = moveSong(context, ownSong(standing, context), 'edited', { name: context.member.partyName });
    return { song: await withEntered(context, draft, await enteredFields(context, entry)) };
  });

export const withdraw = (context: MemberContext, { id }: { id: string }) =>
  changeSong(context, id, async (standing) => {
    const before = ownSong(standing, context);
    const facts = { title: before.title, name: context.member.partyName };
    return {
      song: moveSong(context, before, 'withdrawn', facts),
      alongside: [await mailTo(context, signersBesides(before, context.member), withdrawnLetter, facts)],
    };
  });

export const remind = (context: MemberContext, { id }: { id: string }) =>
  changeSong(context, id, async (standing) => {
    const song = ownSong(standing, context);
    if (!song.submission || othersYetToSign(song).length === 0)
      throw new Refusal('conflict', 'No one else has yet to sign.');
    if (wasJustReminded(context, song)) throw new Refusal('too_often', 'Signers can be reminded once a day.');
    const submission = { ...song.submission, remindedAt: context.now().toISOString() };
    return {
      song: withEvent(context, { ...song, submission }, 'reminded', { name: context.member.partyName }),
      alongside: [await askForSignatures(context, song, true)],
    };
  });
