import { readFileSync } from 'node:fs';

/** A button, by part of its name. */
export const button = (within, name) => within.getByRole('button', { name });

export const exactButton = (within, name) => within.getByRole('button', { name, exact: true });

/** Taps the frontmost button of exactly this name. */
export const tap = (within, name) => exactButton(within, name).last().click();

/** The bytes of the file that a button hands to the share sheet. */
export async function sharedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path());
}
