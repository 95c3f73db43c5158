// The back office's production entry point. Its settings come from the environment, and then from the app's .env.
import { existsSync } from 'node:fs';
import * as z from 'zod';
import { runOffice } from './cli';

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  SONGTALLY_OFFICE_URL: z.url(),
  SONGTALLY_OPERATOR_EMAIL: z.string().min(1),
  SONGTALLY_OPERATOR_PASSWORD: z.string().min(1),
});

function setting(name: keyof z.infer<typeof settingsSchema>): string {
  const { data } = settingsSchema.shape[name].safeParse(process.env[name]);
  if (!data) throw new Error(`The setting ${name} is missing or wrong. See docs/back-office.md.`);
  return data;
}

if (existsSync('.env')) process.loadEnvFile();

void runOffice({
  officeUrl: () => setting('SONGTALLY_OFFICE_URL').replace(/\/$/, ''),
  async signIn() {
    const { initializeApp } = await import('firebase/app');
    const { getAuth, signInWithEmailAndPassword } = await import('firebase/auth');
    const auth = getAuth(initializeApp({ apiKey: setting('EXPO_PUBLIC_FIREBASE_API_KEY') }));
    const [email, password] = [setting('SONGTALLY_OPERATOR_EMAIL'), setting('SONGTALLY_OPERATOR_PASSWORD')];
    const { user } = await signInWithEmailAndPassword(auth, email, password).catch((cause: Error) => {
      throw new Error(`The operator ${email} cannot sign in. ${cause.message}`, { cause });
    });
    return user;
  },
  async adminApp() {
    const { initializeApp } = await import('firebase-admin/app');
    return initializeApp({ projectId: setting('EXPO_PUBLIC_FIREBASE_PROJECT_ID') });
  },
});
