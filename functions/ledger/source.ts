import type { Source } from '@domain/calls/office/statements';
import type { ChannelType } from '@domain/usage';

// A source is stored as one string, so that lines can share it through a dictionary. No name holds a tab.
const SEPARATOR = '\t';
const PARTS = /^([^\t]*)\t([^\t]*)\t([^\t]*)\t([^\t]*)\t([^\t]*)$/;

/** `split` takes five times as long on a dictionary's keys. */
const partsOf = (key: string) => PARTS.exec(key)!.slice(1);

/** Pairs of a name as some statement spells it, and the spelling that is shown. */
export type Spellings = [string, string][];

export const sourceKey = ({ channelType, country, channel, dsp, show }: Source) =>
  [channelType, country, channel, dsp, show].join(SEPARATOR);

export const channelTypeOf = (key: string) => key.slice(0, key.indexOf(SEPARATOR)) as ChannelType;

export function sourceReader(spellings: Spellings = []) {
  const preferred = new Map(spellings);
  const respell = (name: string) => preferred.get(name) ?? name;
  return (key: string): Source => {
    const [channelType, country = '', channel = '', dsp, show] = partsOf(key);
    return {
      channelType: channelType as ChannelType,
      country,
      channel: respell(channel),
      dsp: dsp ? respell(dsp) : null,
      show: show ? respell(show) : null,
    };
  };
}

const isMixedCase = (name: string) => name !== name.toUpperCase() && name !== name.toLowerCase();

/** Of names that differ only in case, "Spotify" is shown before "SPOTIFY", and that before "spotify". */
export function chooseSpellings(keys: readonly string[]): Spellings {
  const firstSpelt = new Map<string, string>();
  const contested = new Set<string>();
  for (const key of keys) {
    for (const name of partsOf(key).slice(2)) {
      const folded = name.toLowerCase();
      const first = firstSpelt.get(folded);
      if (first === undefined) firstSpelt.set(folded, name);
      else if (first !== name) contested.add(first).add(name);
    }
  }
  const names = [...contested].sort();
  const chosen = new Map<string, string>();
  for (const name of names) {
    const rival = chosen.get(name.toLowerCase());
    if (rival === undefined || (isMixedCase(name) && !isMixedCase(rival)))
      chosen.set(name.toLowerCase(), name);
  }
  return names
    .map((name): Spellings[number] => [name, chosen.get(name.toLowerCase())!])
    .filter(([name, shown]) => name !== shown);
}
