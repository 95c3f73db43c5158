import type { MemberContext, OfficeContext } from '../http/callers';
import type { Route } from '../http/route';

export const paymentRoutes: Route<MemberContext>[] = [];

export const paymentOfficeRoutes: Route<OfficeContext>[] = [];
