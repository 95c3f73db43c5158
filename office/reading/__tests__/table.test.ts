import { truncateSync } from 'node:fs';
import { range, sum } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import { temporaryFile } from '../../../test/support/commandLine';
import { required } from '../field';
import { amountField } from '../fields/numbers';
import { textField } from '../fields/text';
import { clockField, playTimeField } from '../fields/times';
import { FILE_LIMITS } from '../limits';
import { readTable } from '../table';

const fields = {
  title: textField(),
  played_at: required(playTimeField),
  amount: required(amountField),
  time: clockField,
};
const HEADER = 'title,played_at,amount\n';
const LINES = 'Low Tide,2024-11-23,1.25\nÜber,2024-11,2.5\n';
const CLEAN = ['Low Tide 2024-11-23 1.25', 'Über 2024-11 2.5'];

async function read(content, options = {}, name = 'file.csv') {
  const { length, columns, refuseIfFaulty } = await readTable(
    temporaryFile(name, content),
    { fields },
    options,
  );
  refuseIfFaulty();
  const cellsOf = (row) => Object.values(columns).map(({ at }) => at(row)?.decimal ?? at(row));
  return range(length).map((row) => cellsOf(row).join(' ').trim());
}

test.each(
  Object.entries({
    'a byte-order mark and Windows line ends': `\uFEFF${HEADER}${LINES}`.replaceAll('\n', '\r\n'),
    'tabs and bare returns': (HEADER + LINES).replaceAll(',', '\t').replaceAll('\n', '\r'),
    'two kinds of line end': HEADER.replace('\n', '\r\n') + LINES,
    'another header and extra columns':
      'AMOUNT ,Note,"Played\nAt",Title\n1.25,x,2024-11-23,Low Tide\n2.5,,2024-11,Über',
    'title rows with commas above semicolons':
      'Sales, all stores, all lands\n\nTitle;Q4\ntitle;played_at;amount\nLow Tide;Nov 23, 2024;1,25\nÜber;Nov, 2024;2,5',
    'empty rows and a repeated header': `${HEADER},,\n  \n${LINES.replace('\n', `\n\n${HEADER}`)},,\n`,
    'a second file joined to it': `\uFEFF${HEADER}${LINES.replace('\n', '\n\uFEFF"title",played_at,amount\n')}`,
    'a separator at the end of the header': HEADER.replace('\n', ',\n') + LINES,
    'a separator at the end of each line': HEADER + LINES.replaceAll('\n', ',\n'),
    'stray spaces and decomposed accents': `${HEADER}" Low\n\u00A0Tide ", 2024-11-23 , 1.25\nU\u0308ber,2024-11,2.5`,
    'a total and a footnote': `${HEADER}${LINES}Grand total:,,3.75\n\nEnd of report`,
    'a total without a label, on top': `${HEADER},,3.75\n${LINES}`,
    subtotals: `${HEADER}${LINES.replace('\n', '\nLow Tide total,,1.25\n')}Summe Über,,2.50\nTotale,,3.75`,
  }),
)('a file with %s reads as the clean one', async (_, content) => expect(await read(content)).toEqual(CLEAN));

test('a song may be called Total', async () => {
  expect(await read(`${HEADER}${LINES}Total,2024-11,3.75`)).toHaveLength(3);
  expect(await read('title,amount\nLow Tide,1\nTotal Calm,1', { set: ['played_at=2024-11'] })).toHaveLength(
    2,
  );
});

test('a total may be rounded to cents, but no further', async () => {
  expect(await read(`${HEADER}Low Tide,2024-11,7.536\nTotal,,7.54`)).toHaveLength(1);
  await expect(read(`${HEADER}Low Tide,2024-11,7.536\nTotal,,7.5`)).rejects.toThrow('the lines make 7.536');
});

test('lines and letters that straddle the pieces of a large file stay whole', async () => {
  const lines = await read(HEADER + '"Über, 東京\r\n東京",2024-11,2.5\r\n'.repeat(90_000));
  expect([lines.length, ...new Set(lines)]).toEqual([90_000, 'Über, 東京 東京 2024-11 2.5']);
});

test('a column of ever new figures keeps each, and its total is checked', async () => {
  const amounts = range(60_000);
  const lines = amounts.map((amount) => `A,2024-11,${amount}\n`).join('');
  expect((await read(`${HEADER}${lines}Total,,${sum(amounts)}`)).at(-1)).toBe('A 2024-11 59999');
});

