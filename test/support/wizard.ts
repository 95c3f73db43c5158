import { expect } from '@playwright/test';
import { front } from './browser';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

export const sheet = (page) => page.getByRole('dialog');

export async function next(page, step) {
  await button(page, 'Next').click();
  await expect(front(page)).toContainText(`Step ${step} of 4`);
}

/** Fills step 1 and goes on. */
export async function describeSong(page, title) {
  await field(page, 'Title').fill(title);
  await field(page, 'Duration').fill('3:25');
  await next(page, 2);
}

export async function addNonMember(page, name) {
  await button(page, 'Add author').click();
  await page.getByRole('searchbox').fill(name);
  await button(page, 'Enter someone who isn’t a member').click();
  await button(page, 'Add').click();
  await expect(sheet(page)).toBeHidden();
}

export async function signAndSubmit(page) {
  await field(page, 'Your full name').fill('Test Writer');
  await button(page, 'Submit').click();
  await expect(front(page)).toContainText('Pending signatures');
}
