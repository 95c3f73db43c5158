import { readFileSync } from 'node:fs';

/** A button, by part of its name. */
export const button = (within, name) => within.getByRole('button', { name });

/** The bytes of the file that a button hands to the share sheet. */
export async function sharedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path());
}
