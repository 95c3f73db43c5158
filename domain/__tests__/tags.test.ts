import { range } from 'es-toolkit';
import { followFirstTags, readTagLabel, reviewTags, withTags } from '../tags';

const tags = (...labels) => labels.map(readTagLabel);
const numbered = (kind, count) => range(count).map((number) => ({ kind, value: `${1990 + number}` }));
const problemsOf = (typed) => reviewTags(typed, 2026).problems;

it.each(Object.entries({ album: 1, year: 1, genre: 3, custom: 20 }))(
  'a song has at most so many %s tags: %i',
  (kind, limit) => {
    expect(problemsOf(numbered(kind, limit))).toEqual([]);
    expect(problemsOf(numbered(kind, limit + 1))).toEqual([{ code: 'tooMany', kind, limit }]);
  },
);

it('drops a duplicate without notice, even from a full set', () => {
  const full = [...numbered('custom', 19), ...tags('custom:Live')];
  expect(reviewTags([...full, { kind: 'custom', value: ' LIVE ' }], 2026)).toEqual({
    tags: full,
    problems: [],
  });
});

it('counts a custom tag in characters, from 1 to 30', () => {
  const fits = (value) => problemsOf([{ kind: 'custom', value }]).length === 0;
  expect([' ', 'x', '🎸'.repeat(30), 'x'.repeat(31)].map(fits)).toEqual([false, true, true, false]);
});

it('takes a year from 1900 to next year', () => {
  const years = ['1899', '1900', '2027', '2028', '2e3', '2000.0'];
  expect(years.filter((year) => problemsOf(tags(`year:${year}`)).length === 0)).toEqual(['1900', '2027']);
});

it('reads a label whose value has a colon, and no unknown kind', () => {
  expect(tags('album:Live: 1999', 'mood:calm', 'album: ')).toEqual([
    { kind: 'album', value: 'Live: 1999' },
    null,
    null,
  ]);
});

it('lets an added album replace the old one, and an added genre join the others', () => {
  expect(withTags(tags('album:A', 'genre:Pop'), tags('album:B', 'genre:Rock'))).toEqual(
    tags('genre:Pop', 'album:B', 'genre:Rock'),
  );
});

it("follows a song's first tags only in the kinds that the member has not changed", () => {
  const before = tags('album:A', 'genre:Pop', 'year:2000');
  const own = tags('album:A', 'genre:Jazz', 'custom:Live');
  expect(followFirstTags(own, before, tags('album:B', 'genre:Rock', 'year:2001'))).toEqual(
    tags('album:B', 'genre:Jazz', 'custom:Live'),
  );
});
