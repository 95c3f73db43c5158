import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android's one way to blank the preview also stops screenshots. */
export const hideInAppSwitcher = () =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(FULL_BLUR) : preventScreenCaptureAsync();
