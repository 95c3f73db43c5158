import { centsToDecimal, microsToCents, microsToDecimal, sumExactly } from '../money';

it.each([
  [5000, 'EUR', 1],
  [4999, 'EUR', 0],
  [-5000, 'EUR', -1],
  [-4999, 'EUR', 0],
  [1_005_000, 'EUR', 101],
  [1_500_500_000, 'JPY', 1501],
  [1_234_500, 'KWD', 1235],
])('rounds %d micros of %s to %d, half away from zero', (micros, currency, cents) => {
  expect(microsToCents(micros, currency)).toBe(cents);
});

it('writes plain decimals', () => {
  expect([centsToDecimal(-120, 'EUR'), centsToDecimal(120, 'JPY'), microsToDecimal(1)]).toEqual([
    '-1.20',
    '120',
    '0.000001',
  ]);
});

it('refuses a sum that leaves the exact range on its way', () => {
  expect(() => sumExactly([Number.MAX_SAFE_INTEGER, 2, -5])).toThrow('too large');
});
