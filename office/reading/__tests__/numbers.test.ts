import Big from 'big.js';
import fc from 'fast-check';
import { signFits } from '../fields/currencies';
import { amountField, countField, readTypedAmount } from '../fields/numbers';
import { faultNaming, readCells, SEEDED } from './cells';

test.each([
  ['1204.5', '1204.5'],
  ['1204,5', '1204.5'],
  ['1,204.50', '1204.50'],
  ['1.204,50', '1204.50'],
  ['1\u202F204,50\u00A0€', '1204.50'],
  ["CHF 1'204.50", '1204.50'],
  ['₹1,20,400.5', '120400.5'],
  ['1,204,000', '1204000'],
  ['1 204,567', '1204.567'],
  ['0,204', '0.204'],
  ['.5', '0.5'],
  ['kr.5', '5'],
  ['+7', '7'],
  ['($3.10)', '-3.10'],
  ['$ (3.10)', '-3.10'],
  [' $ -   ', '0'],
  ['-US$3.10', '-3.10'],
  ['3,10-', '-3.10'],
  ['−3.10', '-3.10'],
  ['4.25E-7', '0.000000425'],
  ['1,204e+03', '1204'],
  ['="12.5"', '12.5'],
  [0.1 + 0.2, '0.3'],
  [1.005, '1.005'],
  [4.25e-9, '0.00000000425'],
])('the amount %p is %s', (cell, decimal) => {
  expect(readCells(amountField, [cell])).toEqual([decimal]);
});

test.each([
  'NaN',
  'n/a',
  '-',
  '.',
  '12%',
  '50¢',
  '1€50',
  'about 12',
  '12 CR',
  '1.2.3',
  '12,34.5',
  '1 2',
  '(12',
  '-(12)',
  '--1',
  '1e999',
  '0x10',
  '12²',
])('%p is no amount', (cell) =>
  expect(readCells(amountField, [cell])).toEqual([faultNaming('not a number')]),
);

describe('1,234', () => {
  test('follows the rest of its column', () => {
    expect(readCells(amountField, ['1,234', '0,5'])).toEqual(['1.234', '0.5']);
    expect(readCells(amountField, ['1,234', '0.5'])).toEqual(['1234', '0.5']);
  });

  test('is refused where nothing decides, and a spreadsheet number decides nothing', () => {
    expect(readCells(amountField, ['1,234', '7', 0.5], { separator: ';' })).toEqual([
      faultNaming('--decimal'),
      '7',
      '0.5',
    ]);
    expect(readCells(amountField, ['1,234'], { separator: ',' })).toEqual([faultNaming('--decimal')]);
    expect(() => readTypedAmount('-1.234')).toThrow('--decimal');
  });

  test('is settled by --decimal', () => {
    expect(readCells(amountField, ['1,234'], { decimal: 'point' })).toEqual(['1234']);
    expect(readTypedAmount('1,234 €', 'comma')).toEqual({ decimal: '1.234', sign: '€' });
  });

  test('is a whole number as a count', () => {
    expect(readCells(countField, ['1,234', '12.00', '2.5'])).toEqual(['1234', '12.00', faultNaming('whole')]);
    expect(readCells(countField, ['1.500'], { separator: ';' })).toEqual(['1500']);
    expect(readCells(countField, ['1.500'], { separator: ',' })).toEqual([faultNaming('whole')]);
    expect(readCells(countField, ['1.000'], { separator: ';' })).toEqual([faultNaming('--decimal')]);
  });
});

test('a lone point is decimal only in a comma-separated file', () => {
  expect(readCells(amountField, ['1.234'], { separator: ',' })).toEqual(['1.234']);
  expect(readCells(amountField, ['1.234'], { separator: '\t' })).toEqual([faultNaming('--decimal')]);
});

test('a column cannot have both conventions, or go against the option', () => {
  expect(readCells(amountField, ['2.5', '2,5'])).toEqual(['2.5', faultNaming('"2.5" has a decimal point')]);
  expect(readCells(amountField, ['2.5'], { decimal: 'comma' })).toEqual([
    faultNaming('--decimal says comma'),
  ]);
});

test.each([
  ['$', 'USD', true],
  ['US$', 'USD', true],
  ['usd', 'USD', true],
  ['R$', 'BRL', true],
  ['kr.', 'DKK', true],
  ['￥', 'JPY', true],
  ['A$', 'USD', false],
  ['$', 'EUR', false],
  ['GBP', 'EUR', false],
])('whether %s fits %s is %p', (sign, currency, fits) => expect(signFits(sign, currency)).toBe(fits));

test('any amount, written in any supported way, reads back the same', () => {
  const written = fc.record({
    whole: fc.bigInt(0n, 10n ** 10n).map(String),
    fraction: fc.stringMatching(/^\d{0,24}$/),
    decimal: fc.constantFrom('point', 'comma'),
    thousands: fc.constantFrom('', 'other mark', ' ', '\u00A0', "'", 'exponent'),
    currency: fc.constantFrom('#', '€#', '# €', 'EUR #', '#EUR'),
    sign: fc.constantFrom('#', '+#', '-#', '#-', '(#)', '−#'),
  });
  fc.assert(
    fc.property(written, ({ whole, fraction, decimal, thousands, currency, sign }) => {
      const [mark, other] = decimal === 'point' ? '.,' : ',.';
      const size = Big(`${whole}.${fraction}0`);
      const grouped = whole.replace(/\B(?=(\d{3})+$)/g, thousands === 'other mark' ? other : thousands);
      const digits =
        thousands === 'exponent'
          ? size.toExponential().replace('.', mark)
          : grouped + (fraction && mark + fraction);
      const cell = sign.replace('#', currency.replace('#', digits));
      const amount = size.times(['#', '+#'].includes(sign) ? 1 : -1);

      expect(amount.eq(readCells(amountField, [cell], { decimal })[0])).toBe(true);
      expect(amount.eq(readCells(amountField, [cell, `0${mark}5`])[0])).toBe(true);
      const [alone] = readCells(amountField, [cell]);
      expect(alone.fault?.includes('--decimal') ?? amount.eq(alone)).toBe(true);
    }),
    SEEDED,
  );
});
