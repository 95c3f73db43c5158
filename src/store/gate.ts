import i18next from 'i18next';
import { AppState } from 'react-native';
import { holdAnswersUntil } from '@/services/admission';
import { endSignIn } from '@/services/auth';
import { device } from '@/services/handedIn';
import { closeScreens, requirePassword } from './session';
import { changeSession, sessionNow, useSessionStore, type Lapse } from './sessionStore';

const MOST_FAILED_PROMPTS = 3;
const LOCK_AFTER_MS = 5 * 60_000;

const promptWords = () => ({ title: i18next.t('biometricPrompt'), cancel: i18next.t('cancel') });

export const turnBiometricsOn = () => device().biometrics.turnOn(promptWords());

/** Ends the sign-in too, so that nothing but the password can bring it back. */
function bar(lapse: Lapse) {
  requirePassword(lapse);
  void endSignIn();
}

/** Shows the prompt once, and gives its outcome. */
export async function tryGate() {
  const outcome = await device().biometrics.verify(promptWords());
  // The sign-in may have lapsed behind the prompt.
  if (sessionNow().phase !== 'locked') return outcome;

  if (outcome === 'passed') changeSession({ phase: 'open', failedPrompts: 0 });
  if (outcome === 'failed') changeSession({ failedPrompts: sessionNow().failedPrompts + 1 });
  if (outcome === 'enrolmentChanged') bar('enrolmentChanged');
  else if (outcome === 'lockedOut' || sessionNow().failedPrompts >= MOST_FAILED_PROMPTS) bar('notRecognised');
  return outcome;
}

function lock() {
  closeScreens({ phase: 'locked' });
  const decided = new Promise<void>((resolve) => {
    const stop = useSessionStore.subscribe(({ phase }) => {
      if (phase === 'locked') return;
      stop();
      resolve();
    });
  });
  holdAnswersUntil(decided);
}

/** Reads two clocks, as the calendar's can be set back and the other may stand still while the phone sleeps. */
function startStopwatch() {
  const [date, uptime] = [Date.now(), performance.now()];
  return () => Math.max(Math.abs(Date.now() - date), performance.now() - uptime);
}

/** Covers the app while it is in the background, and locks it before uncovering it after a long absence. */
export function watchAbsence() {
  let timeAway: (() => number) | null = null;

  async function comeBack(awayMs: number) {
    const mustLock = awayMs >= LOCK_AFTER_MS && (await device().biometrics.isOn());
    if (mustLock && sessionNow().phase === 'open') lock();
    changeSession({ isInBackground: timeAway !== null });
  }

  AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      timeAway ??= startStopwatch();
      changeSession({ isInBackground: true });
    } else if (state === 'active' && timeAway) {
      const awayMs = timeAway();
      timeAway = null;
      void comeBack(awayMs);
    }
  });
}
