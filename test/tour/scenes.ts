import { mapValues } from 'es-toolkit';
import { screensOf } from '../support/furnished';

// A scene is a path to open, and what to do there. One without a path goes on from the scene before it.

const sheets = ({ songId }) => ({
  'reports online': ['/reports', (on) => on.choose('online')],
  'reports dates': [null, (on) => on.choose('chooseDates')],
  'reports tags': ['/reports', (on) => on.press('tagsAndWriters')],
  'usages filtered': [`/usages?songId=${songId}&channelType=stream`],
  'usages songs': [null, (on) => on.press('song')],
  'usages countries': ['/usages', (on) => on.press('country')],
  'repertoire selecting': ['/repertoire', (on) => on.press('selectSongs')],
  'repertoire no match': ['/repertoire', (on) => on.type('searchRepertoire', 'qqq')],
  'missing-play errors': [`/song/${songId}/missing-play`, (on) => on.press('claimSend')],
  'settings name': ['/settings', (on) => on.press('changeName')],
  'no such page': ['/nowhere'],
});

const signing = ({ pendingSongId, documentId }) => ({
  'song pending': [`/song/${pendingSongId}`],
  'document sign': [`/document/${documentId}`, (on) => on.press('signDocument')],
  'document decline': [`/document/${documentId}`, (on) => on.press('declineDocument')],
});

const wizard = (title) => ({
  'register errors': ['/register', (on) => on.press('nextStep')],
  'register parties': [
    null,
    async (on) => {
      await on.type('songTitle', title);
      await on.type('duration', '3:25');
      await on.press('nextStep');
    },
  ],
  'register party search': [null, (on) => on.press('addComposer')],
  'register release': ['/register', (on) => on.press('nextStep')],
  'register review': [null, (on) => on.press('nextStep')],
  'declaration/[slot]': [null, (on) => on.press('viewDeclaration')],
  'repertoire with draft': ['/repertoire'],
  'settings sign-out': ['/settings', (on) => on.press('signOut')],
});

export const screenScenes = (ids) => mapValues(screensOf(ids), (path) => [path]);

export const memberScenes = (ids, title) => ({
  ...screenScenes(ids),
  ...sheets(ids),
  ...signing(ids),
  ...wizard(title),
});

const EMPTY_PATHS = [
  '/',
  '/reports',
  '/payments',
  '/repertoire',
  '/usages',
  '/statements',
  '/income',
  '/claims',
  '/documents',
];

/** For a member who has nothing yet. They end signed out. */
export const NEWCOMER_SCENES = {
  ...Object.fromEntries(EMPTY_PATHS.map((path) => [`empty ${path}`, [path]])),
  gate: [
    '/settings',
    async (on) => {
      await on.page.getByRole('switch').click();
      await on.page.getByRole('button', { name: 'Succeed' }).click();
      await on.page.getByRole('switch', { checked: true }).waitFor();
      await on.page.reload();
      await on.page.getByRole('button', { name: 'Fail' }).click();
    },
  ],
  'sign-in': [null, (on) => on.press('gateUsePassword')],
  'sign-in errors': [null, (on) => on.press('signIn')],
  'sign-in forgotten': [null, (on) => on.press('forgotPassword')],
  'set-password': ['/set-password?oobCode=spent'],
};
