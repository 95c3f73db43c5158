import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, noop, partition, sortBy } from 'es-toolkit';
import * as z from 'zod';
import { failureCodeOf } from './failure';

// Answers on the device, one key each. They are read in before the first screen, so that it opens at once.
// They can all be fetched again, so storage that fails costs only the offline view.

const ALL_ANSWERS = 'songtally:answers:';
const VERSION = 1;
/** Android gives an app 6 MB in all, which must leave room for the draft, and 2 MB a key. */
const MOST_BYTES = { inAll: 4_000_000, each: 1_000_000 };

const entrySchema = z.object({ fetchedAt: z.number(), answer: z.unknown() });

let prefix: string | null = null;
/** Oldest first. */
const entries = new Map<string, { text: string; bytes: number }>();

/** Saves parsing megabytes at launch. */
const fetchedAtIn = (text: string | null) => Number(/"fetchedAt":(\d+)/.exec(text ?? '')?.[1] ?? 0);

function drop(key: string) {
  entries.delete(key);
  AsyncStorage.removeItem(key).catch(noop);
}

function holdAsNewest(key: string, text: string) {
  const bytes = new TextEncoder().encode(key + text).length;
  entries.delete(key);
  if (bytes > MOST_BYTES.each) drop(key);
  else entries.set(key, { text, bytes });
}

function dropOldest() {
  let bytes = 0;
  for (const [key, entry] of [...entries].reverse()) {
    bytes += entry.bytes;
    if (bytes > MOST_BYTES.inAll) drop(key);
  }
}

/** Removes every other member's and version's answers, and reads those that remain. */
async function keepOnly(own: string | null) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ALL_ANSWERS));
  const [kept, foreign] = partition(keys, (key) => own !== null && key.startsWith(own));
  if (foreign.length > 0) await AsyncStorage.multiRemove(foreign);
  return kept.length > 0 ? AsyncStorage.multiGet(kept) : [];
}

export async function openSavedAnswers(memberId: string | null) {
  const own = memberId && `${ALL_ANSWERS}${VERSION}:${memberId}:`;
  prefix = null;
  entries.clear();
  const stored = await keepOnly(own).catch(() => []);
  for (const [key, text] of sortBy(stored, [([, text]) => fetchedAtIn(text)])) holdAsNewest(key, text ?? '');
  dropOldest();
  prefix = own;
}

export const dropSavedAnswers = () => [...entries.keys()].forEach(drop);

export function savedAnswer<Answer>(path: string, schema: z.ZodType<Answer>) {
  const held = entries.get(prefix + path);
  if (!held) return undefined;
  const [, entry] = attempt(() => {
    const { fetchedAt, answer } = entrySchema.parse(JSON.parse(held.text));
    return { fetchedAt, answer: schema.parse(answer) };
  });
  if (!entry) drop(prefix + path);
  return entry ?? undefined;
}

export function saveAnswer(path: string, answer: unknown) {
  if (prefix === null) return;
  const key = prefix + path;
  const text = JSON.stringify({ fetchedAt: Date.now(), answer });
  holdAsNewest(key, text);
  dropOldest();
  if (entries.has(key)) AsyncStorage.setItem(key, text).catch(noop);
}

/** Fetches an answer, and saves it for the member who asked. What is no longer theirs is dropped. */
export async function fetchAndSave<Answer>(path: string, fetchAnswer: () => Promise<Answer>) {
  const asker = prefix;
  try {
    const answer = await fetchAnswer();
    if (asker === prefix) saveAnswer(path, answer);
    return answer;
  } catch (error) {
    if (failureCodeOf(error) === 'not_found') drop(asker + path);
    throw error;
  }
}
