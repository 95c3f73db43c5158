import { range } from 'es-toolkit';
import { readDuration, writeDuration } from '../duration';

it.each(['205', '3:25', ' 03 : 25 ', '0:03:25'])('reads "%s" as 205 seconds', (text) => {
  expect(readDuration(text)).toBe(205);
});

it.each(['', '0', '3601', '60:01', '3:60', '3:5', '3.25', '3 25', '-5'])('refuses "%s"', (text) => {
  expect(readDuration(text)).toBeNull();
});

it('reads back every duration that it writes', () => {
  const durations = range(1, 3601);
  expect(durations.map(writeDuration).map(readDuration)).toEqual(durations);
});
