import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { hideInAppSwitcher } from '../appSwitcher';
import { phoneBiometrics } from '../phoneBiometrics';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store');

const WORDS = { title: 'Confirm', cancel: 'Cancel' };
const [FINGERPRINT, FACE, WEAK, STRONG] = [1, 2, 2, 3];

const keychain = new Map();
const slot = (key, options) => `${options?.keychainService}/${key}`;

/** As the system does when a face or finger is added. */
function destroyGuardedItems() {
  for (const [name, { isGuarded }] of keychain) if (isGuarded) keychain.delete(name);
}

beforeEach(() => {
  jest.resetAllMocks();
  keychain.clear();
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(STRONG);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([FINGERPRINT, FACE]);
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  SecureStore.canUseBiometricAuthentication.mockReturnValue(true);
  SecureStore.getItemAsync.mockImplementation(
    async (key, options) => keychain.get(slot(key, options))?.value ?? null,
  );
  SecureStore.deleteItemAsync.mockImplementation(async (key, options) => keychain.delete(slot(key, options)));
  SecureStore.setItemAsync.mockImplementation(async (key, value, options) =>
    keychain.set(slot(key, options), { value, isGuarded: options?.requireAuthentication }),
  );
});

test('says why biometrics cannot be used', async () => {
  expect(await phoneBiometrics.support()).toBe('ready');
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
  expect(await phoneBiometrics.support()).toBe('notEnrolled');
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(false);
  expect(await phoneBiometrics.support()).toBe('noHardware');
});

test('stays off where either prompt is cancelled', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect(await phoneBiometrics.turnOn(WORDS)).toBe(false);
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('User canceled the authentication'));
  expect(await phoneBiometrics.turnOn(WORDS)).toBe(false);
  expect(await phoneBiometrics.isOn()).toBe(false);
});

test('counts as on while the secure store cannot be read', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  expect(await phoneBiometrics.isOn()).toBe(true);
});

test('with weak biometrics, notices a change of level without a guarded marker', async () => {
  SecureStore.canUseBiometricAuthentication.mockReturnValue(false);
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(WEAK);
  await phoneBiometrics.turnOn(WORDS);
  destroyGuardedItems();
  expect(await phoneBiometrics.verify(WORDS)).toBe('passed');
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(STRONG);
  expect(await phoneBiometrics.verify(WORDS)).toBe('enrolmentChanged');
});

describe('once on', () => {
  beforeEach(() => phoneBiometrics.turnOn(WORDS));

  test("passes the owner, and never takes the phone's passcode", async () => {
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([FACE, FINGERPRINT]);
    expect(await phoneBiometrics.isOn()).toBe(true);
    expect(await phoneBiometrics.verify(WORDS)).toBe('passed');
    expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ disableDeviceFallback: true, cancelLabel: 'Cancel' }),
    );
  });

  test.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['not_available', 'cancelled'],
    ['lockout', 'lockedOut'],
    ['authentication_failed', 'lockedOut'],
    ['not_enrolled', 'enrolmentChanged'],
    ['timeout', 'failed'],
    ['unable_to_process', 'failed'],
    ['unknown: -1004', 'failed'],
  ])('takes %s as %s', async (error, outcome) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await phoneBiometrics.verify(WORDS)).toBe(outcome);
  });

  test('does not pass a finger that was added later', async () => {
    destroyGuardedItems();
    expect(await phoneBiometrics.verify(WORDS)).toBe('enrolmentChanged');
  });

  test('does not pass once nothing is enrolled', async () => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
    expect(await phoneBiometrics.verify(WORDS)).toBe('enrolmentChanged');
  });

  test("does not pass where the system's second check is cancelled", async () => {
    SecureStore.getItemAsync
      .mockResolvedValueOnce('guarded')
      .mockRejectedValueOnce(new Error('User canceled'));
    expect(await phoneBiometrics.verify(WORDS)).toBe('cancelled');
  });

  test('leaves nothing behind when turned off', async () => {
    await phoneBiometrics.turnOff();
    expect(keychain.size).toBe(0);
  });
});

test('the app switcher is covered by the means that the platform has', async () => {
  await hideInAppSwitcher();
  const isIos = Platform.OS === 'ios';
  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(isIos ? [[1]] : []);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
