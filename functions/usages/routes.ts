import { exportUsages, listUsages } from '@domain/calls/usages';
import { remembered } from '../http/remembered';
import { route } from '../http/route';
import { usageExport } from './export';
import { usageList } from './list';

export const usageRoutes = [remembered(route(listUsages, usageList)), route(exportUsages, usageExport)];
