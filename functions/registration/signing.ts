import type { Received } from '@domain/calls/call';
import type { declineDocument, signDocument } from '@domain/calls/documents';
import { Refusal } from '@domain/refusal';
import { describeDocument, ownDocument } from '../documents/list';
import type { MemberContext } from '../http/callers';
import { changeSong, type Decided } from '../songs/change';
import { signersBesides, unsignedOf, type Signing, type SongRecord, type Submission } from '../songs/song';
import { moveSong, withEvent } from '../songs/timeline';
import { declinedLetter } from './letters';
import { mailTo } from './notify';

const alreadySigned = () => new Refusal('conflict', 'This document is already signed.');

/** The song holds all of its signings, so signatures that arrive together are taken one after the other. */
async function answerDocument(
  context: MemberContext,
  id: string,
  decide: (song: SongRecord, submission: Submission, signing: Signing) => Decided<{ song: SongRecord }>,
) {
  const { songId } = await ownDocument(context, id);
  await changeSong(context, songId, (song) => {
    const signing = song?.submission?.signings.find(({ documentId }) => documentId === id);
    if (!song?.submission || !signing) throw new Refusal('conflict', 'This document is void.');
    return decide(song, song.submission, signing);
  });
  return describeDocument(await ownDocument(context, id));
}

export const sign = (context: MemberContext, { id, typedName }: Received<typeof signDocument>) =>
  answerDocument(context, id, (song, submission, signing) => {
    // A retry after a lost answer.
    if (signing.typedName === typedName) return { song };
    if (signing.signedAt) throw alreadySigned();

    const signature = { ...signing, typedName, signedAt: context.now().toISOString() };
    const signings = submission.signings.map((other) => (other === signing ? signature : other));
    const signed = withEvent(
      context,
      { ...song, submission: { ...submission, signings } },
      'signed',
      signing,
    );
    return { song: unsignedOf(signed).length > 0 ? signed : moveSong(context, signed, 'completed') };
  });

export const decline = (context: MemberContext, { id, reason }: Received<typeof declineDocument>) =>
  answerDocument(context, id, async (song, _submission, { name, signedAt }) => {
    if (signedAt) throw alreadySigned();
    const facts = { title: song.title, name, reason };
    return {
      song: moveSong(context, song, 'declined', facts),
      alongside: [await mailTo(context, signersBesides(song, context.member), declinedLetter, facts)],
    };
  });
