// The app in a browser: the local backend, and a stand-in for each thing that only a phone has.
import '@expo/metro-runtime';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import { launch } from '@/launch';
import { LOCAL_SETTINGS } from '../local';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserPdfView } from './BrowserPdfView';

launch({
  settings: LOCAL_SETTINGS,
  device: {
    authPersistence: browserLocalPersistence,
    files: browserFiles,
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  },
});
