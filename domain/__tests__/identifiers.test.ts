import { readIpi, readIsrc, readIswc } from '../identifiers';

it.each([
  ['T-034.524.680-1', 'T-034.524.680-1'],
  [' t 034524680 1', 'T-034.524.680-1'],
  ['T–034.524.680–1', 'T-034.524.680-1'],
  ['T-034.524.680-2', null],
  ['0345246801', null],
])('reads the ISWC "%s" as %s', (text, iswc) => {
  expect(readIswc(text)).toBe(iswc);
});

it.each([
  ['199', '00000000199'],
  ['00000000199', '00000000199'],
  ['123.456.789.93', '12345678993'],
  ['12345677700', '12345677700'],
  ['198', null],
  ['00000000000', null],
  ['', null],
])('reads the IPI "%s" as %s', (text, ipi) => {
  expect(readIpi(text)).toBe(ipi);
});

it.each([
  ['US-S1Z-99-00001', 'USS1Z9900001'],
  ['gx26j2400002', 'GX26J2400002'],
  ['USS1Z99A0001', null],
])('reads the ISRC "%s" as %s', (text, isrc) => {
  expect(readIsrc(text)).toBe(isrc);
});
