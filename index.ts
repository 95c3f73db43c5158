// The production entry point: the phone's own parts, and the deployment named in settings.
import '@expo/metro-runtime';
import { phoneParts } from '@/device/phone/parts';
import { launch } from '@/launch';

launch({
  device: phoneParts,
  settings: {
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
  },
});
