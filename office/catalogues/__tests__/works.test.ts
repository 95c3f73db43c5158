import { temporaryFile } from '../../../test/support/commandLine';
import { readCatalogue } from '../works';

const USUAL = { work_code: 'K-1', title: 'Low Tide', party: 'Writer One', role: 'author', share: '100' };

/** Each line is the cells in which it differs from the usual one. */
function read(lines) {
  const header = Object.keys(Object.assign({}, USUAL, ...lines));
  const rows = lines.map((line) => header.map((name) => ({ ...USUAL, ...line })[name]));
  return readCatalogue(
    temporaryFile('works.tsv', [header, ...rows].map((row) => row.join('\t')).join('\n')),
    {},
  );
}
const sharesOf = async (lines) =>
  (await read(lines))[0].shares.map(({ role, percent }) => `${role} ${percent}`);

test("gathers a work's rows wherever they stand, with its details from any of them", async () => {
  const works = await read([
    {
      ipi: '199',
      share: '62,5 %',
      iswc: 't0345246801',
      isrc: 'US-S1Z-99-00001; uss1z9900002',
      duration: '3:25',
    },
    { work_code: 'K-2', title: 'Intro', iswc: 'N/A' },
    {
      work_code: 'k1',
      title: '',
      party: 'Writer Two',
      role: 'Lyricist',
      share: '37.5',
      album: 'Coast',
      genre: 'Pop; Folk',
      release_year: '1999-05-01',
    },
  ]);
  expect(works.map(({ title }) => title)).toEqual(['Low Tide', 'Intro']);
  expect(works[0]).toEqual({
    workCode: 'K-1',
    title: 'Low Tide',
    iswc: 'T-034.524.680-1',
    isrcs: ['USS1Z9900001', 'USS1Z9900002'],
    durationSec: 205,
    genre: 'Pop',
    tags: [
      { kind: 'album', value: 'Coast' },
      { kind: 'genre', value: 'Pop' },
      { kind: 'genre', value: 'Folk' },
      { kind: 'year', value: '1999' },
    ],
    shares: [
      { name: 'Writer One', ipiNumber: '00000000199', role: 'author', percent: 62.5 },
      { name: 'Writer Two', role: 'author', percent: 37.5 },
    ],
  });
});

test.each(['33.33', '33.333', '0.333333'])('takes composer-only thirds written as %s', async (share) => {
  const lines = ['A', 'B', 'C'].map((party) => ({ party, role: 'C', share }));
  expect(await sharesOf(lines)).toEqual(lines.map(() => 'composer 33.33'));
});

test('codes that a program took for numbers are restored, unless digits were lost', async () => {
  const works = await read([
    { work_code: '7.0', ipi: '199.0' },
    { work_code: '70.0', ipi: '1.99E+02' },
  ]);
  expect(works.map(({ workCode, shares }) => `${workCode} ${shares[0].ipiNumber}`)).toEqual([
    '7 00000000199',
    '70 00000000199',
  ]);
  expect(await read([{ work_code: '7.0' }, { work_code: '7.1' }])).toMatchObject([{ workCode: '7.0' }, {}]);
  await expect(read([{ work_code: '1.23457E+11' }])).rejects.toThrow('rounded by a spreadsheet');
});

test('a composer/author has the share in both groups', async () => {
  expect(await sharesOf([{ role: 'CA' }])).toEqual(['composer 100', 'author 100']);
});

test('shares that are repeated for each recording count once', async () => {
  const [work] = await read([{ isrc: 'USS1Z9900001' }, { isrc: 'USS1Z9900002' }]);
  expect([work.isrcs.length, work.shares.length]).toEqual([2, 1]);
});

test('durations that a spreadsheet took for times of day are minutes and seconds', async () => {
  const durationsOf = async (cells) =>
    (await read(cells.map((duration) => ({ work_code: duration, duration })))).map(
      (work) => work.durationSec,
    );
  expect(await durationsOf(['03:25:00', '00:45:00'])).toEqual([205, 45]);
  expect(await durationsOf(['00:03:25', '00:45:00'])).toEqual([205, 2700]);
});

test.each([
  [
    [{ share: '60' }, { party: 'B', share: '30' }],
    /"share": Shares must total 100%.*line 2: "K-1: authors have 90%"/s,
  ],
  [[{ share: '50' }, { share: '50', party: 'WRITER ONE' }], 'only once per role'],
  [[{}, { party: 'B', share: '0' }], 'more than 0%'],
  [[{ share: 'half' }], /1 fault.*not a percentage/s],
  [[{ role: 'drummer' }], '--alias role:'],
  [[{ title: '' }], '"title": empty'],
  [[{}, { role: 'composer', title: 'High Tide' }], /same work code.*line 3/s],
  [[{ iswc: 'T0345246801' }, { work_code: 'K-2', iswc: 'T0345246801' }], /earlier work.*line 3/s],
  [[{ iswc: 'T0345246802', isrc: 'USS1Z99A0001', ipi: '198', duration: '3:75' }], '4 faults'],
  [[{ release_year: '1899' }], '"release_year": The release year must be'],
  [[{ genre: 'A;B;C;D' }], '"genre": A song can have at most 3'],
])('%j is refused', (lines, cause) => expect(read(lines)).rejects.toThrow(cause));

test('more works than a member can have are refused', async () => {
  const lines = Array.from({ length: 50_001 }, (_, index) => ({ work_code: index }));
  await expect(read(lines)).rejects.toThrow('50,000 songs');
});
