import { readClockTime } from '../clockTime';

test.each([
  ['21:14', ['21:14', ' 21.14 ', '21,14', '21h14', '21 14', '2114', '9:14 PM', '9.14 p.m.', '21:14 Uhr']],
  ['09:05', ['9:05', '905', '0905', '9:05am']],
  ['21:00', ['21', '21h', '9 pm']],
  ['00:30', ['0:30', '12:30 am']],
  ['12:30', ['12:30', '12:30 pm']],
])('reads %s as people type it', (time, spellings) => {
  expect(spellings.map(readClockTime)).toEqual(spellings.map(() => time));
});

test.each(['', '24:00', '21:60', '21:4', '13:00 pm', '0 am', 'evening', '21:14:05'])(
  'refuses "%s"',
  (text) => {
    expect(readClockTime(text)).toBeNull();
  },
);
