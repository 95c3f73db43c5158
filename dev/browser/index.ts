// The app in a browser: the local backend, and a stand-in for each thing that only a phone has.
import '@expo/metro-runtime';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import { launch } from '@/launch';
import { LOCAL_SETTINGS } from '../local';
import { watchBrowserConnection } from './browserConnection';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserPdfView } from './BrowserPdfView';
import { simulatedBiometrics } from './simulatedBiometrics';

launch({
  settings: LOCAL_SETTINGS,
  device: {
    authPersistence: browserLocalPersistence,
    biometrics: simulatedBiometrics,
    hideInAppSwitcher: () => Promise.resolve(),
    watchConnection: watchBrowserConnection,
    files: browserFiles,
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  },
});
