import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { card, front, openTab, signIn } from '../support/browser';
import { button } from '../support/buttons';
import { LAST_YEAR, memberWithStatements, schedule, settle, THIS_YEAR } from '../support/payments';
import { pdfText } from '../support/pdf';
import { newMember } from '../support/society';

const TAX = { reason: 'Withholding tax', amountCents: -15_000 };

async function sharedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path());
}

test('acceptance 8: 1000.00 last year to date and 1250.00 this year show +25%', async ({ page }) => {
  const member = await memberWithStatements({ last: 1000, now: 1250 });
  await settle(member, 'P1', ['last'], { on: `${LAST_YEAR}-01-01` });
  await settle(member, 'P2', ['now'], { on: `${THIS_YEAR}-01-01` });
  await signIn(page, member);
  await expect(card(page, 'Royalties paid')).toContainText('+25%');

  await openTab(page, 'Payments');
  const chart = card(page, 'By month paid · EUR');
  await chart.getByRole('img').click({ position: { x: 5, y: 60 } });
  await expect(chart).toContainText(new RegExp(`January.*${LAST_YEAR}€1,000.00.*${THIS_YEAR}€1,250.00`));
  await expect(card(page, 'Royalties paid')).toContainText(/\+25%.*€1,250\.00.*€1,000\.00/);
});

test('a new account is told that no payments are scheduled', async ({ page }) => {
  await signIn(page, await newMember());
  await expect(front(page)).toContainText(/No payments scheduled.*Register a song/);
  await openTab(page, 'Payments');
  await expect(front(page)).toContainText(/No payments scheduled.*No history yet/);
});

test('the dashboard has the next payment, "New", and what is overdue, failed or not yet scheduled', async ({
  page,
}) => {
  const member = await memberWithStatements({ paid: 10, late: 20, pounds: [30, 'GBP'], returned: 40 });
  await settle(member, 'P1', ['paid'], { on: `${THIS_YEAR}-01-01` });
  await schedule(member, 'P2', ['late'], { dueDate: '2021-03-31' });
  await schedule(member, 'P3', ['pounds'], { dueDate: '2021-03-31' });
  await settle(member, 'P4', ['returned'], { on: '2021-02-01', ending: 'fail', reason: 'Account closed' });
  await signIn(page, member);

  await expect(button(page, 'Next payment')).toContainText(/Scheduled.*€20\.00.*March 31, 2021/);
  await expect(front(page)).toContainText('The money is still owed to you');
  await expect(button(page, 'Also due')).toContainText('£30.00');
  await expect(button(page, 'Payment failed')).toContainText(/Account closed\s+The money is not lost/);
  await expect(card(page, 'Royalties paid in EUR')).toContainText(/New.*€10\.00.*Due, not yet paid€20\.00/);
  await expect(front(page)).toContainText(
    /Top songs.*Night Drive€70\.00.*Night Drive£30\.00.*Latest usages.*Onda Norte/,
  );

  await button(page, 'Not yet scheduled').click();
  await expect(button(page, /[€£]/)).toHaveText([/returned.*€40\.00/]);
});

test('a payment adds up, opens as a PDF, and leads through its statement to the usages', async ({ page }) => {
  const member = await memberWithStatements({ Radio: 1000, Online: 234.56 });
  await settle(member, 'P', ['Radio', 'Online'], { on: '2021-04-06', adjustments: [TAX] });
  await signIn(page, member);
  await openTab(page, 'Payments');
  await button(page, 'Apr 6, 2021').click();
  await expect(card(page, 'Statements')).toContainText(/Online.*€234\.56.*Radio.*€1,000\.00/);
  await expect(card(page, 'Breakdown')).toContainText(
    'Gross royalties€1,234.56Withholding tax-€150.00Net€1,084.56',
  );

  await button(page, 'Open as PDF').click();
  expect(pdfText(await sharedBy(page, 'Share'))).toContain('Net €1,084.56');
  await button(page, 'Back').click();

  await button(page, 'Radio').click();
  await expect(card(page, 'By song')).toContainText(/Night Drive.*€1,000\.00/);
  expect(String(await sharedBy(page, 'Export as CSV'))).toMatch(
    /Night Drive,radio,Onda Norte.*,1000,EUR\r\n$/,
  );
  await button(card(page, 'By source'), 'Onda Norte').click();
  await expect(front(page)).toContainText('21:14');
  await expect(front(page)).toContainText('€1,000.00');
  await expect(front(page)).not.toContainText('234.56');
});

test('the income summary takes any tax year, and is shared as PDF and CSV', async ({ page }) => {
  const member = await memberWithStatements({ A: 1000, B: 50, C: 7 });
  await settle(member, 'P1', ['A'], { on: '2021-04-06', adjustments: [TAX] });
  await settle(member, 'P2', ['B'], { on: '2021-04-05' });
  await settle(member, 'P3', ['C'], { on: `${LAST_YEAR}-12-31` });
  await signIn(page, member);
  await openTab(page, 'Payments');
  await button(page, 'Income summary').click();
  await expect(card(page, 'Income in EUR')).toContainText('Net€7.00');
  await page.getByRole('radio', { name: String(THIS_YEAR) }).click();
  await expect(front(page)).toContainText('Nothing was paid in this period');

  await button(page, 'Dates').click();
  await page.getByRole('dialog').getByLabel('From', { exact: true }).fill('2021-04-06');
  await page.getByRole('dialog').getByLabel('To', { exact: true }).fill('2022-04-05');
  await button(page, 'Apply').click();
  await expect(card(page, 'Income in EUR')).toContainText(
    'Gross royalties€1,000.00Withholding tax-€150.00Net€850.00',
  );
  expect(pdfText(await sharedBy(page, 'Share PDF'))).toContain('Net €850.00');
  expect(String(await sharedBy(page, 'Share CSV'))).toContain('Total,,Royalties,1000.00,,850.00,EUR');

  await page.context().setOffline(true);
  await expect(front(page)).toContainText(/Last updated.*€850\.00/);
  await button(page, 'Share PDF').click();
  await expect(page.getByText('Connect to download')).toBeVisible();
});
