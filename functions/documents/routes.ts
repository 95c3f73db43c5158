import type { MemberContext } from '../http/callers';
import type { Route } from '../http/route';

export const documentRoutes: Route<MemberContext>[] = [];
