import { range } from 'es-toolkit';
import { pdfText } from '../../../test/support/pdf';
import { facts, heading, pageBreak, paragraph } from '../blocks';
import { renderPdf } from '../render';
import { table } from '../table';

const render = (...blocks) =>
  renderPdf({ title: 'Declaration', locale: 'en', createdAt: new Date('2026-03-04T21:14Z'), blocks });

test('gives the same bytes for the same content, whatever was printed in between', async () => {
  const first = await render(paragraph('Elise 東京'));
  await render(paragraph('Élise, Ève 京都 🎵'));
  expect(await render(paragraph('Elise 東京'))).toEqual(first);
});

test('prints Latin, Greek, Cyrillic and CJK names, and the code point of what no font has', async () => {
  const names = ['Łucja Ørsted', 'Ωμέγα', 'Чайка', '月亮乐队', '夜のドライブ', '김하늘'];
  const text = pdfText(await render(...names.map(paragraph), paragraph('Tune 🎵\u200D')));
  for (const name of names) expect(text).toContain(name);
  expect(text).toContain('Tune [U+1F3B5]');
  expect(text).not.toContain('U+200D');
});

test('embeds a CJK font only where it is needed', async () => {
  expect((await render(paragraph('Ωμέγα 🎵'))).includes('NotoSans')).toBe(false);
  expect((await render(paragraph('夜のドライブ'))).includes('NotoSansJP')).toBe(true);
});

test('keeps a word that is wider than the page on the page', async () => {
  const text = pdfText(
    await render(
      facts([
        ['Title', 'W'.repeat(200)],
        ['Genre', null],
      ]),
    ),
  );
  expect(text.match(/W/g)).toHaveLength(200);
  expect(text).not.toContain('Genre');
});

test('breaks a table over numbered pages, each with the column titles', async () => {
  const rows = range(60).map((index) => [`Party ${index}`, `${index}.50`]);
  const columns = [
    { title: 'Name', stretch: 1 },
    { title: 'Share', isFigure: true },
  ];
  const text = pdfText(await render(table({ columns, rows }), pageBreak, heading('Signatures')));
  expect(text.split('\n')).toEqual([
    expect.stringMatching(/Name Share Party 0 .* 1 \/ 4$/),
    expect.stringMatching(/^Name Share .* 2 \/ 4$/),
    expect.stringMatching(/^Name Share .* 3 \/ 4$/),
    expect.stringMatching(/^Signatures .* 4 \/ 4$/),
  ]);
  for (const row of rows) expect(text).toContain(row.join(' '));
});
