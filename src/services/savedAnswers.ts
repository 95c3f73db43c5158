import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

// Answers on the device, one key each. They are read in before the first screen, so that it opens at once.

const entrySchema = z.object({ fetchedAt: z.number(), answer: z.unknown() });

let prefix: string | null = null;
let entries = new Map<string, string | null>();

export async function openSavedAnswers(memberId: string | null) {
  const own = memberId && `songtally:answers:1:${memberId}:`;
  const keys = own ? (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(own)) : [];
  entries = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  prefix = own;
}

export function savedAnswer<Answer>(path: string, schema: z.ZodType<Answer>) {
  const [, entry] = attempt(() => {
    const { fetchedAt, answer } = entrySchema.parse(JSON.parse(entries.get(prefix + path) ?? ''));
    return { fetchedAt, answer: schema.parse(answer) };
  });
  return entry ?? undefined;
}

/** Fetches an answer, and saves it for the member who asked. */
export async function fetchAndSave<Answer>(path: string, fetchAnswer: () => Promise<Answer>) {
  const asker = prefix;
  const answer = await fetchAnswer();
  if (asker && asker === prefix) {
    const entry = JSON.stringify({ fetchedAt: Date.now(), answer });
    entries.set(asker + path, entry);
    void AsyncStorage.setItem(asker + path, entry);
  }
  return answer;
}
