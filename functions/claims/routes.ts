import { fileClaim, listClaims, listMatchingPlays } from '@domain/calls/claims';
import { answerClaim, listSocietyClaims } from '@domain/calls/office/claims';
import type { MemberContext } from '../http/callers';
import { route } from '../http/route';
import { giveAnswer, societyClaims } from './answering';
import { claimPage, describeClaim } from './claim';
import { claimPlay } from './filing';
import { matchingPlays } from './matches';

export const claimRoutes = [
  route(listMatchingPlays, matchingPlays),
  route(fileClaim, claimPlay),
  route(listClaims, async (context: MemberContext, { cursor }) => {
    const page = await claimPage(context, { memberId: context.member.id, cursor });
    return { ...page, items: page.items.map(describeClaim) };
  }),
];

export const claimOfficeRoutes = [route(listSocietyClaims, societyClaims), route(answerClaim, giveAnswer)];
