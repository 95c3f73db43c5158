import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getAccount } from '@domain/calls/account';

// Firebase asks its server before it says who is signed in, which can take a minute on a bad network.
// So the app starts from its own record, and hears later if the sign-in is gone.

const keptSchema = z.object({
  /** Whose data is on the device. It outlasts their sign-in, so that they come back to where they were. */
  account: getAccount.output.nullable(),
  /** Why that member must give their password again. */
  lapse: z.enum(['expired', 'notRecognised', 'enrolmentChanged']).nullable(),
  /** Kept, so that a relaunch gives no new tries. */
  failedPrompts: z.int(),
});
type Kept = z.infer<typeof keptSchema>;

export type Lapse = NonNullable<Kept['lapse']>;

export interface Session extends Kept {
  phase: 'starting' | 'signedOut' | 'locked' | 'open';
  /** Goes up whenever the member's screens are thrown away. */
  visit: number;
  isInBackground: boolean;
  isOfferingBiometrics: boolean;
}

export const NOBODY: Kept = { account: null, lapse: null, failedPrompts: 0 };

export const useSessionStore = create<Session>()(
  persist(
    (): Session => ({
      ...NOBODY,
      phase: 'starting',
      visit: 0,
      isInBackground: false,
      isOfferingBiometrics: false,
    }),
    {
      name: 'songtally:session',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: (session) => keptSchema.parse(session),
      merge: (kept, session) => ({ ...session, ...keptSchema.safeParse(kept).data }),
    },
  ),
);

export const sessionNow = () => useSessionStore.getState();

export const changeSession = (changes: Partial<Session>) => void useSessionStore.setState(changes);
