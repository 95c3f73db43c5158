import '@/i18n/setup';
import { execFileSync } from 'node:child_process';
import { ExpoRoot, router } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen, waitFor } from 'expo-router/testing-library';
import { phoneParts } from '@/device/phone/parts';
import { handIn } from '@/services/handedIn';
import { queryClient } from '@/services/queries';
import { LOCAL_SETTINGS } from '../../dev/local';

/** What each screen shows only once its data is in. */
const SIGNS = {
  '(tabs)/index': /Next payment/,
  '(tabs)/reports': /Plays by country/,
  '(tabs)/payments': /History/i,
  '(tabs)/repertoire': /3 songs/,
  '(tabs)/settings': /What data is kept/,
  usages: /In all/,
  'ranking/[by]': /3,950,617,284 streams/,
  'payment/[id]/index': /Withholding tax/,
  'payment/[id]/advice': 'pdf',
  statements: /S3/,
  'statement/[id]': /By source/,
  income: /Net/,
  'song/[id]/index': /Ownership chain/,
  'song/[id]/tags': /Custom tags/,
  'song/[id]/certification/[certificationId]': 'pdf',
  'song/[id]/missing-play': /Radio or TV channel/,
  claims: /Awaiting answer/,
  register: /Step 1 of 4/,
  documents: /Waiting for you/,
  'document/[id]': 'pdf',
};

const PATIENCE = { timeout: 30_000 };
/** The sheets' mock keeps them all open. */
const BEHIND_SHEETS = { includeHiddenElements: true };

/** The Admin SDK does not load among a phone's modules, so the member is made by another process. */
function furnish() {
  const script = `const { furnishedMember, screensOf } = require('./test/support/furnished');
    furnishedMember().then((member) => console.log(JSON.stringify({ ...member, paths: screensOf(member.ids) })));`;
  return JSON.parse(execFileSync('node', ['--import', 'tsx', '--eval', script]));
}

function launchWith(settings) {
  handIn({ settings, device: phoneParts });
  // renderRouter would turn on fake timers, under which no real call is answered.
  render(<ExpoRoot context={getMockContext('./src/app')} location="/" />);
}

afterAll(() => queryClient.clear());

it('says which settings are missing', async () => {
  launchWith({ projectId: 'some-project', apiKey: '' });
  expect(await screen.findByText(/missing or wrong: apiKey, apiUrl/, {}, PATIENCE)).toBeOnTheScreen();
});

it("signs in and renders every screen with the phone's own parts", async () => {
  const { email, password, paths } = furnish();
  launchWith(LOCAL_SETTINGS);
  fireEvent.changeText(await screen.findByLabelText('E-mail', {}, PATIENCE), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('tab', { name: 'Dashboard' }, PATIENCE);

  for (const [route, path] of Object.entries(paths)) {
    act(() => router.navigate(path));
    const find = () =>
      SIGNS[route] === 'pdf'
        ? screen.UNSAFE_getAllByType(phoneParts.PdfView)
        : screen.getAllByText(SIGNS[route], BEHIND_SHEETS);
    expect(await waitFor(find, PATIENCE)).not.toHaveLength(0);
    if (!route.startsWith('(tabs)')) act(() => router.back());
  }
}, 300_000);