test.each([
  ['Windows-1252', Buffer.from(HEADER + LINES, 'latin1'), 'save it as "CSV UTF-8"'],
  ['UTF-16', Buffer.from(`${HEADER}Low Tide,2024-11,1`, 'utf16le'), 'save it as "CSV UTF-8"'],
  ['nothing', '', 'is empty'],
  ['only a header', HEADER, 'no lines'],
  [
    'a column missing',
    'Report\ntitle,played_at,Net\nLow Tide,2024-11,1',
    /no column "amount".*"Net".*--map/s,
  ],
  ['a column twice', 'title,played_at,amount,Amount\nLow Tide,2024-11,1,2', 'Columns 3 and 4'],
  ['an unquoted separator', `${HEADER}Low Tide,2024-11,1,250.00`, /More cells.*line 2/s],
  [
    'a shift into an empty last column',
    'title,played_at,amount,note\nA,2024-11,1,\nB,2024-11,1,25,',
    /More cells.*line 3/s,
  ],
  ['a shift in its first line', 'title,played_at,amount,note\nB,2024-11,1,25,\nA,2024-11,1,', 'than line 2'],
  ['a cell left out', 'title,played_at,gross,amount,fee\nA,2024-11,10,9,1\nA,2024-11,9,1', /Fewer.*line 3/s],
  ['stray quotation marks that pair up', `${HEADER}"A,2024-11,1\nB 12",2024-11,2`, /quotation mark.*line 2/s],
  ['a merged cell that repeats an amount', `${HEADER}A,2024-11,1\n,,1\n${LINES}`, 'the lines make 4.75'],
  ['an open quotation mark', `${HEADER}${LINES}"Low Tide,2024-11,1\n${LINES}`, /quotation mark.*line 4/s],
  ['a line without end', `${HEADER}"${LINES.repeat(100_000)}`, 'Line 2 does not end'],
  ['a failed formula', `${HEADER}#N/A,2024-11,1`, 'a spreadsheet error'],
  ['a huge cell', `${HEADER}${'x'.repeat(10_001)},2024-11,1`, 'at most 10,000 characters'],
])('a file with %s is refused', (_, content, cause) => expect(read(content)).rejects.toThrow(cause));

test('a file past its limits is refused', async () => {
  const path = temporaryFile('large.csv', HEADER + LINES);
  await expect(readTable(path, { fields, maxLines: 1 }, {})).rejects.toThrow('limit of 1 line');
  await expect(readTable(path, { fields, maxLines: 2 }, {})).resolves.toHaveLength(2);
  truncateSync(path, FILE_LIMITS.bytes + 1);
  await expect(readTable(path, { fields }, {})).rejects.toThrow('at most 1024 MB');
  truncateSync(path);
});

test('one run reports all faults by cause, with nothing that a terminal would obey', async () => {
  const content = `${HEADER}${'A,2024-11,tbc\n'.repeat(5)}\nA,\u001B[2Jnever,\nA,2024-11,free\n`;
  const { message, details } = await read(content).catch((error) => error);
  expect(message.split('\n').slice(2)).toEqual([
    'Column "played_at": not a date (1 line)',
    '  line 8: "[2Jnever"',
    '',
    'Column "amount": not a number (6 lines)',
    '  lines 2, 3, 4 and 2 more: "tbc"',
    '  line 9: "free"',
    '',
    'Column "amount": empty (1 line)',
    '  line 8',
  ]);
  expect(details.faults.map(({ count }) => count)).toEqual([1, 6, 1]);
});

describe('reading options', () => {
  const content =
    'Track,Time,Net (%),Net ($),amount\nLow Tide,23/11/2024,50,1.25,9\nUBER (live),11/2024,50,2.5,9';
  const options = {
    map: ['title=track', 'played_at=Time', 'amount=Net ($)'],
    alias: ['title:uber (Live)=Über'],
  };

  test('rename columns, translate values and override cells', async () => {
    expect(await read(content, options)).toEqual(CLEAN);
    expect(await read(`${HEADER}A,never,`, { set: ['played_at=May 2024'], alias: ['amount:=0'] })).toEqual([
      'A 2024-05 0',
    ]);
  });

  test('never take a column in another unit for the one that is mapped', () =>
    expect(read(content.replace('$', '€'), options)).rejects.toThrow('no column "Net ($)"'));

  test('are kept in a profile, over which typed ones win', async () => {
    const profile = temporaryFile('source.json', '');
    await read(content, { ...options, set: ['amount=7'], saveProfile: profile });
    expect(await read(content, { profile })).toEqual(['Low Tide 2024-11-23 7', 'Über 2024-11 7']);
    expect(await read(content, { profile, map: ['amount=Net ($)'] })).toEqual(CLEAN);
  });

  test.each([
    [{ map: ['net=Net'] }, 'no field "net"'],
    [{ set: ['amount'] }, '--set FIELD=VALUE'],
    [{ map: ['title=Song'] }, 'no column "Song"'],
    [{ profile: temporaryFile('wrong.json', '{"decimals": "comma"}') }, 'is not a profile'],
  ])('are refused where they are wrong (%#)', (wrong, cause) =>
    expect(read(HEADER + LINES, wrong)).rejects.toThrow(cause),
  );
});

