import { once } from 'es-toolkit';
import { FirebaseError, initializeApp } from 'firebase/app';
import {
  confirmPasswordReset,
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  verifyPasswordResetCode,
} from 'firebase/auth';
import { inTime } from './deadline';
import { CallFailure, type FailureCode } from './failure';
import { device, settings } from './handedIn';

/** One sign-in. A call keeps the one that it began with, so a retry never goes out under the next member's name. */
export interface Bearer {
  token: (isRenewed: boolean) => Promise<string>;
  end: () => Promise<void>;
}

const FAILURES: Record<string, FailureCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'too_often',
  'auth/invalid-credential': 'unauthenticated',
  'auth/invalid-email': 'unauthenticated',
  'auth/wrong-password': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/user-disabled': 'not_a_member',
  'auth/invalid-action-code': 'not_found',
  'auth/expired-action-code': 'not_found',
  'auth/weak-password': 'invalid',
  'auth/password-does-not-meet-requirements': 'invalid',
};

function throwAsFailure(error: unknown): never {
  throw new CallFailure((error instanceof FirebaseError && FAILURES[error.code]) || 'internal');
}

const firebaseAuth = once(() => {
  const { projectId, apiKey, authEmulatorUrl } = settings();
  const auth = initializeAuth(initializeApp({ projectId, apiKey }), {
    persistence: device().authPersistence,
  });
  if (authEmulatorUrl) connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
  return auth;
});

export const endSignIn = () => signOut(firebaseAuth());

export function bearerOf(accountId: string | null): Bearer {
  const signIn = once(async () => {
    await firebaseAuth().authStateReady();
    const user = firebaseAuth().currentUser;
    return user?.uid === accountId ? user : undefined;
  });
  return {
    async token(isRenewed) {
      const user = await signIn();
      if (!user) throw new CallFailure('unauthenticated');
      return user.getIdToken(isRenewed).catch(throwAsFailure);
    },
    async end() {
      if ((await signIn()) === firebaseAuth().currentUser) await endSignIn();
    },
  };
}

export const watchSignedInId = (onChange: (accountId?: string) => void) =>
  onAuthStateChanged(firebaseAuth(), () => onChange(firebaseAuth().currentUser?.uid));

export const signInWithPassword = (email: string, password: string) =>
  signInWithEmailAndPassword(firebaseAuth(), email, password).then(
    ({ user }) => bearerOf(user.uid),
    throwAsFailure,
  );

/** The address that a password link is for. */
export const checkPasswordCode = (code: string) =>
  inTime(() => verifyPasswordResetCode(firebaseAuth(), code).catch(throwAsFailure));

export const choosePassword = (code: string, password: string) =>
  inTime(() => confirmPasswordReset(firebaseAuth(), code, password).catch(throwAsFailure));
