import { once } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { device, settings } from './handedIn';

const firebaseAuth = once(() => {
  const { projectId, apiKey, authEmulatorUrl } = settings();
  const auth = initializeAuth(initializeApp({ projectId, apiKey }), {
    persistence: device().authPersistence,
  });
  if (authEmulatorUrl) connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
  return auth;
});

export const watchAccount = (onChange: (accountId: string | null) => void) =>
  onAuthStateChanged(firebaseAuth(), (user) => onChange(user?.uid ?? null));

export const signInWithPassword = (email: string, password: string) =>
  signInWithEmailAndPassword(firebaseAuth(), email.trim().toLowerCase(), password);

export const endSignIn = () => signOut(firebaseAuth());

export const idToken = async () => firebaseAuth().currentUser?.getIdToken();
