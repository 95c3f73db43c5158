import { randomFillSync } from 'node:crypto';
import { range } from 'es-toolkit';
import { LIMITS } from '../../domain/limits';
import { startInstance } from './instance';

// The emulator refuses a document over 1 MiB and a commit over this, so a write that succeeds kept within both.
const COMMIT_LIMIT = 4 * 1024 * 1024;

/** Filling a limit takes about a minute, and a slow machine must not fail for that. */
export const FILLING_MS = 600_000;

const IDEOGRAPHS = { first: 0x20000, count: 0xa6d0 };

/** Random characters of four bytes each. */
export function noise(length = LIMITS.nameLength) {
  const random = randomFillSync(new Uint32Array(length));
  return String.fromCodePoint(...random.map((number) => IDEOGRAPHS.first + (number % IDEOGRAPHS.count)));
}

export const fullTags = () => [
  { kind: 'album', value: noise() },
  { kind: 'year', value: '1999' },
  ...range(3).map(() => ({ kind: 'genre', value: noise() })),
  ...range(20).map(() => ({ kind: 'custom', value: noise(30) })),
];

/** Gives a test file an instance of the functions whose commits are weighed. */
export function watchCommits() {
  const instance = {};
  let largest;
  function onCommit(bytes) {
    largest = Math.max(largest, bytes);
    return bytes > COMMIT_LIMIT ? 'drop' : 'pass';
  }
  beforeAll(async () => void Object.assign(instance, await startInstance({ onCommit })));
  beforeEach(() => void (largest = 0));
  afterAll(() => instance.stop());

  return { instance, expectCommitsToFit: () => expect(largest).toBeLessThan(COMMIT_LIMIT) };
}

/** Lines that are worth nothing, and make a statement too large to be written in one commit. */
export const ballast = ({ songId }) =>
  range(400).map(() => ({ songId, playedAt: '2020-03', micros: 0, channel: noise(), show: noise() }));
