import { barScale } from '../barScale';

it('rests a chart of zeros on its floor', () => {
  expect(barScale([0, 0], 0, 100).extentOf(0)).toEqual({ y: 100, height: 0 });
});

it('hangs negative values below the baseline', () => {
  const { extentOf } = barScale([30, -10], 0, 100);
  expect([extentOf(30), extentOf(-10)]).toEqual([
    { y: 0, height: 75 },
    { y: 75, height: 25 },
  ]);
});

it('keeps a cent in sight beside a billion', () => {
  expect(barScale([1, 1e11], 0, 100).extentOf(1).height).toBe(2);
});
