import { expect } from '@playwright/test';
import { front } from './browser';
import { tap } from './buttons';

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

export const sheet = (page) => page.getByRole('dialog');

export async function next(page, step) {
  await tap(page, 'Next');
  await expect(front(page)).toContainText(`Step ${step} of 4`);
}

/** Fills step 1 and goes on. */
export async function describeSong(page, title) {
  await field(page, 'Title').fill(title);
  await field(page, 'Duration').fill('3:25');
  await next(page, 2);
}

export async function addNonMember(page, name) {
  await tap(page, 'Add author');
  await page.getByRole('searchbox').fill(name);
  await tap(page, 'Enter someone who isn’t a member');
  await tap(page, 'Add');
  await expect(sheet(page)).toBeHidden();
}

export async function signAndSubmit(page) {
  await field(page, 'Your full name').fill('Test Writer');
  await tap(page, 'Submit');
  await expect(front(page)).toContainText('Pending signatures');
}
