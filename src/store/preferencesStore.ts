import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  appearance: 'system' | 'light' | 'dark';
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system' }), {
    name: 'songtally:preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
