import { groupBy, mapValues, range } from 'es-toolkit';
import { monthAt, yearOf } from '@domain/calendar';
import { monthOfStamp, overlaps, type StampRange } from '@domain/playTime';
import { MEDIA, mediumOf, type Medium } from '@domain/usage';
import type { Backend } from '../backend';
import type { ItemAddress } from '../storage/packs';
import { readValue, writeValues } from '../storage/values';
import { blocksHaving, indexSongs, indexSources, type SourceIndex } from './blockIndex';
import { foldLines, type Selection } from './fold';
import { joinLines, lineCount, pickLines, rowNumbers, sortLines, type Lines } from './lines';
import { channelTypeOf } from './source';
import { summarise } from './summary';

export const LINES_PER_BLOCK = 5000;

/** What a volume has of one medium. */
interface Directory {
  blocks: StampRange[];
  years: number[];
}

/** The lines of one or more statements in a pack: blocks in time order, their indexes and their summaries. */
export interface Volume {
  packId: string;
  currency: string;
  statementIds: string[];
  media: Record<Medium, Directory>;
}

export type BlockAddress = ItemAddress & StampRange;

const itemName = (medium: Medium, kind: 'block' | 'summary' | 'index', which: number | 'songs' | 'sources') =>
  `${medium}-${kind}-${which}`;

const spanOf = ({ stamp }: Lines): StampRange => ({ first: stamp[0]!, last: stamp.at(-1)! });

function layOutMedium(lines: Lines, medium: Medium) {
  const isOfMedium = lines.sourceKeys.map((key) => mediumOf(channelTypeOf(key)) === medium);
  const rows = rowNumbers(lineCount(lines)).filter((row) => isOfMedium[lines.source[row]!]);
  const blocks = range(0, rows.length, LINES_PER_BLOCK).map((start) =>
    pickLines(lines, rows.subarray(start, start + LINES_PER_BLOCK)),
  );
  const months = [...new Set(rows.map((row) => monthOfStamp(lines.stamp[row]!)))];
  const monthsByYear = groupBy(months, (month) => yearOf(monthAt(month)));
  const years = Object.keys(monthsByYear).map(Number);

  const items: Record<string, unknown> = {};
  blocks.forEach((block, number) => (items[itemName(medium, 'block', number)] = block));
  for (const year of years) {
    items[itemName(medium, 'summary', year)] = summarise(monthsByYear[year]!, (tally, selection) => {
      for (const block of blocks)
        if (overlaps(spanOf(block), selection.range)) foldLines(tally, block, selection);
    });
  }
  // Reading a lone block costs no more than reading an index of it.
  if (blocks.length > 1) {
    items[itemName(medium, 'index', 'songs')] = indexSongs(blocks);
    items[itemName(medium, 'index', 'sources')] = indexSources(blocks);
  }
  return { items, directory: { blocks: blocks.map(spanOf), years } };
}

/** Works out a volume's items from lines that are in time order. */
export function layOutVolume(lines: Lines) {
  const laidOut = { broadcast: layOutMedium(lines, 'broadcast'), online: layOutMedium(lines, 'online') };
  return {
    items: { ...laidOut.broadcast.items, ...laidOut.online.items },
    media: mapValues(laidOut, ({ directory }): Directory => directory),
  };
}

export async function writeVolume(backend: Backend, ownerId: string, currency: string, lines: Lines) {
  const { items, media } = layOutVolume(lines);
  const packId = await writeValues(backend, { ownerId, purpose: 'volume' }, items);
  return { packId, currency, statementIds: lines.statementIds, media } satisfies Volume;
}

export const summaryAddress = ({ packId }: Volume, medium: Medium, year: number): ItemAddress => ({
  packId,
  name: itemName(medium, 'summary', year),
});

const blockAddresses = ({ packId, media }: Volume, medium: Medium): BlockAddress[] =>
  media[medium].blocks.map((span, number) => ({ ...span, packId, name: itemName(medium, 'block', number) }));

/** The blocks that may have a selected line, oldest first. */
export async function findBlocks(backend: Backend, volume: Volume, medium: Medium, selection: Selection) {
  const { songs, hasSource } = selection;
  const blocks = blockAddresses(volume, medium);
  const isInRange = blocks.map((block) => overlaps(block, selection.range));
  if (isInRange.filter(Boolean).length <= 1) return blocks.filter((_, number) => isInRange[number]);

  const readIndex = <Index>(of: 'songs' | 'sources') =>
    readValue<Index>(backend, { packId: volume.packId, name: itemName(medium, 'index', of) });
  const [hasSong, hasAnySource] = await Promise.all([
    songs && readIndex<Uint8Array[]>('songs').then((index) => blocksHaving(index, songs)),
    hasSource &&
      readIndex<SourceIndex>('sources').then((index) =>
        blocksHaving(index.blocks, index.sourceKeys.map(hasSource)),
      ),
  ]);
  return blocks.filter((_, number) =>
    [isInRange, hasSong, hasAnySource].every((test) => !test || test[number]),
  );
}

/** Every line of these volumes, in time order. */
export async function readVolumes(backend: Backend, volumes: readonly Volume[]): Promise<Lines> {
  const addresses = volumes.flatMap((volume) => MEDIA.flatMap((medium) => blockAddresses(volume, medium)));
  const lines = joinLines(await Promise.all(addresses.map((address) => readValue<Lines>(backend, address))));
  const { stamp, statement, ordinal } = lines;
  return sortLines(
    lines,
    (a, b) => stamp[a]! - stamp[b]! || statement[a]! - statement[b]! || ordinal[a]! - ordinal[b]!,
  );
}
