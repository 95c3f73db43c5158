import type { HeardPlay } from '@domain/calls/claims';
import { isYetToAir, OPEN_CLAIMS_PER_MEMBER } from '@domain/claims';
import { notFound, Refusal } from '@domain/refusal';
import { foldText } from '@domain/text';
import type { MemberContext } from '../http/callers';
import { rowCollection, type RepertoireRow } from '../repertoire/row';
import { digestOf } from '../storage/digest';
import { recordOf, stored } from '../storage/documents';
import { transact } from '../storage/transactions';
import { claimCollection, describeClaim, type ClaimRecord } from './claim';

async function newClaim(context: MemberContext, play: HeardPlay): Promise<ClaimRecord> {
  const { member, now } = context;
  if (isYetToAir(play.playedAt, now())) throw new Refusal('invalid', 'playedAt: must not be in the future');
  const snapshot = await context.readDocument(rowCollection(context, member.id).doc(play.songId));
  const row = snapshot.exists ? recordOf<RepertoireRow>(snapshot) : null;
  if (!row?.listed) throw notFound('song');
  return {
    ...play,
    // Named after the play, so that a retry or a second tap comes to the same claim.
    id: digestOf(member.id, play.songId, foldText(play.channel), play.country, play.playedAt),
    memberId: member.id,
    songTitle: row.title,
    workCode: row.workCode,
    status: 'open',
    createdAt: now().toISOString(),
    answer: null,
    answeredAt: null,
  };
}

export async function claimPlay(context: MemberContext, play: HeardPlay) {
  const claim = await newClaim(context, play);
  const claims = claimCollection(context);
  const open = claims.where('memberId', '==', claim.memberId).where('status', '==', 'open').count();

  return transact(context, async (transaction) => {
    const earlier = await transaction.get(claims.doc(claim.id));
    if (earlier.exists) return describeClaim(recordOf(earlier));
    if ((await transaction.get(open)).data().count >= OPEN_CLAIMS_PER_MEMBER)
      throw new Refusal(
        'too_often',
        `At most ${OPEN_CLAIMS_PER_MEMBER} claims can wait for an answer at once.`,
      );
    transaction.create(earlier.ref, stored(claim));
    return describeClaim(claim);
  });
}
