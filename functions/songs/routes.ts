import { importWorks, listWorks } from '@domain/calls/office/catalogue';
import { route } from '../http/route';
import { importCatalogue, workIdentities } from './catalogue';

export const songOfficeRoutes = [route(importWorks, importCatalogue), route(listWorks, workIdentities)];

export const songRoutes = [];
