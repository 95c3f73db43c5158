import type { MemberContext, OfficeContext } from '../http/callers';
import type { Route } from '../http/route';

export const registrationRoutes: Route<MemberContext>[] = [];

export const registrationOfficeRoutes: Route<OfficeContext>[] = [];
