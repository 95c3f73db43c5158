import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { answerClaim, listSocietyClaims } from '@domain/calls/office/claims';
import { notFound, Refusal } from '@domain/refusal';
import type { OfficeContext } from '../http/callers';
import { queueMail } from '../mail/queue';
import { findMember, readMember } from '../members/member';
import { recordOf, stored } from '../storage/documents';
import { transact } from '../storage/transactions';
import { recordAudit } from '../upkeep/audit';
import { claimCollection, claimPage, type ClaimRecord } from './claim';
import { claimAnsweredLetter } from './letters';

export async function societyClaims(
  context: OfficeContext,
  { member, ...filter }: Received<typeof listSocietyClaims>,
) {
  const memberId = member && (await findMember(context, member)).id;
  const { items, nextCursor } = await claimPage(context, { ...filter, memberId });
  const named = items.map(async (claim) => ({
    ...claim,
    member: (await readMember(context, claim.memberId)).email,
  }));
  return { items: await Promise.all(named), nextCursor };
}

export const giveAnswer = (
  context: OfficeContext,
  { id, status, answer, replace }: Received<typeof answerClaim>,
) =>
  transact(context, async (transaction) => {
    const snapshot = await transaction.get(claimCollection(context).doc(id));
    if (!snapshot.exists) throw notFound('claim');
    const claim = recordOf<ClaimRecord>(snapshot);
    const member = await readMember(context, claim.memberId);
    if (claim.status === status && claim.answer === answer) return { ...claim, member: member.email };
    if (claim.status !== 'open' && !replace)
      throw new Refusal(
        'conflict',
        `Claim ${id} is already ${claim.status}. Another answer needs --replace.`,
      );

    const answered = { ...claim, status, answer, answeredAt: context.now().toISOString() };
    transaction.set(snapshot.ref, stored(answered));
    const details = pick(answered, ['id', 'songId', 'status', 'answer']);
    recordAudit(context, transaction, { action: 'claim answer', member, details });
    queueMail(context, transaction, { to: member, letter: claimAnsweredLetter, facts: answered });
    return { ...answered, member: member.email };
  });
