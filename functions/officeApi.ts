import { LIMITS } from '@domain/limits';
import type { Backend } from './backend';
import { claimOfficeRoutes } from './claims/routes';
import { identifyOperator } from './http/callers';
import { createHttpApp } from './http/httpApp';
import { memberOfficeRoutes } from './members/routes';
import { paymentOfficeRoutes } from './payments/routes';
import { registrationOfficeRoutes } from './registration/routes';
import { songOfficeRoutes } from './songs/routes';
import { statementOfficeRoutes } from './statements/routes';
import { upkeepOfficeRoutes } from './upkeep/routes';

export const officeRoutes = [
  ...memberOfficeRoutes,
  ...songOfficeRoutes,
  ...statementOfficeRoutes,
  ...paymentOfficeRoutes,
  ...registrationOfficeRoutes,
  ...claimOfficeRoutes,
  ...upkeepOfficeRoutes,
];

export const createOfficeApi = (backend: Backend) =>
  createHttpApp({
    backend,
    identify: identifyOperator,
    routes: officeRoutes,
    requestBytes: LIMITS.officeRequestBytes,
  });
