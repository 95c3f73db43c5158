import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { Biometrics, PromptOutcome, PromptWords } from '../biometrics';

// The marker names the level and kinds that are enrolled, which can't show a second finger or face. So
// where the phone allows, the system guards it, and destroys it on any change of enrolment.

/** Says whether the marker is `guarded` or `plain`. */
const FLAG = 'songtally.biometrics.1';
const MARKER = 'songtally.enrolment.1';

const OUTCOMES: Partial<Record<LocalAuthenticationError, PromptOutcome>> = {
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_available: 'cancelled',
  lockout: 'lockedOut',
  // iOS says this only after its own retries.
  authentication_failed: 'lockedOut',
  not_enrolled: 'enrolmentChanged',
  passcode_not_set: 'enrolmentChanged',
};

/** A guarded item can't share its keychain service with plain ones. */
const markerOptions = (flag: string | null, authenticationPrompt?: string) => ({
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  ...(flag !== 'plain' && { keychainService: MARKER, requireAuthentication: true, authenticationPrompt }),
});

const currentEnrolment = async () =>
  JSON.stringify([await getEnrolledLevelAsync(), (await supportedAuthenticationTypesAsync()).sort()]);

async function prompt({ title, cancel }: PromptWords): Promise<PromptOutcome> {
  const result = await authenticateAsync({
    promptMessage: title,
    cancelLabel: cancel,
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  return result.success ? 'passed' : (OUTCOMES[result.error] ?? 'failed');
}

async function promptAndCompare(words: PromptWords): Promise<PromptOutcome> {
  if (!(await isEnrolledAsync())) return 'enrolmentChanged';
  const outcome = await prompt(words);
  if (outcome !== 'passed') return outcome;
  const marker = await getItemAsync(MARKER, markerOptions(await getItemAsync(FLAG), words.title));
  return marker === (await currentEnrolment()) ? 'passed' : 'enrolmentChanged';
}

async function recordEnrolment({ title }: PromptWords) {
  const flag = canUseBiometricAuthentication() ? 'guarded' : 'plain';
  await setItemAsync(MARKER, await currentEnrolment(), markerOptions(flag, title));
  await setItemAsync(FLAG, flag);
  return true;
}

// The system prompts again for a guarded item, and rejects where that is cancelled.
export const phoneBiometrics: Biometrics = {
  async support() {
    if (!(await hasHardwareAsync())) return 'noHardware';
    return (await isEnrolledAsync()) ? 'ready' : 'notEnrolled';
  },
  // A flag that can't be read keeps the gate shut.
  isOn: () => getItemAsync(FLAG).then(Boolean, () => true),
  turnOn: async (words) => (await prompt(words)) === 'passed' && recordEnrolment(words).catch(() => false),
  async turnOff() {
    await deleteItemAsync(FLAG);
    for (const flag of ['guarded', 'plain']) await deleteItemAsync(MARKER, markerOptions(flag));
  },
  verify: (words) => promptAndCompare(words).catch(() => 'cancelled'),
};
