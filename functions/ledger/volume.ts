import { groupBy, mapValues, range, uniq } from 'es-toolkit';
import { monthAt, quarterOf } from '@domain/calendar';
import { monthOfStamp, monthStamps, overlaps, type StampRange } from '@domain/playTime';
import { MEDIA, mediumOf, type Medium } from '@domain/usage';
import type { Backend } from '../backend';
import type { ItemAddress } from '../storage/packs';
import { readValue, readValues, writeValues } from '../storage/values';
import { blocksHaving, indexSongs, indexSources, type SourceIndex } from './blockIndex';
import { foldLines, type Selection } from './fold';
import { joinLines, lineCount, pickLines, rowNumbers, sortLines, type Lines } from './lines';
import { channelTypeOf } from './source';
import { mergeSummaries, spanStamps, summarise, yearSpanOf } from './summary';

export const LINES_PER_BLOCK = 5000;

/** What a volume has of one medium. */
interface Directory {
  blocks: StampRange[];
  /** The quarters and years that it has summaries of. */
  spans: string[];
}

/** The lines of one or more statements in a pack: blocks in time order, their indexes and their summaries. */
export interface Volume {
  packId: string;
  currency: string;
  statementIds: string[];
  media: Record<Medium, Directory>;
}

type BlockAddress = ItemAddress & StampRange;

const itemName = (medium: Medium, kind: 'block' | 'summary' | 'index', which: number | string) =>
  `${medium}-${kind}-${which}`;

const rangeOf = ({ stamp }: Lines): StampRange => ({ first: stamp[0]!, last: stamp.at(-1)! });

/** The months that lines in time order fall in. */
function monthsOf({ stamp }: Lines) {
  const months: number[] = [];
  for (let row = 0; row < stamp.length; row++) {
    const month = monthOfStamp(stamp[row]!);
    if (month !== months.at(-1)) months.push(month);
  }
  return months;
}

function summariseBlocks(blocks: readonly Lines[]) {
  const months = uniq(blocks.flatMap(monthsOf));
  const quarters = mapValues(
    groupBy(months, (month) => quarterOf(monthAt(month))),
    (own) =>
      summarise(own.map(monthStamps), (tally, selection) => {
        for (const block of blocks)
          if (overlaps(rangeOf(block), selection.range)) foldLines(tally, block, selection);
      }),
  );
  const years = mapValues(groupBy(Object.keys(quarters), yearSpanOf), (own, year) =>
    mergeSummaries(
      own.map((quarter) => quarters[quarter]!),
      [spanStamps(year)],
    ),
  );
  return { ...quarters, ...years };
}

function layOutMedium(lines: Lines, medium: Medium) {
  const isOfMedium = lines.sourceKeys.map((key) => mediumOf(channelTypeOf(key)) === medium);
  const rows = rowNumbers(lineCount(lines), (row) => isOfMedium[lines.source[row]!]);
  const blocks = range(0, rows.length, LINES_PER_BLOCK).map((start) =>
    pickLines(lines, rows.subarray(start, start + LINES_PER_BLOCK)),
  );
  const summaries = summariseBlocks(blocks);

  const items: Record<string, unknown> = {};
  for (const [number, block] of blocks.entries()) items[itemName(medium, 'block', number)] = block;
  for (const [span, summary] of Object.entries(summaries)) items[itemName(medium, 'summary', span)] = summary;
  // Reading a lone block costs no more than reading an index of it.
  if (blocks.length > 1) {
    items[itemName(medium, 'index', 'songs')] = indexSongs(blocks);
    items[itemName(medium, 'index', 'sources')] = indexSources(blocks);
  }
  return { items, directory: { blocks: blocks.map(rangeOf), spans: Object.keys(summaries) } };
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

export const hasSummary = (
  volume: Volume,
  { currency, medium, span }: { currency: string; medium: Medium; span: string },
) => volume.currency === currency && volume.media[medium].spans.includes(span);

export const summaryAddress = ({ packId }: Volume, medium: Medium, span: string): ItemAddress => ({
  packId,
  name: itemName(medium, 'summary', span),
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
  const lines = joinLines(await readValues<Lines>(backend, addresses));
  const { stamp, statement, ordinal } = lines;
  return sortLines(
    lines,
    (a, b) => stamp[a]! - stamp[b]! || statement[a]! - statement[b]! || ordinal[a]! - ordinal[b]!,
  );
}
