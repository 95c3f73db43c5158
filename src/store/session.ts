import { admit, watchAdmission } from '@/services/admission';
import { endSignIn, signInWithPassword } from '@/services/auth';
import { inTime } from '@/services/deadline';
import { device } from '@/services/handedIn';
import { queryClient } from '@/services/queries';
import { openSavedAnswers } from '@/services/savedAnswers';
import { sendAs } from '@/services/server';
import { getAccount, type Account } from '@domain/calls/account';
import { forgetMemberState } from './forget';
import { useNoticeStore } from './noticeStore';
import { usePreferencesStore } from './preferencesStore';
import { changeSession, NOBODY, sessionNow, useSessionStore, type Lapse, type Session } from './sessionStore';

// How a session starts, lapses and ends. The biometric gate is in gate.ts.

/** Closes the member's screens, and takes their toast along. */
export function closeScreens(changes: Partial<Session>) {
  useNoticeStore.setState({ notice: null });
  changeSession({ ...changes, isOfferingBiometrics: false });
}

/** Leaves nothing of the last member on the device. */
async function forgetMember() {
  admit(null);
  await openSavedAnswers(null);
  queryClient.clear();
  forgetMemberState();
  const { biometrics, files } = device();
  await Promise.allSettled([biometrics.turnOff(), Promise.resolve().then(files.removeAll)]);
}

async function dismissMember() {
  closeScreens({ ...NOBODY, phase: 'starting', visit: sessionNow().visit + 1 });
  await forgetMember();
}

export function requirePassword(lapse: Lapse) {
  admit(null);
  closeScreens({ phase: 'signedOut', lapse });
}

export async function restoreSession() {
  await Promise.all([useSessionStore, usePreferencesStore].map(async ({ persist }) => persist.rehydrate()));
  const { account, lapse } = sessionNow();
  // With no account, this finishes a sign-out that was cut short.
  await (account ? openSavedAnswers(account.id) : forgetMember());
  if (account && !lapse) {
    admit(account.id);
    changeSession({ phase: (await device().biometrics.isOn()) ? 'locked' : 'open' });
  } else {
    changeSession({ phase: 'signedOut' });
    void endSignIn();
  }
  watchAdmission(() => requirePassword('expired'));
}

async function openSession(account: Account) {
  const { biometrics } = device();
  const { account: previous, lapse } = sessionNow();
  const isNewHere = previous?.id !== account.id;
  if (previous && isNewHere) await dismissMember();
  if (isNewHere) await openSavedAnswers(account.id);
  if (lapse === 'enrolmentChanged') await biometrics.turnOff();

  const isOfferingBiometrics =
    (isNewHere || lapse === 'enrolmentChanged') && (await biometrics.support()) === 'ready';
  if (!usePreferencesStore.getState().isLocaleUnsent)
    usePreferencesStore.setState({ locale: account.locale });
  admit(account.id);
  useNoticeStore.setState({ notice: null });
  changeSession({ ...NOBODY, account, phase: 'open', isOfferingBiometrics });
  void queryClient.invalidateQueries();
}

export async function signInMember(email: string, password: string) {
  await openSession(
    await inTime(async () => sendAs(await signInWithPassword(email, password), getAccount, {})),
  );
}

export async function signOutMember() {
  await dismissMember();
  usePreferencesStore.setState({ isLocaleUnsent: false });
  changeSession({ phase: 'signedOut' });
  await endSignIn();
}