describe('a workbook', () => {
  const moment = (text) => ({ value: new Date(`${text}Z`), type: Date, format: 'dd/mm/yyyy hh:mm' });
  const header = ['title', 'played_at', 'amount', 'time'];
  async function workbook(sheets) {
    const blob = await writeWorkbook(
      Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
    ).toBlob();
    return Buffer.from(await blob.arrayBuffer());
  }
  const readSheets = async (sheets, options?) => read(await workbook(sheets), options, 'file.XLSX');
  async function readEdited(rows, part, edit) {
    const parts = unzipSync(await workbook({ Lines: rows }));
    return read(zipSync({ ...parts, [part]: strToU8(edit(strFromU8(parts[part]))) }), {}, 'file.xlsx');
  }

  test('gives its numbers, dates and times without noise', async () => {
    const rows = [
      header,
      [1979, moment('2024-11-23T21:14'), 0.1 + 0.2],
      ['B', moment('2024-11-24T00:00'), 1.1 * 1.1],
      ['Total', null, 1.51],
    ];
    expect(await readSheets({ Cover: [['Fourth quarter']], Lines: [['Report'], [], ...rows] })).toEqual([
      '1979 2024-11-23T21:14 0.3',
      'B 2024-11-24T00:00 1.21',
    ]);
  });

  test('invents no time for a column of days', async () => {
    const rows = [header, ['A', moment('2024-11-23T00:00'), 1, moment('1899-12-30T21:14')]];
    expect(await readSheets({ Lines: rows })).toEqual(['A 2024-11-23 1 21:14']);
  });

  test('does not take 25:30 for the morning of the same day', async () => {
    const rows = [header, ['A', '2024-11-23', 1, { value: 25.5 / 24, type: Number, format: '[h]:mm' }]];
    await expect(readSheets({ Lines: rows })).rejects.toThrow('"25:30:00"');
  });

  test('counts its days from 1904 where LibreOffice says so', async () => {
    const rows = [header, ['A', moment('2020-11-22T00:00'), 1, moment('1899-12-30T21:14')]];
    const from1904 = (xml) =>
      xml.replace(/<workbookPr[^>]*>/, '').replace('<sheets', '<workbookPr date1904="true"/>$&');
    expect(await readEdited(rows, 'xl/workbook.xml', from1904)).toEqual(['A 2024-11-23 1 21:14']);
  });

  test('needs --sheet where several have the columns', async () => {
    const sheets = { Radio: [header, ['A', '2024-11', 1]], TV: [header, ['B', '2024-11', 2]] };
    await expect(readSheets(sheets)).rejects.toThrow('--sheet');
    expect(await readSheets(sheets, { sheet: 'tv' })).toEqual(['B 2024-11 2']);
  });

  test('has a fault, not an empty cell, where a formula failed', async () => {
    const rows = [header, ['A', '2024-11', 1, 999]];
    const failed = (xml) => xml.replace('><v>999<', ' t="e"><v>#REF!<');
    await expect(readEdited(rows, 'xl/worksheets/sheet1.xml', failed)).rejects.toThrow('line 2: "#REF!"');
  });

  test('is refused unopened where it would unpack past the limit', async () => {
    const bytes = zipSync(
      { 'xl/worksheets/sheet1.xml': new Uint8Array(FILE_LIMITS.workbookBytes + 1) },
      { level: 0 },
    );
    await expect(read(bytes, {}, 'file.xlsx')).rejects.toThrow('when unpacked');
  });

  test('in an older format is refused with how to save it', () =>
    expect(read('ÐÏà', {}, 'file.xls')).rejects.toThrow('Save it again as .xlsx'));
});
