import { monthPeriod, periodYearBefore, quarterPeriod, shiftQuarter, yearBefore } from '../calendar';
import { hourOfWeek, isPlayedAt, periodStamps, toPlayedAt, toStamp } from '../playTime';

it('keeps each precision of a time, and sorts as its text does', () => {
  const times = [
    '1900-01',
    '2026-02-28T23:59',
    '2026-03',
    '2026-03-01',
    '2026-03-01T00:00',
    '2026-03-29T02:30',
    '2199-12-31T23:59',
  ];
  expect(times.map(toStamp).map(toPlayedAt)).toEqual(times);
  expect(times.toReversed().sort((a, b) => toStamp(a) - toStamp(b))).toEqual(times);
});

it.each(['2025-02-29', '2025-04-31', '2025-13', '2025-01-01T24:00', '1899-12', '2025-1-1'])(
  'takes %s for no time',
  (text) => {
    expect(isPlayedAt(text)).toBe(false);
  },
);

it('puts a line known by month in a period by its first day', () => {
  const holdsMarch = (from, to) => {
    const { first, last } = periodStamps({ from, to });
    return first <= toStamp('2026-03') && toStamp('2026-03') <= last;
  };
  expect(holdsMarch('2026-03-01', '2026-03-01')).toBe(true);
  expect(holdsMarch('2026-03-02', '2026-03-31')).toBe(false);
  expect(holdsMarch('2026-02-01', '2026-02-28')).toBe(false);
});

it('counts hours from Monday, where the minute is known', () => {
  expect(['2024-01-01T00:59', '2024-02-29T13:00', '2024-02-29'].map(toStamp).map(hourOfWeek)).toEqual([
    0,
    85,
    null,
  ]);
});

it('steps through quarters and leap years', () => {
  expect(quarterPeriod(shiftQuarter('2024-Q1', -1))).toEqual({ from: '2023-10-01', to: '2023-12-31' });
  expect(yearBefore('2024-02-29')).toBe('2023-02-28');
  expect(periodYearBefore(monthPeriod('2025-02'))).toEqual({ from: '2024-02-01', to: '2024-02-29' });
});
