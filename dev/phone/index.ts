// A development build on a phone: its real parts, and the local backend.
import '@expo/metro-runtime';
import { phoneParts } from '@/device/phone/parts';
import { launch } from '@/launch';
import { LOCAL_SETTINGS } from '../local';

launch({ settings: LOCAL_SETTINGS, device: phoneParts });
