import fc from 'fast-check';
import {
  centsToDecimal,
  microsToCents,
  microsToDecimal,
  sumExactly,
  unitsToCents,
  unitsToMicros,
} from '../money';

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

it('gives the same cents through micros as straight from any amount', () => {
  const nearHalfACent = fc.tuple(fc.integer(), fc.stringMatching(/^\d\d(4999|5000)\d{0,8}$/));
  fc.assert(
    fc.property(nearHalfACent, ([whole, fraction]) => {
      const amount = `${whole}.${fraction}`;
      expect(microsToCents(unitsToMicros(amount), 'EUR')).toBe(unitsToCents(amount, 'EUR'));
    }),
    { seed: 1 },
  );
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
