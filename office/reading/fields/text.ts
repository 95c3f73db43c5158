import { memberKeySchema } from '@domain/calls/fields';
import { LIMITS } from '@domain/limits';
import { characterCount, foldText } from '@domain/text';
import { plainField, Unreadable, type Field } from '../field';

const WITH_EXPONENT = /^(\d)[.,](\d+)e\+?(\d+)$/i;
const ROUNDED = new Unreadable('rounded by a spreadsheet. Use the file as its source wrote it');

/** What two spellings of a heading or keyword have in common: its letters and digits. */
export const wordKey = (text: string) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

export function textField(maxLength: number = LIMITS.nameLength): Field<string> {
  const tooLong = new Unreadable(`longer than ${maxLength} characters`);
  return { readerFor: () => (cell) => (characterCount(String(cell)) > maxLength ? tooLong : String(cell)) };
}

/** Takes what files write for "none" as an empty cell. */
export const orPlaceholder = <Value>(field: Field<Value>): Field<Value | null> => ({
  readerFor(cells, conventions) {
    const read = field.readerFor(cells, conventions);
    return (cell) => (/^([Nn]\/[Aa]|NULL|[-–—]+)$/.test(String(cell)) ? null : read(cell));
  },
});

/** `199.0` or `1.99E+02` as `199`; nothing where the exponent has cost digits. */
function digitsOf(text: string) {
  const [, first, rest = '', exponent] = WITH_EXPONENT.exec(text) ?? [];
  return rest.length === Number(exponent) ? `${first}${rest}` : /^(\d+)\.0$/.exec(text)?.[1];
}

/** Restores a column of codes that some program took for numbers. Without its point, `199.0` is another code. */
export const asCodes = <Value>(field: Field<Value>): Field<Value> => ({
  readerFor(cells, conventions) {
    const read = field.readerFor(cells, conventions);
    const wereNumbers = cells.map(String).every((text) => !/^\d+\.\d+$/.test(text) || digitsOf(text));
    return (cell) => {
      const code = (wereNumbers && digitsOf(String(cell))) || String(cell);
      return WITH_EXPONENT.test(code) ? ROUNDED : read(code);
    };
  },
});

/** One of a few keywords, each with the other words that files have for it. */
export function keywordField<Keyword extends string>(name: string, synonyms: Record<Keyword, string[]>) {
  const keywords = Object.keys(synonyms) as Keyword[];
  return plainField(
    (text) =>
      keywords.find((keyword) => [keyword, ...synonyms[keyword]].map(wordKey).includes(wordKey(text))),
    `one of ${keywords.join(', ')}. Translate it with --alias ${name}:FROM=TO`,
  );
}

/** A member's e-mail address or IPI, in its stored form. */
export const memberField = asCodes(
  plainField((text) => memberKeySchema.safeParse(text).data, 'an e-mail address or a valid IPI'),
);
