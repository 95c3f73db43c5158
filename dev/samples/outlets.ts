import type { Source } from '@domain/calls/office/statements';

export interface Outlet {
  /** How often it uses a song, against the others. */
  weight: number;
  /** What one play or stream earns. */
  rateMicros: number;
}

interface Station extends Outlet {
  /** What is on air in each hour of the day. */
  schedule: Source[];
}

/** Morning, afternoon and evening. */
type Shows = [string | null, string | null, string | null];

function station(
  type: 'radio' | 'tv',
  channel: string,
  country: string,
  weight: number,
  rate: number,
  shows: Shows,
) {
  const [night, morning, afternoon, evening] = [null, ...shows].map((show): Source => ({
    channelType: type,
    channel,
    country,
    show,
    dsp: null,
  }));
  const schedule = Array.from(
    { length: 24 },
    (_, hour) => [night, morning, afternoon, evening][Math.floor(hour / 6)]!,
  );
  return { weight, rateMicros: rate, schedule } satisfies Station;
}

export const STATIONS = [
  station('radio', 'Onda Norte', 'ES', 30, 1_840_000, [
    'Buenos Días Norte',
    'La Sobremesa',
    'Noches de Radio',
  ]),
  station('radio', 'Cadena Faro', 'ES', 18, 2_620_000, ['El Despertador', null, 'Luz de Luna']),
  station('radio', 'Radio Lanterna', 'IT', 17, 2_150_000, ['Caffè Doppio', 'Controvento', null]),
  station('radio', 'Fréquence Ouest', 'FR', 14, 3_080_000, ['Le Grand Matin', null, 'Nuit Blanche']),
  station('radio', 'Elbwelle', 'DE', 12, 3_760_000, ['Frühschicht', 'Feierabend', 'Nachtfahrt']),
  station('radio', 'Harbour FM', 'GB', 9, 4_410_000, ['The Early Tide', 'Drive Home', null]),
  station('radio', 'Rádio Maré', 'PT', 8, 920_000, ['Manhãs da Maré', null, null]),
  station('radio', 'Gracht Radio', 'NL', 5, 2_340_000, [null, 'De Middag', null]),
  station('radio', 'Norrsken P5', 'SE', 4, 2_870_000, ['Morgonljus', null, null]),
  station('radio', 'Estéreo Volcán', 'MX', 7, 480_000, [null, 'Tardes de Fuego', null]),
  station('radio', 'Radio Pampa Sur', 'AR', 5, 310_000, [null, null, 'Trasnoche']),
  station('radio', 'Lakeshore 94.1', 'US', 3, 1_260_000, ['First Light', null, 'Far Shores']),
  station('radio', 'みなとFM', 'JP', 2, 1_590_000, [null, null, 'Midnight Pier']),
  station('tv', 'Canal Meridiano', 'ES', 2, 24_600_000, [null, 'Plaza Mayor', 'La Última Hora']),
  station('tv', 'Tele Aurora', 'IT', 1, 19_300_000, [null, 'Pomeriggio Insieme', 'Prima Serata']),
  station('tv', 'Kanal Nordlicht', 'DE', 0.6, 38_900_000, [null, null, 'Kulturabend']),
  station('tv', 'Télé Horizon', 'FR', 0.5, 31_200_000, [null, null, 'Côté Scène']),
];

/** Plays by hour of the day: peaks at breakfast, on the drive home and in the evening. */
export const HOUR_WEIGHTS = [2, 1, 1, 1, 1, 2, 5, 10, 12, 8, 6, 5, 6, 6, 5, 6, 9, 12, 13, 9, 8, 10, 6, 3];

const DSPS: [name: string, weight: number, rateMicros: number][] = [
  ['Spotify', 50, 412],
  ['Apple Music', 16, 868],
  ['YouTube', 30, 143],
  ['Amazon Music', 8, 597],
  ['Deezer', 5, 551],
  ['Tidal', 1.5, 1174],
];

const LISTENERS = {
  ES: 30,
  MX: 18,
  IT: 11,
  FR: 9,
  DE: 9,
  AR: 8,
  US: 7,
  GB: 5,
  PT: 3,
  NL: 2,
  SE: 2,
  JP: 1,
  ZZ: 0.3,
};

export const STORES = DSPS.flatMap(([dsp, weight, rateMicros]) =>
  Object.entries(LISTENERS).map(([country, listeners]): Outlet & { source: Source } => ({
    source: { channelType: 'stream', channel: dsp, dsp, show: null, country },
    weight: weight * listeners,
    rateMicros,
  })),
);
