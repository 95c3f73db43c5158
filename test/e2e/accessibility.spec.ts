import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { signIn } from '../support/browser';
import { furnishedMember, LONG_TITLE } from '../support/furnished';
import { newMember } from '../support/society';
import { layoutFaults } from '../tour/layoutFaults';
import { memberScenes, NEWCOMER_SCENES } from '../tour/scenes';
import { walk } from '../tour/walk';

test.use({ viewport: { width: 320, height: 1400 } });

/** The themes differ only in colour, so the second needs only the rules about that. */
const RULES = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };

async function expectAccessible(page, member, scenes) {
  await page.addInitScript(axe.source);
  await signIn(page, member);
  await walk(page, scenes, async (name) => {
    expect.soft(await layoutFaults(page), name).toEqual([]);
    for (const [colorScheme, rules] of Object.entries(RULES)) {
      await page.emulateMedia({ colorScheme });
      const violations = await page.evaluate(async (options) => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestIdleCallback);
        return (await window.axe.run({ ...options, iframes: false, resultTypes: ['violations'] })).violations;
      }, rules);
      const found = violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`,
      );
      expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
    }
  });
}

test("a member's screens pass axe in both themes, with thumb-sized controls and whole amounts", async ({
  page,
}) => {
  const member = await furnishedMember();
  const scenes = memberScenes(member.ids, LONG_TITLE);
  const routes = readdirSync('src/app/(member)', { recursive: true }).flatMap(
    (file) => /^(.*)(?<!_layout)\.tsx$/.exec(file)?.[1] ?? [],
  );
  expect(Object.keys(scenes)).toEqual(expect.arrayContaining(routes));
  await expectAccessible(page, member, scenes);
});

test('so do the empty screens and every way in', async ({ page }) =>
  expectAccessible(page, await newMember(), NEWCOMER_SCENES));
