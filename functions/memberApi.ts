import { LIMITS } from '@domain/limits';
import type { Backend } from './backend';
import { claimRoutes } from './claims/routes';
import { dashboardRoutes } from './dashboard/routes';
import { documentRoutes } from './documents/routes';
import { fileRoutes } from './files/routes';
import { identifyMember } from './http/callers';
import { createHttpApp } from './http/httpApp';
import { accountRoutes, openRoutes } from './members/routes';
import { partyRoutes } from './parties/routes';
import { paymentRoutes } from './payments/routes';
import { registrationRoutes } from './registration/routes';
import { reportRoutes } from './reports/routes';
import { songRoutes } from './songs/routes';
import { usageRoutes } from './usages/routes';

export const memberRoutes = [
  ...accountRoutes,
  ...reportRoutes,
  ...usageRoutes,
  ...dashboardRoutes,
  ...paymentRoutes,
  ...songRoutes,
  ...registrationRoutes,
  ...partyRoutes,
  ...documentRoutes,
  ...fileRoutes,
  ...claimRoutes,
];

export const createMemberApi = (backend: Backend) =>
  createHttpApp({
    backend,
    identify: identifyMember,
    routes: memberRoutes,
    openRoutes,
    requestBytes: LIMITS.memberRequestBytes,
  });
