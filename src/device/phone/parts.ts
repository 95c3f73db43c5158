import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { DeviceParts } from '../parts';
import { hideInAppSwitcher } from './appSwitcher';
import { phoneBiometrics } from './phoneBiometrics';
import { watchPhoneConnection } from './phoneConnection';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneFiles } from './phoneFiles';
import { PhonePdfView } from './PhonePdfView';

export const phoneParts: DeviceParts = {
  authPersistence: getReactNativePersistence(AsyncStorage),
  biometrics: phoneBiometrics,
  hideInAppSwitcher,
  watchConnection: watchPhoneConnection,
  files: phoneFiles,
  PdfView: PhonePdfView,
  DatePicker: PhoneDatePicker,
  SheetTextInput: BottomSheetTextInput,
};
