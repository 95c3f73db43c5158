import type { Subject } from '@domain/calls/reports';
import type { Formats } from '@domain/formats';
import { FlagTile, IconTile, SongTile } from '../basics/Tile';
import { CHANNEL_TYPE_LOOKS } from './channelTypes';

/** The tile and words of a row about a song, country, channel, show or DSP. */
export function subjectLook(subject: Subject, formats: Formats) {
  const { songId, title = '', country = '', channelType = 'stream', channel, show, dsp } = subject;
  const outlet = <IconTile icon={CHANNEL_TYPE_LOOKS[channelType].icon} />;
  if (songId) return { leading: <SongTile songId={songId} title={title} />, title };
  if (show) return { leading: <IconTile icon="mic" />, title: show, subtitle: channel };
  if (channel) return { leading: outlet, title: channel, subtitle: formats.country(country) };
  if (dsp) return { leading: outlet, title: dsp };
  return { leading: <FlagTile country={country} />, title: formats.country(country) };
}

export const subjectKey = ({ songId, country, channelType, channel, show, dsp }: Subject) =>
  JSON.stringify([songId, country, channelType, channel, show, dsp]);
