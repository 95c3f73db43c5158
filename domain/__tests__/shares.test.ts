import { range, sum } from 'es-toolkit';
import { equalShares, importShareProblems, readShare, registrationShareProblems } from '../shares';

const group = (role, ...shares) =>
  shares.map((hundredths, index) => ({ role, hundredths, partyKey: `party ${index}` }));

it.each([
  ['33.33', 3333],
  ['33,33', 3333],
  [' 33.33 % ', 3333],
  ['100', 10_000],
  ['.5', 50],
  ['50,', 5000],
  ['1.15', 115],
  ['12.500', 1250],
  ['33.333', null],
  ['-5', null],
  ['1e2', null],
  ['3 3', null],
  ['', null],
])('reads the share "%s" as %s', (text, hundredths) => {
  expect(readShare(text)).toBe(hundredths);
});

it('splits equally to exactly 100%, the first parties getting the odd hundredths', () => {
  expect(equalShares(3)).toEqual([3334, 3333, 3333]);
  for (const shares of range(1, 51).map(equalShares)) {
    expect(sum(shares)).toBe(10_000);
    expect(shares[0] - shares.at(-1)).toBeLessThanOrEqual(1);
  }
});

it.each([
  ['one party in two roles', [...group('author', 6000, 4000), ...group('composer', 10_000)], []],
  ['99.99%', group('author', 3333, 3333, 3333), [{ code: 'totalWrong', role: 'author' }]],
  [
    'a second group that falls short',
    [...group('author', 10_000), ...group('publisher', 5000)],
    [{ code: 'totalWrong', role: 'publisher' }],
  ],
  ['no author', group('composer', 10_000), [{ code: 'authorMissing', role: 'author' }]],
  ['a share of nothing', group('author', 10_000, 0), [{ code: 'shareOutOfRange', role: 'author' }]],
  ['110% and -10%', group('author', 11_000, -1000), [{ code: 'shareOutOfRange', role: 'author' }]],
  [
    'one party twice',
    [...group('author', 5000), ...group('author', 5000)],
    [{ code: 'partyRepeated', role: 'author' }],
  ],
  ['50 parties', group('author', ...equalShares(50)), []],
  ['51 parties', group('author', ...equalShares(51)), [{ code: 'tooManyParties' }]],
])('judges a registration with %s', (_, shares, problems) => {
  expect(registrationShareProblems(shares)).toEqual(problems);
});

it('imports a work without an author, and a group within 0.06 of 100', () => {
  expect(importShareProblems(group('composer', 9994))).toEqual([]);
  expect(importShareProblems(group('composer', 5003, 5003))).toEqual([]);
  expect(importShareProblems(group('composer', 9993))).toEqual([{ code: 'totalWrong', role: 'composer' }]);
});
