import { expect } from '@playwright/test';

export async function submitSignIn(page, { email, password }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** The offer follows a member's first sign-in on a device. */
export async function declineBiometrics(page) {
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Signs in through the form, and then opens `path` where one is given. */
export async function signIn(page, member, path?) {
  await page.goto('/');
  await submitSignIn(page, member);
  await declineBiometrics(page);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  if (path) await page.goto(path);
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The screen in front. Those behind it stay mounted, and text in them would match too. */
export const front = (page) => page.getByRole('main');

/** A card, by its heading. */
export const card = (page, name) => page.getByRole('group', { name, exact: true });
