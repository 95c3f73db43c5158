import { expect, test } from '@playwright/test';
import { localIdToken } from '../../dev/backend/deployment';
import { API_URL } from '../../dev/local';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD } from '../../dev/logins';
import { signIn } from '../support/browser';
import { furnishedMember, LONG_TITLE } from '../support/furnished';
import { http, newMember } from '../support/society';
import { layoutFaults } from './layoutFaults';
import { memberScenes, NEWCOMER_SCENES, screenScenes } from './scenes';
import { walk } from './walk';

const PDF_MS = 2000;
const SMALL = { width: 320, height: 640 };
const WIDE = { width: 1024, height: 768 };

const VARIANTS = {
  dark: {},
  light: { use: { colorScheme: 'light' } },
  wide: { use: { viewport: WIDE } },
  'small-german-extreme': { use: { viewport: SMALL }, locale: 'de', isExtreme: true },
  'large-text-german-extreme': {
    use: { colorScheme: 'light' },
    locale: 'de',
    isExtreme: true,
    textScale: 1.3,
  },
};

async function sampleWriter() {
  const login = { email: SAMPLE_MEMBERS.writer.email, password: SAMPLE_PASSWORD };
  const token = await localIdToken(login);
  const get = async (path) => (await http('GET', API_URL + path, token)).body;
  const idIn = async (path, place = 0) => (await get(path)).items[place].id;
  const songId = await idIn('/songs?q=night+drive');
  const ids = {
    songId,
    certificationId: (await get(`/songs/${songId}`)).certifications[0].id,
    pendingSongId: await idIn('/songs?status=pending_signatures'),
    documentId: await idIn('/documents'),
    paymentId: await idIn('/payments', 3),
    statementId: await idIn('/statements'),
  };
  return { ...login, token, ids };
}

/** Saves the screen as it is, and where it scrolls, also at its full length. */
async function capture(page, folder, name) {
  const path = `.local/screenshots/${folder}/${name.match(/\w+/g).join('-')}`;
  // Chromium's PDF viewer does not tell when it has drawn.
  if (await page.locator('iframe').count()) await page.waitForTimeout(PDF_MS);
  await page.screenshot({ path: `${path}.png` });
  const size = page.viewportSize();
  const hidden = await page
    .getByRole('main')
    .locator('[tabindex="0"]')
    .evaluateAll((all) => Math.max(0, ...all.map((each) => each.scrollHeight - each.clientHeight)));
  if (hidden < 20 || (await page.getByRole('dialog').count()) > 0) return;
  await page.setViewportSize({ ...size, height: size.height + Math.min(hidden, 4000) });
  await page.screenshot({ path: `${path}.whole.png` });
  await page.setViewportSize(size);
}

for (const [variant, { use = {}, locale = 'en', isExtreme, textScale }] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(use);

    async function expectSoundTour(page, member, scenes) {
      await signIn(page, member);
      await http('PATCH', `${API_URL}/me`, member.token, { locale });
      async function look(name) {
        // A browser has no setting for large text, so this stands in for the phone's.
        if (textScale)
          await page.addStyleTag({
            content: `main [dir=auto], [role=dialog] [dir=auto] { zoom: ${textScale} } [data-testid=fitted] { zoom: 1 !important }`,
          });
        await capture(page, variant, name);
        expect.soft(await layoutFaults(page), name).toEqual([]);
      }
      await walk(page, scenes, look, { locale });
    }

    test('every screen', async ({ page }) => {
      const member = await (isExtreme ? furnishedMember() : sampleWriter());
      await expectSoundTour(page, member, memberScenes(member.ids, isExtreme ? LONG_TITLE : 'Low Sun'));
    });
    test('empty screens and the way in', async ({ page }) =>
      expectSoundTour(page, await newMember(), NEWCOMER_SCENES));
  });
}

const STATES = {
  loading: (route) => void route,
  failed: (route) => route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
};

for (const colorScheme of ['dark', 'light']) {
  for (const state of ['loading', 'failed', 'offline']) {
    test(`every screen, ${state}, ${colorScheme}`, async ({ page, context }) => {
      const member = await sampleWriter();
      await page.emulateMedia({ colorScheme });
      await page.route(new RegExp(`^${API_URL}/(?!me$)`), STATES[state] ?? STATES.loading);
      await signIn(page, member);
      async function look(name) {
        if (state === 'offline') {
          await context.setOffline(true);
          await page.getByRole('status').getByText('Offline').waitFor();
        }
        await capture(page, `${state}-${colorScheme}`, name);
        expect.soft(await layoutFaults(page), name).toEqual([]);
        await context.setOffline(false);
      }
      await walk(page, screenScenes(member.ids), look, { isStalled: state !== 'failed' });
    });
  }
}
