import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { saveAnswer } from '@/services/savedAnswers';
import { send } from '@/services/server';
import { getAccount, updateAccount, type Account } from '@domain/calls/account';
import type { Locale } from '@domain/locales';
import { usePreferencesStore } from './preferencesStore';
import { changeSession, sessionNow, useSessionStore } from './sessionStore';

/** False where the member has left meanwhile. */
function keep(account: Account) {
  const isCurrent = sessionNow().account?.id === account.id;
  if (isCurrent) changeSession({ account });
  return isCurrent;
}

/** A language chosen here goes to the account. Otherwise the account's comes here. */
async function exchange() {
  if (sessionNow().phase !== 'open') return;
  const { locale, isLocaleUnsent } = usePreferencesStore.getState();
  const account = await (locale && isLocaleUnsent ? send(updateAccount, { locale }) : send(getAccount, {}));
  if (keep(account) && usePreferencesStore.getState().locale === locale) {
    usePreferencesStore.setState({ locale: account.locale, isLocaleUnsent: false });
  }
}

let exchanges = Promise.resolve();

/** One at a time, so that the last choice wins. One that fails is made up for by the next. */
function syncAccount() {
  exchanges = exchanges.then(exchange).catch(noop);
}

export function watchAccount() {
  useSessionStore.subscribe(({ phase, account }, before) => {
    // A screen that needs the account then opens offline even the first time.
    if (account && account !== before.account) saveAnswer(getAccount.path, account);
    if (phase !== before.phase) syncAccount();
  });
  onlineManager.subscribe((isOnline) => isOnline && syncAccount());
}

export function chooseLocale(locale: Locale) {
  usePreferencesStore.setState({ locale, isLocaleUnsent: true });
  syncAccount();
}

export const chooseDisplayName = async (displayName: string) =>
  keep(await send(updateAccount, { displayName }));
