import { expect, test } from '@playwright/test';
import { BUILD_URL } from '../../dev/chromium';
import { allStoredIn, EARNED, signInToReports } from '../support/access';
import { front, openTab } from '../support/browser';
import { tap } from '../support/buttons';
import { savedEntry } from '../support/savedAnswers';
import { describeSong, field, next } from '../support/wizard';

/** Airplane mode, with the app itself still on the device. */
async function goOffline(page) {
  // Chromium takes a page that is served this way for a public one, which may not call the local backend.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${BUILD_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('acceptance 10: offline, Reports shows its saved data and the wizard says "Connect to submit"', async ({
  page,
}) => {
  const member = await signInToReports(page);
  await goOffline(page);
  await page.goto('/');
  await openTab(page, 'Reports');
  await expect(front(page)).toContainText(EARNED);
  await expect(page.getByRole('status')).toContainText('Last updated');

  await page.goto('/register');
  await describeSong(page, 'Written In The Air');
  await next(page, 3);
  await next(page, 4);
  await field(page, 'Your full name').fill('Test Writer');
  await tap(page, 'Submit');
  await expect(page.getByRole('alert')).toContainText('Connect to submit');

  await page.context().setOffline(false);
  await expect(page.getByRole('status')).toBeHidden();
  await page.reload();
  await expect(front(page)).toContainText('Written In The Air');
  expect(await member.all('/songs')).toHaveLength(1);
});

test('a cold start shows an old answer with its date, drops a damaged one, and refreshes on reconnect', async ({
  page,
}) => {
  const member = await signInToReports(page);
  const old = { ...(await member.get('/reports/broadcast')), amountCents: 77_700 };
  const [damagedKey] = savedEntry(member.id, '/reports/online', {});
  await goOffline(page);
  await page.evaluate(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    [
      savedEntry(member.id, '/reports/broadcast', old, new Date(2021, 4, 6, 7, 8).getTime()),
      [damagedKey, '{"fetch'],
    ],
  );
  await page.reload();
  await expect(front(page)).toContainText('€777.00');
  await expect(page.getByRole('status')).toContainText('Offline · Last updated May 6, 2021, 07:08');

  for (const [unloaded, loaded] of [
    ['Q2', 'Year'],
    ['Online', 'Broadcast'],
  ]) {
    await page.getByRole('radio', { name: unloaded }).click();
    await expect(front(page)).toContainText('Not loaded yet');
    await expect(front(page)).not.toContainText(/€|No plays/);
    await page.getByRole('radio', { name: loaded }).click();
  }
  expect(await allStoredIn(page)).not.toContain(damagedKey);

  await page.context().setOffline(false);
  await expect(front(page)).not.toContainText('€777.00');
  await expect(page.getByRole('status')).toBeHidden();
});
