import { paymentDifferences } from '../verify';

const statement = {
  id: 'a',
  ref: 'A',
  periodStart: '2026-01-01',
  periodEnd: '2026-03-31',
  currency: 'EUR',
  totalCents: 900,
};
const payment = {
  ref: 'P',
  state: 'paid',
  currency: 'EUR',
  amountCents: 800,
  statements: [statement],
  adjustments: [{ reason: 'Fee', amountCents: -100 }],
};

test.each([
  ['its amount differs', [statement], [{ ...payment, amountCents: 801 }]],
  ['A is missing or differs', [], [payment]],
  ['A is missing or differs', [{ ...statement, totalCents: 901 }], [payment]],
  ['A is in another currency', [statement], [{ ...payment, currency: 'GBP' }]],
  ['A is in another payment too', [statement], [payment, { ...payment, ref: 'Q' }]],
])('reports that %s', (fault, statements, payments) => {
  expect(paymentDifferences({ statements, payments })).toEqual([expect.stringContaining(fault)]);
});
