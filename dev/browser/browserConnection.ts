import { AUTH_URL } from '../local';

/** A computer with no network calls itself offline, though the local backend is in reach. */
const isConnected = async () =>
  navigator.onLine || fetch(AUTH_URL, { mode: 'no-cors', cache: 'no-store' }).then(Boolean, () => false);

export function watchBrowserConnection(onChange: (isConnected: boolean) => void) {
  let checks = Promise.resolve();
  function check() {
    checks = checks.then(isConnected).then(onChange);
  }
  addEventListener('online', check);
  addEventListener('offline', check);
  (navigator as { connection?: EventTarget }).connection?.addEventListener('change', check);
  check();
}
