import { growthOf, monthlySums } from '../growth';

const receipts = (centsByDate) =>
  Object.entries(centsByDate).map(([paidAt, amountCents]) => ({ paidAt, amountCents }));

test('compares this year to date with the same span of last year', () => {
  const paid = receipts({ '2024-12-31': 7, '2025-06-15': 100_000, '2025-06-16': 9, '2026-06-15': 125_000 });
  expect(growthOf(paid, '2026-06-15')).toEqual({
    thisYearCents: 125_000,
    lastYearCents: 100_000,
    percent: 25,
  });
});

test('on 1 January compares that one day', () => {
  const paid = receipts({ '2025-01-01': 400, '2025-01-02': 5, '2025-12-31': 6, '2026-01-01': 300 });
  expect(growthOf(paid, '2026-01-01')).toEqual({ thisYearCents: 300, lastYearCents: 400, percent: -25 });
});

test('compares 29 February with 28 February', () => {
  const paid = receipts({ '2027-02-28': 100, '2027-03-01': 5, '2028-02-29': 150 });
  expect(growthOf(paid, '2028-02-29')).toEqual({ thisYearCents: 150, lastYearCents: 100, percent: 50 });
});

test("counts last year's 29 February from 1 March on", () => {
  const paid = receipts({ '2028-02-29': 150 });
  expect(growthOf(paid, '2029-02-28').lastYearCents).toBe(0);
  expect(growthOf(paid, '2029-03-01').lastYearCents).toBe(150);
});

test('has no percentage after a zero year, and −100 in one', () => {
  expect(growthOf(receipts({ '2026-02-01': 500 }), '2026-06-15').percent).toBeNull();
  expect(growthOf([], '2026-06-15').percent).toBeNull();
  expect(growthOf(receipts({ '2025-02-01': 500 }), '2026-06-15').percent).toBe(-100);
});

test('reads a rise from below zero as a rise', () => {
  expect(growthOf(receipts({ '2025-02-01': -100, '2026-02-01': 100 }), '2026-06-15').percent).toBe(200);
});

test('sums a year by month', () => {
  const paid = receipts({
    '2027-12-31': 9,
    '2028-01-01': 1,
    '2028-01-31': 2,
    '2028-02-29': 4,
    '2028-12-31': 8,
  });
  expect(monthlySums(paid, 2028)).toEqual([3, 4, 0, 0, 0, 0, 0, 0, 0, 0, 0, 8]);
});
