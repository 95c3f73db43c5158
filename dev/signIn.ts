import type { Page } from '@playwright/test';

interface Login {
  email: string;
  password: string;
}

export async function submitSignIn(page: Page, { email, password }: Login) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** The offer follows a member's first sign-in on a device. */
export async function declineBiometrics(page: Page) {
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Signs in through the form, and then opens `path` where one is given. */
export async function signIn(page: Page, login: Login, path?: string) {
  await page.goto('/');
  await submitSignIn(page, login);
  await declineBiometrics(page);
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
  if (path) await page.goto(path);
}
