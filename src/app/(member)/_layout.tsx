import { Stack } from 'expo-router';
import { mountOnceOpened } from '@/screens/doorway/OnceOpened';

// Every route in this folder is behind the root layout's guard, so a new one can't be left open.

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={mountOnceOpened} />;
}
