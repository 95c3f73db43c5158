import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

let folder;
const start = async (...args) =>
  (await promisify(execFile)('node', ['office/start.js', `${folder}/entry.ts`, ...args])).stdout.trim();

beforeEach(() => {
  mkdirSync('.local', { recursive: true });
  folder = mkdtempSync('.local/start-');
  writeFileSync(`${folder}/word.ts`, "export const word: string = 'first';");
  writeFileSync(
    `${folder}/entry.ts`,
    "import { word } from './word'; console.log(word, ...process.argv.slice(2));",
  );
});
afterEach(() => [folder, `.local/bundles/${folder}`].forEach((path) => rmSync(path, { recursive: true })));

test('a change to a source shows in the very next run', async () => {
  expect(await start('--json')).toBe('first --json');
  writeFileSync(`${folder}/word.ts`, "export const word: string = 'second';");
  expect(await start('--json')).toBe('second --json');
});

test('commands that start together each find a whole bundle', async () => {
  expect(await Promise.all(['a', 'b', 'c'].map((name) => start(name)))).toEqual([
    'first a',
    'first b',
    'first c',
  ]);
});
