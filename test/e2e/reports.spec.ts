import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import { card, front, signIn } from '../support/browser';
import { importSongs, newMember, publishLines } from '../support/society';

const YEAR = new Date().getUTCFullYear() - 1;

let member;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  member = await newMember({ role: 'publisher' });
  const by = (name) => [{ name, role: 'author', percent: 100 }];
  const { 'Neon Tide': neon, 'Paper Boats': boats } = await importSongs(member, [
    { title: 'Neon Tide', shares: by('Ann Author'), tags: [{ kind: 'album', value: 'Night, 100%' }] },
    { title: 'Paper Boats', shares: by('Bob Bard') },
  ]);
  await publishLines(
    member,
    'old',
    [{ songId: boats, playedAt: `${YEAR - 1}-05`, count: 200, country: 'IT' }],
    {
      issuedOn: `${YEAR - 1}-06-01`,
    },
  );
  await publishLines(member, 'new', [
    { songId: neon, playedAt: `${YEAR}-11-04T21:14`, show: 'Noches de Radio' },
    { songId: neon, playedAt: `${YEAR}-12`, dsp: 'Spotify', count: 7, micros: 2917 },
    { songId: boats, playedAt: `${YEAR}-12`, dsp: 'Tidal', count: 4000, micros: 12_340_000 },
    ...range(120).map((minute) => ({
      songId: boats,
      playedAt: `${YEAR}-02-10T${10 + Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`,
      country: 'IT',
      channel: 'Radio Lanterna',
    })),
  ]);
  await publishLines(member, 'pounds', [{ songId: neon, playedAt: `${YEAR}-01`, country: 'GB' }], {
    currency: 'GBP',
  });
});

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const press = (within, name) => within.getByRole('button', { name }).first().click();

for (const timezoneId of ['Europe/Madrid', 'Asia/Tokyo']) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`acceptance 7: a play shows its minute, show, channel and country on a phone in ${timezoneId}`, async ({
      page,
    }) => {
      await signIn(page, member, '/reports');
      await press(card(page, 'Most played songs'), /Neon Tide/);
      await expect(front(page).getByText(`Nov 4, ${YEAR}, 21:14`)).toBeVisible();
      await expect(front(page).getByText('Onda Norte · Noches de Radio · ES')).toBeVisible();
    });
  });
}

test('a figure leads to its lines, which add up to it and page to their end', async ({ page }) => {
  await signIn(page, member, '/reports');
  await press(card(page, 'Plays by country'), 'See all');
  await press(front(page), /Italy.*120 plays.*€300\.00/);
  await expect(card(page, 'In all')).toContainText('€300.00120 plays');

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText(`Feb 10, ${YEAR}, 10:00`)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('the period, currency, tag and writer each narrow a report', async ({ page }) => {
  const earnings = front(page).getByRole('button', { name: /Earnings$/ });
  await signIn(page, member, '/reports');
  await expect(earnings).toContainText('€302.50');
  await choose(page, 'Q2');
  await expect(page.getByText('No plays reported for this period')).toBeVisible();

  await choose(page, 'Choose dates');
  await page.getByRole('dialog').getByLabel('To', { exact: true }).fill(`${YEAR}-11-04`);
  await press(page, 'Apply');
  await expect(earnings).toContainText('€2.50');

  await choose(page, 'Year');
  await choose(page, 'Earned in GBP');
  await expect(earnings).toContainText('£2.50');
  await choose(page, 'Earned in EUR');

  await page.getByRole('checkbox', { name: 'Album: Night, 100%' }).click();
  await expect(earnings).toContainText('€2.50');
  await earnings.click();
  await expect(card(page, 'In all')).toContainText('€2.501 play');
  await press(front(page), 'Back');

  await press(front(page), 'Tags and writers');
  await press(page.getByRole('dialog'), 'Clear');
  await choose(page, 'Writers');
  await page.getByRole('checkbox', { name: /Bob Bard/ }).click();
  await press(page, 'Done');
  await expect(earnings).toContainText('€300.00');
});

test('a report says what changed, and when the songs are on air', async ({ page }) => {
  await signIn(page, member, '/reports');
  const changes = card(page, 'What changed');
  await expect(changes).toContainText('counts only statements issued by');
  await expect(changes.getByRole('button', { name: /Paper Boats/ })).toContainText('200 → 120-80-40%');
  await expect(changes.getByRole('button', { name: /Neon Tide/ })).toContainText('+1New');
  await expect(card(page, 'Top shows')).toContainText('Noches de Radio');

  const hours = card(page, 'When you are on air');
  await expect(hours).toContainText('10:00–11:00 · 60 plays');
  await hours
    .getByRole('img')
    .first()
    .click({ position: { x: 36, y: 5 } });
  await expect(hours).toContainText('Mon 00:00–01:00 · 0 plays');
});

test('a quarter of the trend is read by touch and leads to its streams', async ({ page }) => {
  await signIn(page, member, '/reports');
  await choose(page, 'Online');
  const trend = card(page, 'Quarterly trend');
  await press(trend, new RegExp(`Q4 ${YEAR}.*€12\\.34`));
  await expect(card(page, 'In all')).toContainText('€12.344,007 streams');
  await expect(front(page).getByText('€0.002917')).toBeVisible();

  await press(front(page), 'Back');
  await trend
    .getByRole('img')
    .first()
    .click({ position: { x: 320, y: 60 } });
  await expect(trend.getByRole('button', { name: /in progress.*€0\.00/ })).toBeVisible();
});

test('the usage list filters by song, country and channel type, and exports what it shows', async ({
  page,
}) => {
  await signIn(page, member, '/usages');
  await press(front(page), /^Song$/);
  await page.getByRole('searchbox').fill('neon');
  await page.getByRole('radio', { name: 'Neon Tide' }).click();
  await expect(card(page, 'In all')).toContainText('€2.501 play · 7 streams£2.50');
  await page.getByRole('checkbox', { name: 'Radio' }).click();
  await press(front(page), /^Country$/);
  await page.getByRole('radio', { name: 'Spain' }).click();
  await expect(card(page, 'In all')).toHaveText('In all€2.501 play');

  const download = page.waitForEvent('download');
  await press(front(page), 'Export as CSV');
  const lines = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringContaining(`ES,${YEAR}-11-04 21:14,1,,2.5,EUR`)]);

  await press(front(page), 'Remove filter: Radio');
  await expect(card(page, 'In all')).toContainText('7 streams');
});
