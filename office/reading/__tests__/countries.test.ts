import { COUNTRY_CODES, countryName } from '@domain/countries';
import { LOCALES } from '@domain/locales';
import { countryField } from '../fields/countries';
import { faultNaming, readCells } from './cells';

test.each([
  ['DE', ['de', 'DEU', 'GERMANY', 'Deutschland', 'Allemagne', 'Alemania', 'Germania']],
  ['GB', ['UK', 'U.K.', 'Great Britain', 'The United Kingdom']],
  ['US', ['U.S.A.', 'United States', 'Etats-Unis']],
  ['CI', ['Côte d’Ivoire', "Cote d'Ivoire", 'Ivory Coast']],
  ['KN', ['St. Kitts & Nevis', 'Saint Kitts and Nevis']],
  ['NA', ['NA', 'Namibia']],
  ['AD', ['AND']],
  ['ZZ', ['N/A', 'n.a.', 'Unknown', '(unreported)', 'WORLDWIDE', 'Rest of World', 'Unknown territory', 'ZZ']],
])('%s has its spellings', (code, cells) =>
  expect(readCells(countryField, cells)).toEqual(cells.map(() => code)),
);

test.each(['Congo', 'Europe', 'QQ', 'N-A', '?'])('%p names no one country', (cell) => {
  expect(readCells(countryField, [cell])).toEqual([faultNaming('--alias country:')]);
});

test.each(LOCALES)('no name in %s is read as another country', (locale) => {
  const read = readCells(
    countryField,
    COUNTRY_CODES.map((code) => countryName(code, locale)),
  );
  expect(COUNTRY_CODES.filter((code, index) => !read[index].fault && read[index] !== code)).toEqual([]);
});
