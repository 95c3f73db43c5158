import { expect, test } from '@playwright/test';
import { answerInstead, EARNED, signInToReports } from '../support/access';
import { front, openTab } from '../support/browser';
import { tap } from '../support/buttons';

const chooseFirstQuarter = (page) => page.getByRole('radio', { name: 'Q1' }).click();

async function expectToastThenRecovery(page, message, restore) {
  const toast = page.getByRole('alert');
  await expect(toast).toContainText(message);
  await expect(front(page)).not.toContainText(/€|No plays/);
  await restore();
  await tap(toast, 'Retry');
  await expect(front(page)).toContainText(EARNED);
  await expect(toast).toBeHidden();
}

test("a slow call shows a skeleton, not the last period's figures, and times out after 15 seconds", async ({
  page,
}) => {
  await page.clock.install();
  await signInToReports(page);
  const restore = await answerInstead(page, '/reports', null);
  await chooseFirstQuarter(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(front(page)).not.toContainText(EARNED);
  await page.clock.fastForward(15_000);
  await expectToastThenRecovery(page, 'The server took too long', restore);
});

for (const [name, answer] of Object.entries({
  'a 500': { status: 500, json: { code: 'internal', message: 'The server failed.' } },
  'an answer that is not JSON': { contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
  'an answer with half its fields': { json: { currency: 'EUR', amountCents: 100 } },
})) {
  test(`${name} gives a toast with Retry, and no figure`, async ({ page }) => {
    await signInToReports(page);
    const restore = await answerInstead(page, '/reports', answer);
    await chooseFirstQuarter(page);
    await expectToastThenRecovery(page, 'Something went wrong', restore);
  });
}

test('an answer that breaks its screen gives a way out, and does not break it again', async ({ page }) => {
  const member = await signInToReports(page);
  const json = { ...(await member.get('/reports/broadcast')), currency: 'no currency' };
  const restore = await answerInstead(page, '/reports/broadcast', { json });
  await page.reload();
  await expect(front(page)).toContainText('This screen couldn’t be shown');

  await tap(page, 'Go to Dashboard');
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  await restore();
  await openTab(page, 'Reports');
  await expect(front(page)).toContainText(EARNED);
});
