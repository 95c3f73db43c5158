import { expect, test } from '@playwright/test';
import { TRANSLATIONS } from '../../src/i18n/translations';

/** A tour is long, and each of its steps has a limit of its own. */
const TOUR_MS = 900_000;

/** Waits until the page's boxes have stood still for a few idle frames. */
const stillness = (page) =>
  page.evaluate(async () => {
    const boxes = () =>
      JSON.stringify(
        [...document.querySelectorAll('[role], button')].map((each) => each.getBoundingClientRect()),
      );
    for (let last, still = 0; still < 5;) {
      await new Promise(requestAnimationFrame);
      // Tabs that are being drawn ahead hold back what follows a measurement.
      await new Promise(requestIdleCallback);
      const now = boxes();
      [last, still] = [now, now === last ? still + 1 : 0];
    }
  });

/** Goes through scenes, and calls `look` with each one's name once it has come to rest. */
export async function walk(page, scenes, look, { locale = 'en', isStalled = false } = {}) {
  test.setTimeout(TOUR_MS);
  const named = (key) => ({ name: TRANSLATIONS[locale][key], exact: true });
  const on = {
    page,
    press: (key) => page.getByRole('button', named(key)).first().click(),
    choose: (key) => page.getByRole('radio', named(key)).click(),
    type: (key, text) => page.getByLabel(named(key).name, { exact: true }).fill(text),
  };
  for (const [name, [path, act]] of Object.entries(scenes)) {
    if (path) await page.goto(path);
    await act?.(on);
    await page.getByRole('main').first().waitFor();
    await stillness(page);
    if (!isStalled)
      await expect(
        page.getByRole('progressbar', named('loading')).and(page.locator(':not(:has(svg))')),
      ).toHaveCount(0);
    await stillness(page);
    await look(name);
  }
}
