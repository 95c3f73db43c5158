import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createBackend } from './backend';
import { createMemberApi } from './memberApi';
import { createOfficeApi } from './officeApi';

const app = initializeApp();
const backend = createBackend({ db: getFirestore(app), auth: getAuth(app), now: () => new Date() });

export const api = onRequest(
  { memory: '1GiB', concurrency: 20, timeoutSeconds: 60, cors: true },
  createMemberApi(backend),
);

export const office = onRequest(
  { memory: '4GiB', cpu: 2, concurrency: 2, timeoutSeconds: 540 },
  createOfficeApi(backend),
);
