import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sumBy } from 'es-toolkit';
import * as z from 'zod';
import { savedEntry } from '../../../test/support/savedAnswers';
import { CallFailure } from '../failure';
import { fetchAndSave, openSavedAnswers, savedAnswer } from '../savedAnswers';

const DRAFT = ['songtally:draft', '{}'];

const read = (path) => savedAnswer(path, z.string())?.answer;
const save = (path, answer) => fetchAndSave(path, async () => answer);
const fail = (path, code) => fetchAndSave(path, () => Promise.reject(new CallFailure(code))).catch(String);
const allStored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

async function launchWith(entries) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([DRAFT, ...entries]);
  await openSavedAnswers('ann');
}

test('an answer is there after a relaunch, however old it is', async () => {
  await launchWith([savedEntry('ann', '/old', 'old', 1000)]);
  await save('/new', 'new');
  await openSavedAnswers('ann');
  expect(savedAnswer('/old', z.string())).toEqual({ answer: 'old', fetchedAt: 1000 });
  expect(read('/new')).toBe('new');
});

test('the oldest answers give way at 4 MB, counted in bytes, and the draft never does', async () => {
  const large = '夜'.repeat(300_000);
  await launchWith(range(4).map((age) => savedEntry('ann', `/${age}`, large, 1000 - age)));
  await save('/3', large);
  await save('/new', large);

  expect(['/0', '/1', '/2', '/3', '/new'].filter((path) => !read(path))).toEqual(['/2']);
  const stored = await allStored();
  expect(sumBy(stored, ([, text]) => Buffer.byteLength(text))).toBeLessThan(4_000_000);
  expect(stored[0]).toEqual(DRAFT);
});

test('an answer too large for one key is shown, and its older version dropped', async () => {
  await launchWith([savedEntry('ann', '/songs', 'few')]);
  expect(await save('/songs', 'x'.repeat(2_000_000))).toHaveLength(2_000_000);
  expect(await allStored()).toEqual([DRAFT]);
});

test("damaged entries, another version's and another member's are dropped", async () => {
  const [key, text] = savedEntry('ann', '/cut', 'whole');
  await launchWith([
    [key, text.slice(0, -4)],
    [key.replace(':1:', ':0:'), text],
    savedEntry('ann', '/shape', { not: 'text' }),
    savedEntry('bob', '/bob', 'private'),
  ]);
  expect(['/cut', '/shape', '/bob'].filter(read)).toEqual([]);
  expect(await allStored()).toEqual([DRAFT]);
});

test('an answer that arrives after a change of member is saved for neither', async () => {
  await launchWith([]);
  await fetchAndSave('/late', () => openSavedAnswers('bob').then(() => 'private'));
  expect(read('/late')).toBeUndefined();
  expect(await allStored()).toEqual([DRAFT]);
});

test("a failure keeps the answer, unless it is no longer the member's", async () => {
  await launchWith([savedEntry('ann', '/song', 'shared')]);
  await fail('/song', 'internal');
  expect(read('/song')).toBe('shared');
  await fail('/song', 'not_found');
  expect(read('/song')).toBeUndefined();
});

test('a full disk does not fail the call', async () => {
  await launchWith([]);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await save('/new', 'new')).toBe('new');
});
