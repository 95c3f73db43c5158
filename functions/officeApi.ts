import type { Call } from '@domain/calls/call';
import { listWorks } from '@domain/calls/office/catalogue';
import { movePayment, schedulePayment } from '@domain/calls/office/payments';
import {
  listStatements,
  publishStatement,
  screenStatement,
  withdrawStatement,
} from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import type { Backend } from './backend';
import { claimOfficeRoutes } from './claims/routes';
import { batchRoute } from './http/batch';
import { identifyOperator } from './http/callers';
import { createHttpApp } from './http/httpApp';
import { memberOfficeRoutes } from './members/routes';
import { paymentOfficeRoutes } from './payments/routes';
import { registrationOfficeRoutes } from './registration/routes';
import { songOfficeRoutes } from './songs/routes';
import { statementOfficeRoutes } from './statements/routes';
import { upkeepOfficeRoutes } from './upkeep/routes';

/** What a distribution asks for each of its members. */
const BATCHED: Call[] = [
  listWorks,
  listStatements,
  screenStatement,
  publishStatement,
  withdrawStatement,
  schedulePayment,
  movePayment,
];

const singleRoutes = [
  ...memberOfficeRoutes,
  ...songOfficeRoutes,
  ...statementOfficeRoutes,
  ...paymentOfficeRoutes,
  ...registrationOfficeRoutes,
  ...claimOfficeRoutes,
  ...upkeepOfficeRoutes,
];

export const officeRoutes = [
  ...singleRoutes,
  batchRoute(singleRoutes.filter(({ call }) => BATCHED.includes(call))),
];

export const createOfficeApi = (backend: Backend) =>
  createHttpApp({
    backend,
    identify: identifyOperator,
    routes: officeRoutes,
    requestBytes: LIMITS.officeRequestBytes,
  });
