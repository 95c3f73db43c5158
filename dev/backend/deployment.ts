import { once } from 'es-toolkit';
import type { Deployment } from '../../office/client';
import { API_KEY, AUTH_URL, HOST, OFFICE_URL, PORTS, PROJECT_ID } from '../local';
import { SAMPLE_OPERATOR } from '../logins';

/** The Admin SDK, pointed at the emulators. */
export const localAdminApp = once(async () => {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const { initializeApp } = await import('firebase-admin/app');
  return initializeApp({ projectId: PROJECT_ID });
});

export const localAuth = async () => (await import('firebase-admin/auth')).getAuth(await localAdminApp());

export async function localIdToken(login: { email: string; password: string }): Promise<string> {
  const url = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${API_KEY}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: login.email, password: login.password, returnSecureToken: true }),
  }).catch((cause: unknown) => {
    throw new Error('The local backend is not running. Start it with `npm run dev:backend`.', { cause });
  });
  if (!response.ok) throw new Error(`${login.email} cannot sign in: ${await response.text()}`);
  return ((await response.json()) as { idToken: string }).idToken;
}

export const localDeployment: Deployment = {
  officeUrl: () => OFFICE_URL,
  async signIn() {
    const token = await localIdToken(SAMPLE_OPERATOR);
    return { getIdToken: () => Promise.resolve(token) };
  },
  adminApp: localAdminApp,
};
