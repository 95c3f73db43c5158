import { expect, test } from '@playwright/test';
import { EARNED, signInToReports } from '../support/access';
import { front, openTab } from '../support/browser';

/** How many elements of the screen in front are still faded, shifted or shrunk. */
const notYetIn = (page) =>
  front(page).evaluate(
    (main) =>
      [...main.querySelectorAll('*')]
        .map((element) => getComputedStyle(element))
        .filter(({ opacity, transform }) => opacity === '0' || !new DOMMatrix(transform).isIdentity).length,
  );

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a tab that was drawn ahead comes in whole, ${moves ? 'with' : 'without'} motion`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await signInToReports(page);
    await page.goto('/');
    const reports = page.locator('main', { hasText: 'Plays by country' });
    await reports.evaluate((main) => main.addEventListener('animationend', () => (window.hasMoved = true)));

    await openTab(page, 'Reports');
    await expect(front(page)).toContainText(EARNED);
    await expect.poll(() => notYetIn(page)).toBe(0);
    await expect.poll(() => page.evaluate(() => 'hasMoved' in window)).toBe(moves);
  });
}
