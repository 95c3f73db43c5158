import deAccess from './locales/de/access.json';
import deClaims from './locales/de/claims.json';
import deCommon from './locales/de/common.json';
import dePayments from './locales/de/payments.json';
import deRegistration from './locales/de/registration.json';
import deRepertoire from './locales/de/repertoire.json';
import deReports from './locales/de/reports.json';
import enAccess from './locales/en/access.json';
import enClaims from './locales/en/claims.json';
import enCommon from './locales/en/common.json';
import enPayments from './locales/en/payments.json';
import enRegistration from './locales/en/registration.json';
import enRepertoire from './locales/en/repertoire.json';
import enReports from './locales/en/reports.json';
import esAccess from './locales/es/access.json';
import esClaims from './locales/es/claims.json';
import esCommon from './locales/es/common.json';
import esPayments from './locales/es/payments.json';
import esRegistration from './locales/es/registration.json';
import esRepertoire from './locales/es/repertoire.json';
import esReports from './locales/es/reports.json';
import frAccess from './locales/fr/access.json';
import frClaims from './locales/fr/claims.json';
import frCommon from './locales/fr/common.json';
import frPayments from './locales/fr/payments.json';
import frRegistration from './locales/fr/registration.json';
import frRepertoire from './locales/fr/repertoire.json';
import frReports from './locales/fr/reports.json';
import itAccess from './locales/it/access.json';
import itClaims from './locales/it/claims.json';
import itCommon from './locales/it/common.json';
import itPayments from './locales/it/payments.json';
import itRegistration from './locales/it/registration.json';
import itRepertoire from './locales/it/repertoire.json';
import itReports from './locales/it/reports.json';

export const TRANSLATIONS = {
  en: {
    ...enAccess,
    ...enClaims,
    ...enCommon,
    ...enPayments,
    ...enRegistration,
    ...enRepertoire,
    ...enReports,
  },
  it: {
    ...itAccess,
    ...itClaims,
    ...itCommon,
    ...itPayments,
    ...itRegistration,
    ...itRepertoire,
    ...itReports,
  },
  es: {
    ...esAccess,
    ...esClaims,
    ...esCommon,
    ...esPayments,
    ...esRegistration,
    ...esRepertoire,
    ...esReports,
  },
  fr: {
    ...frAccess,
    ...frClaims,
    ...frCommon,
    ...frPayments,
    ...frRegistration,
    ...frRepertoire,
    ...frReports,
  },
  de: {
    ...deAccess,
    ...deClaims,
    ...deCommon,
    ...dePayments,
    ...deRegistration,
    ...deRepertoire,
    ...deReports,
  },
};
