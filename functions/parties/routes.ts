import { listParties } from '@domain/calls/parties';
import type { MemberContext } from '../http/callers';
import { route } from '../http/route';
import { recentParties, searchParties } from './search';

export const partyRoutes = [
  route(listParties, async (context: MemberContext, { q }) => ({
    items: await (q.trim() ? searchParties(context, q) : recentParties(context)),
    nextCursor: null,
  })),
];
