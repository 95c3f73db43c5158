import { once } from 'es-toolkit';
import { device } from '@/services/handedIn';
import { keepAnswersFresh } from '@/services/queries';
import { watchAccount } from './account';
import { watchAbsence } from './gate';
import { restoreSession } from './session';

/** Starts what runs for as long as the app does, whichever screens come and go. */
export const startUp = once(async () => {
  keepAnswersFresh();
  watchAccount();
  await restoreSession();
  watchAbsence();
  await device().hideInAppSwitcher();
});
