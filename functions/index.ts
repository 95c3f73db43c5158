import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineJsonSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { createBackend } from './backend';
import { deliverDueMail, deliverMail } from './mail/deliver';
import { createSmtpCourier } from './mail/smtp';
import { createMemberApi } from './memberApi';
import { createOfficeApi } from './officeApi';

const app = initializeApp();
const backend = createBackend({ db: getFirestore(app), auth: getAuth(app), now: () => new Date() });

export const api = onRequest(
  { memory: '2GiB', concurrency: 20, timeoutSeconds: 60, cors: true },
  createMemberApi(backend),
);

export const office = onRequest(
  { memory: '4GiB', cpu: 2, concurrency: 2, timeoutSeconds: 540 },
  createOfficeApi(backend),
);

const mailSettings = defineJsonSecret('MAIL_SETTINGS');
const courier = once(() => createSmtpCourier(mailSettings.value()));

export const sendMail = onDocumentCreated(
  {
    document: 'mail/{id}',
    secrets: [mailSettings],
    retry: true,
    memory: '512MiB',
    concurrency: 10,
    maxInstances: 2,
    timeoutSeconds: 120,
  },
  ({ data }) => data && deliverMail(backend, courier(), data),
);

export const retryMail = onSchedule(
  {
    schedule: 'every 5 minutes',
    secrets: [mailSettings],
    memory: '512MiB',
    concurrency: 1,
    timeoutSeconds: 240,
  },
  () => deliverDueMail(backend, courier()),
);
