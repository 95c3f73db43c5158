import type { MemberContext, OfficeContext } from '../http/callers';
import type { Route } from '../http/route';

export const claimRoutes: Route<MemberContext>[] = [];

export const claimOfficeRoutes: Route<OfficeContext>[] = [];
