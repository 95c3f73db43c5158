import * as z from 'zod';
import { ALL_TIME, FIRST_YEAR, isWithin, LAST_YEAR, type Period } from '../calendar';
import { isCountry } from '../countries';
import { readIpi, readIsrc, readIswc } from '../identifiers';
import { LIMITS } from '../limits';
import { isCurrency } from '../money';
import { readTagLabel, TAG_KINDS } from '../tags';
import { characterCount, tidyText } from '../text';

/** Text that one of the domain's readers turns into its stored form. */
const readAs = <Value>(read: (text: string) => Value | null, expected: string) =>
  z
    .string()
    .max(LIMITS.reasonLength)
    .transform((text, context) => {
      const value = read(text);
      if (value === null) context.addIssue({ code: 'custom', message: `"${text}" is not ${expected}` });
      return value ?? z.NEVER;
    });

const textUpTo = (length: number) =>
  z
    .string()
    .overwrite(tidyText)
    .refine((text) => text !== '' && characterCount(text) <= length, `must have 1 to ${length} characters`);

export const nameSchema = textUpTo(LIMITS.nameLength);
export const reasonSchema = textUpTo(LIMITS.reasonLength);
/** The society's own name for a statement, payment or work. */
export const referenceSchema = textUpTo(LIMITS.referenceLength);

/** Safe as a Firestore document's name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'is not an id');
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const dateSchema = z.iso
  .date('must be a date such as 2026-03-31')
  .refine((date) => isWithin(date, ALL_TIME), `must be from ${FIRST_YEAR} to ${LAST_YEAR}`);
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'is not an ISO 4217 currency');
export const countrySchema = z.string().trim().toUpperCase().refine(isCountry, 'is not an ISO 3166 country');

export const iswcSchema = readAs(readIswc, 'a valid ISWC');
export const isrcSchema = readAs(readIsrc, 'a valid ISRC');
export const ipiSchema = readAs(readIpi, 'a valid IPI name number');

/** How the back office names a member. */
export const memberKeySchema = z.union([emailSchema, ipiSchema], 'must be an e-mail address or a valid IPI');

export const tagSchema = z.object({ kind: z.enum(TAG_KINDS), value: z.string() });
export const moneySchema = z.object({ currency: z.string(), amountCents: z.int() });
export type Money = z.infer<typeof moneySchema>;

/** A query parameter that may be left out or repeated. */
export const repeated = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .union([z.string(), z.array(z.string())])
    .default([])
    .transform((values) => [values].flat() as z.input<Item>[])
    .pipe(z.array(item).max(100));

/** Tags of one kind widen a filter and kinds narrow it. Parties count as one more kind. */
export const songFilterFields = {
  tag: repeated(readAs(readTagLabel, 'a tag such as album:Night Drive')),
  party: repeated(idSchema),
};

export const periodInOrder = z.refine<Partial<Period>>(({ from, to }) => !from || !to || from <= to, {
  message: 'must not be before "from"',
  path: ['to'],
});

export const cursorField = { cursor: z.string().max(2000).optional() };

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const noFields = z.object({});
export const byId = z.object({ id: idSchema });
