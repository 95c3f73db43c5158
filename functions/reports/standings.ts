import { once } from 'es-toolkit';
import type { Source } from '@domain/calls/office/statements';
import type { Ranking, Subject } from '@domain/calls/reports';
import type { Tally } from '../ledger/fold';
import { sourceReader, type Spellings } from '../ledger/source';
import { addFigures, type Figures } from '../ledger/sums';
import type { SongLabels } from '../repertoire/snapshot';

/** What one song, country, channel, show or DSP adds up to. */
export interface Standing<About = Subject> extends Figures {
  /** The same for the same subject in another period. */
  key: string | number;
  name: string;
  subject: About;
}

/** Groups sources by subject. `keyOf` starts with the subject's name, or is null where a source has none. */
function bySource<About>(
  sources: readonly { source: Source; figures: Figures }[],
  keyOf: (source: Source) => string | null,
  subjectOf: (source: Source) => About,
): Standing<About>[] {
  const standings = new Map<string, Standing<About>>();
  for (const { source, figures } of sources) {
    const key = keyOf(source);
    if (key === null) continue;
    const standing = standings.get(key) ?? {
      key,
      name: key,
      subject: subjectOf(source),
      lines: 0,
      count: 0,
      micros: 0,
    };
    addFigures(standing, figures);
    standings.set(key, standing);
  }
  return [...standings.values()];
}

/** The ways that a tally can be ranked. Each gives its standings in no order. */
export function standingsOf(tally: Tally, { songIds, titles }: SongLabels, spellings: Spellings) {
  const readSource = sourceReader(spellings);
  const sources = once(() =>
    tally.sources
      .entries()
      .map((figures) => ({ figures, source: readSource(tally.sourceKeys.words[figures.key]!) })),
  );
  const grouped = <About>(keyOf: (source: Source) => string | null, subjectOf: (source: Source) => About) =>
    once(() => bySource(sources(), keyOf, subjectOf));
  const channelKey = ({ channel, country, channelType }: Source) => `${channel}\t${country}\t${channelType}`;
  const channelOf = ({ channel, country, channelType }: Source) => ({ channel, country, channelType });

  return {
    song: once(() =>
      tally.songs.entries().map(({ key, lines, count, micros }) => {
        const title = titles[key]!;
        return { key, name: title, subject: { songId: songIds[key]!, title }, lines, count, micros };
      }),
    ),
    country: grouped(
      ({ country }) => country,
      ({ country }) => ({ country }),
    ),
    channel: grouped(channelKey, channelOf),
    show: grouped(
      (source) => source.show && `${source.show}\t${channelKey(source)}`,
      (source) => ({ show: source.show!, ...channelOf(source) }),
    ),
    dsp: grouped(
      ({ dsp }) => dsp,
      ({ dsp }) => ({ dsp: dsp! }),
    ),
  } satisfies Record<Ranking, () => Standing[]>;
}
