import { readdirSync, readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import { LOCALES } from '@domain/locales';
import { TRANSLATIONS } from '../translations';

// A key that the code uses and English lacks is a type error. These check the rest.

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

const { en } = TRANSLATIONS;
const stemOf = (key) => key.replace(PLURAL_SUFFIX, '');
const stemsIn = (texts) => uniq(Object.keys(texts).map(stemOf)).sort();
const pluralStems = uniq(
  Object.keys(en)
    .filter((key) => PLURAL_SUFFIX.test(key))
    .map(stemOf),
);

/** A singular may spell its count out. */
const placeholdersIn = (key, text) =>
  uniq(text.match(/{{.*?}}/g) ?? [])
    .filter((placeholder) => !/_(zero|one)$/.test(key) || !placeholder.startsWith('{{count'))
    .sort();

test('every key is used', () => {
  const source = ['src', 'domain']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  expect(stemsIn(en).filter((stem) => !new RegExp(`['"]${stem}['"]`).test(source))).toEqual([]);
});

describe.each(LOCALES)('%s', (locale) => {
  const texts = TRANSLATIONS[locale];

  test('has the same keys as English, none of them blank', () => {
    expect(stemsIn(texts)).toEqual(stemsIn(en));
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  test('has each of its plural forms for whatever is counted', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const wanted = pluralStems.flatMap((stem) => pluralCategories.map((form) => `${stem}_${form}`));
    expect(wanted.filter((key) => !(key in texts))).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const differing = Object.keys(texts).filter((key) => {
      const english = en[key] ?? en[`${stemOf(key)}_other`] ?? '';
      return placeholdersIn(key, texts[key]).join() !== placeholdersIn(key, english).join();
    });
    expect(differing).toEqual([]);
  });
});
