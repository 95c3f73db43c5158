import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { DeviceParts } from '../parts';
import { PhoneDatePicker } from './PhoneDatePicker';
import { phoneFiles } from './phoneFiles';
import { PhonePdfView } from './PhonePdfView';

export const phoneParts: DeviceParts = {
  authPersistence: getReactNativePersistence(AsyncStorage),
  files: phoneFiles,
  PdfView: PhonePdfView,
  DatePicker: PhoneDatePicker,
  SheetTextInput: BottomSheetTextInput,
};
