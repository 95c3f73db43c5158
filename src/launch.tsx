import '@/i18n/setup';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { handIn, type LaunchParts } from '@/services/handedIn';

function Songtally() {
  return <ExpoRoot context={require.context('./app')} />;
}

/** Starts the app on what an entry point hands in. */
export function launch(parts: LaunchParts) {
  handIn(parts);
  void preventAutoHideAsync();
  registerRootComponent(Songtally);
}
