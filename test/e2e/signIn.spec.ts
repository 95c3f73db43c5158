import { expect, test } from '@playwright/test';
import { addMember } from '@domain/calls/office/members';
import { AUTH_URL } from '../../dev/local';
import { allStoredIn, passwordField } from '../support/access';
import { freshEmail, signUp, tokenFor } from '../support/accounts';
import { declineBiometrics, front, submitSignIn } from '../support/browser';
import { tap } from '../support/buttons';
import { linkIn, mailTo } from '../support/mail';
import { newMember, office } from '../support/society';

async function followLink(page, email, subject) {
  const { pathname, search } = linkIn(await mailTo(email, subject));
  await page.goto(pathname + search);
}

async function savePassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await tap(page, 'Save password');
}

async function expectDashboard(page) {
  await declineBiometrics(page);
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
}

test('a wrong password is named, and an address with capitals and a space signs in', async ({ page }) => {
  const { email, password } = await newMember();
  await page.goto('/');
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText([
    'Enter your full e-mail address',
    'Enter your password',
  ]);
  for (const login of [
    { email, password: 'not-this' },
    { email: freshEmail(), password },
  ]) {
    await submitSignIn(page, login);
    await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');
  }
  await submitSignIn(page, { email: `${email.toUpperCase()} `, password });
  await expectDashboard(page);
  expect(await allStoredIn(page)).not.toContain(password);
});

test("an account that is no member's is told so, and a relaunch does not let it in", async ({ page }) => {
  const login = { email: freshEmail(), password: 'stranger' };
  await signUp(login.email, login.password);
  await page.goto('/');
  await submitSignIn(page, login);
  await expect(front(page)).toContainText('This isn’t a member’s account');
  await page.reload();
  await expect(passwordField(page)).toBeVisible();
});

test('a sign-in that hangs ends after 15 seconds in a toast whose Retry works', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await page.route(`${AUTH_URL}/**/accounts:signInWithPassword*`, () => {}, { times: 1 });
  await submitSignIn(page, await newMember());
  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('The server took too long');
  await tap(page, 'Retry');
  await expectDashboard(page);
});

test('an invitation leads to a password and the Dashboard, once', async ({ page }) => {
  const { email } = await office.send(addMember, { email: freshEmail(), name: 'Invited', role: 'author' });
  await followLink(page, email, 'Welcome to Songtally');
  await savePassword(page, 'short');
  await expect(page.getByRole('alert')).toContainText('At least 8 characters');
  await savePassword(page, 'long enough');
  await expectDashboard(page);

  await followLink(page, email, 'Welcome to Songtally');
  await expect(front(page)).toContainText('This link no longer works');
});

test('a forgotten password is replaced through a mailed link', async ({ page }) => {
  const { email, password } = await newMember();
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await tap(page, 'Forgot password');
  await tap(page, 'Send link');
  await expect(front(page)).toContainText('Check your inbox');

  await followLink(page, email, 'Reset your Songtally password');
  await savePassword(page, 'remembered');
  await expectDashboard(page);
  expect(await tokenFor(email, password)).toBeUndefined();
});
