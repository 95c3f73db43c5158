import type { Faker } from '@faker-js/faker';
import { range } from 'es-toolkit';
import { monthPeriod, twoDigits } from '@domain/calendar';
import type { GeneratedLine } from '../backend/publishing';
import { HOUR_WEIGHTS, STATIONS, STORES, type Outlet } from './outlets';

export interface Audience {
  /** The most popular first. */
  songIds: string[];
  playsAMonth: number;
  streamLinesAMonth: number;
  /** Only this country's stations and listeners, for a society abroad. */
  country?: string;
}

/** One month's radio, TV and streaming. `popularity` scales it, where 1 is the audience as given. */
export function monthOfUsages(
  faker: Faker,
  audience: Audience,
  month: string,
  popularity: number,
): GeneratedLine[] {
  const chooser = <Value>(values: Value[], weightOf: (value: Value, index: number) => number) => {
    const weighted = values.map((value, index) => ({ value, weight: weightOf(value, index) }));
    return () => faker.helpers.weightedArrayElement(weighted);
  };
  const isHeard = (country: string) => country === (audience.country ?? country);
  const byWeight = ({ weight }: Outlet) => weight;
  const anyRank = chooser(range(audience.songIds.length), (rank) => 1 / (rank + 1.5));
  const anyHour = chooser(range(24), (hour) => HOUR_WEIGHTS[hour]!);
  const anyStation = chooser(
    STATIONS.filter(({ schedule }) => isHeard(schedule[0]!.country)),
    byWeight,
  );
  const anyStore = chooser(
    STORES.filter(({ source }) => isHeard(source.country)),
    ({ weight }) => Math.sqrt(weight),
  );
  const days = Number(monthPeriod(month).to.slice(8));

  const plays = range(Math.round(audience.playsAMonth * popularity)).map(() => {
    const [{ schedule, rateMicros }, hour] = [anyStation(), anyHour()];
    const day = twoDigits(faker.number.int({ min: 1, max: days }));
    const playedAt = `${month}-${day}T${twoDigits(hour)}:${twoDigits(faker.number.int(59))}`;
    const micros = hour < 6 ? rateMicros / 2 : rateMicros;
    return { songId: audience.songIds[anyRank()]!, source: schedule[hour]!, playedAt, count: 1, micros };
  });
  const streams = range(audience.streamLinesAMonth).map(() => {
    const [{ source, weight, rateMicros }, rank] = [anyStore(), anyRank()];
    const count = Math.ceil(
      (weight * 90 * popularity * faker.number.float({ min: 0.6, max: 1.4 })) / (rank + 1.5),
    );
    return { songId: audience.songIds[rank]!, source, playedAt: month, count, micros: count * rateMicros };
  });
  return [...plays, ...streams];
}
