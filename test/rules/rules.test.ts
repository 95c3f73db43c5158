import { readdirSync, readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { uniq } from 'es-toolkit';
import { deleteField, setLogLevel } from 'firebase/firestore';
import { LIMITS } from '@domain/limits';
import { LOCALES } from '@domain/locales';
import { HOST, PORTS } from '../../dev/local';

const rules = readFileSync('firestore.rules', 'utf8');

// The collections are read from the source, so that a new one is tested without anyone thinking of it.
const collectionArguments = ['functions', 'office']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => file.endsWith('.ts') && !/__tests__|node_modules/.test(file))
  .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/(?:\.collection|db\s*\.doc)\(([^)]*)\)/g)])
  .map(([, argument]) => argument);
const collections = uniq(collectionArguments.flatMap((argument) => /^'(\w+)'$/.exec(argument)?.[1] ?? []));

const PROFILE = {
  email: 'owner@example.test',
  displayName: 'Owner',
  locale: 'en',
  role: 'author',
  disabled: false,
};
/** Whatever a rule might take for a sign of ownership. */
const OWNED = {
  ownerId: 'owner',
  memberId: 'owner',
  memberIds: ['owner'],
  to: PROFILE.email,
  status: 'draft',
};
const closedPaths = collections
  .flatMap((name) => [name, `users/owner/${name}`])
  .filter((path) => path !== 'users');

const CALLERS = {
  owner: (environment) => environment.authenticatedContext('owner', { email: PROFILE.email }),
  'other member': (environment) => environment.authenticatedContext('other'),
  'signed-in stranger': (environment) => environment.authenticatedContext('stranger'),
  'signed-out stranger': (environment) => environment.unauthenticatedContext(),
  operator: (environment) => environment.authenticatedContext('clerk', { operator: true }),
};

let environment;
const databases = {};

beforeAll(async () => {
  setLogLevel('silent');
  // A project of its own, where no trigger runs.
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host: HOST, port: PORTS.firestore, rules },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = db.batch();
    for (const id of ['owner', 'other']) batch.set(db.doc(`users/${id}`), PROFILE);
    batch.set(db.doc('users/disabled'), { ...PROFILE, disabled: true });
    for (const path of closedPaths) batch.set(db.doc(`${path}/owner`), OWNED);
    await batch.commit();
  });
  for (const [caller, contextIn] of Object.entries(CALLERS))
    databases[caller] = contextIn(environment).firestore();
});

afterAll(() => environment.cleanup());

const outcomeOf = (action) =>
  action.then(
    () => 'allowed',
    ({ code }) => code,
  );

async function notDeniedIn(db, path) {
  const collection = db.collection(path);
  const outcomes = {
    get: await outcomeOf(collection.doc('owner').get()),
    list: await outcomeOf(collection.get()),
    'list own': await outcomeOf(collection.where('ownerId', '==', 'owner').get()),
    'list group': await outcomeOf(db.collectionGroup(collection.id).get()),
    create: await outcomeOf(collection.doc('stranger').set({ ...OWNED, ...PROFILE })),
    update: await outcomeOf(collection.doc('owner').update({ displayName: 'Changed' })),
    'update status': await outcomeOf(collection.doc('owner').update({ status: 'registered' })),
    delete: await outcomeOf(collection.doc('owner').delete()),
  };
  return Object.keys(outcomes).filter((action) => outcomes[action] !== 'permission-denied');
}

const accessTo = async (path) =>
  (
    await Promise.all(
      Object.entries(databases).map(async ([caller, db]) =>
        (await notDeniedIn(db, path)).map((action) => `${caller}: ${action}`),
      ),
    )
  ).flat();

test('every collection and every rule is one that these tests reach', () => {
  expect(collectionArguments.filter((argument) => !/^'\w+'$/.test(argument))).toEqual([]);
  expect(collections).toEqual(expect.arrayContaining(['users', 'mail', 'chunks']));
  expect(rules.match(/(?<=match )\S+/g)).toEqual(['/databases/{database}/documents', '/users/{uid}']);
});

test.each(closedPaths)('%s is closed to everyone', async (path) => {
  expect(await accessTo(path)).toEqual([]);
});

describe("a member's own record", () => {
  const update = (changes) => outcomeOf(databases.owner.doc('users/owner').update(changes));

  test('can be read and updated by its owner alone', async () => {
    expect(await accessTo('users')).toEqual(['owner: get', 'owner: update']);
  });

  test('takes every language and the longest name that the API takes', async () => {
    for (const locale of LOCALES) expect(await update({ locale })).toBe('allowed');
    expect(await update({ displayName: 'é'.repeat(LIMITS.nameLength) })).toBe('allowed');
  });

  test.each([
    ['a role', { role: 'publisher' }],
    ['a role beside a name', { displayName: 'Owner', role: 'publisher' }],
    ['an address', { email: 'else@example.test' }],
    ['a party name', { partyName: 'Someone Famous' }],
    ['a ledger', { ledgerId: 'of-another-member' }],
    ['a new field', { operator: true }],
    ['the removal of a field', { disabled: deleteField() }],
    ['the removal of the name', { displayName: deleteField() }],
    ['a blank name', { displayName: '  ' }],
    ['a name that is too long', { displayName: 'x'.repeat(LIMITS.nameLength + 1) }],
    ['a name that is not text', { displayName: 7 }],
    ['an unknown language', { locale: 'xx' }],
  ])('refuses %s', async (_, changes) => {
    expect(await update(changes)).toBe('permission-denied');
  });

  test('is closed to a disabled member', async () => {
    const record = environment.authenticatedContext('disabled').firestore().doc('users/disabled');
    expect(await outcomeOf(record.get())).toBe('permission-denied');
    expect(await outcomeOf(record.update({ locale: 'de' }))).toBe('permission-denied');
  });
});
