import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LOCALES } from '@domain/locales';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** Null follows the phone. */
  locale: z.enum(LOCALES).nullable().default(null),
  /** The language was chosen here, and the account does not have it yet. */
  isLocaleUnsent: z.boolean().default(false),
});

export const usePreferencesStore = create<z.infer<typeof preferencesSchema>>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'songtally:preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (kept, initial) => preferencesSchema.catch(initial).parse(kept),
  }),
);

usePreferencesStore.subscribe(({ locale }) => {
  if (locale && locale !== i18next.language) void i18next.changeLanguage(locale);
});
