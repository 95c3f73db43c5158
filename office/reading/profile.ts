import { readFile, writeFile } from 'node:fs/promises';
import { attempt, merge, omit } from 'es-toolkit';
import * as z from 'zod';
import { Refusal } from '@domain/refusal';
import { DATE_ORDERS, DECIMAL_MARKS, type ReadingOptions } from './options';

const textByName = z.record(z.string(), z.union([z.string(), z.number().transform(String)]));

const profileSchema = z.strictObject({
  version: z.literal(1).default(1),
  map: textByName.default({}),
  set: textByName.default({}),
  alias: z.record(z.string(), textByName).default({}),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimal: z.enum(DECIMAL_MARKS).optional(),
  sheet: z.string().optional(),
});
/** How one source writes its files. */
export type SourceProfile = z.output<typeof profileSchema>;

async function keptProfile(path: string | undefined): Promise<SourceProfile> {
  const text = path ? new TextDecoder().decode(await readFile(path)) : '{}';
  const [syntax, json] = attempt<unknown, Error>(() => JSON.parse(text));
  const { data, error } = profileSchema.safeParse(json);
  if (data) return data;
  throw new Refusal('invalid', `${path} is not a profile: ${syntax?.message ?? z.prettifyError(error)}`);
}

function split(typed: string, mark: string, usage: string): [string, string] {
  const at = typed.indexOf(mark);
  if (at < 0) throw new Refusal('invalid', `"${typed}" lacks its "${mark}". Write ${usage}.`);
  return [typed.slice(0, at).trim(), typed.slice(at + 1)];
}

/** The kept profile, if any, with the typed options laid over it. */
export async function profileOf(options: ReadingOptions, fieldNames: string[]): Promise<SourceProfile> {
  const { map = [], set = [], alias = [], dateOrder, decimal, sheet } = options;
  const kept = await keptProfile(options.profile);
  const columns = Object.fromEntries(map.map((typed) => split(typed, '=', '--map FIELD=COLUMN')));
  const profile: SourceProfile = merge(
    { ...kept, set: omit(kept.set, Object.keys(columns)) },
    {
      map: columns,
      set: Object.fromEntries(set.map((typed) => split(typed, '=', '--set FIELD=VALUE'))),
      dateOrder,
      decimal,
      sheet,
    },
  );
  for (const typed of alias) {
    const usage = '--alias FIELD:FROM=TO';
    const [field, pair] = split(typed, ':', usage);
    merge(profile.alias, { [field]: Object.fromEntries([split(pair, '=', usage)]) });
  }

  const named = Object.keys({ ...profile.map, ...profile.set, ...profile.alias });
  const unknown = named.find((name) => !fieldNames.includes(name));
  if (unknown !== undefined) {
    throw new Refusal('invalid', `There is no field "${unknown}". The fields are ${fieldNames.join(', ')}.`);
  }
  if (options.saveProfile) await writeFile(options.saveProfile, `${JSON.stringify(profile, null, 2)}\n`);
  return profile;
}
