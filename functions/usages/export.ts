import { chunk, compact } from 'es-toolkit';
import type { FileAnswer } from '@domain/calls/call';
import type { UsageFilter } from '@domain/calls/usages';
import { LIMITS } from '@domain/limits';
import { microsToDecimal } from '@domain/money';
import { Refusal } from '@domain/refusal';
import { CSV_CONTENT_TYPE, csvHeader, csvRows } from '../files/csv';
import type { MemberContext } from '../http/callers';
import { newestLines, type FoundLine } from '../ledger/newestLines';
import type { LedgerQuery } from '../ledger/query';
import { readRepertoire } from '../repertoire/snapshot';
import { toLedgerQuery } from './filter';
import { lineReader } from './list';
import { usageTotals } from './totals';

const LINES_PER_PIECE = 5000;
const HOW_TO_NARROW = 'Choose a shorter period, or one song, country or statement.';

export const USAGE_CSV_HEADER = csvHeader([
  ...['work_code', 'iswc', 'title'],
  ...['channel_type', 'channel', 'show', 'dsp', 'country', 'played_at'],
  ...['plays', 'streams', 'amount', 'currency'],
]);

/** Lines in the statement columns, so that `statement publish` reads them back. */
export async function csvLines(context: MemberContext, query: LedgerQuery, found: readonly FoundLine[]) {
  const songs = await readRepertoire(context, context.member);
  const readLine = lineReader(query);
  const rows = found.map((line) => {
    const { workCode, iswc, title } = songs[line.lines.song[line.row]!]!;
    const { channelType, channel, show, dsp, country, playedAt, ...figures } = readLine(line);
    return [
      ...[workCode, iswc, title],
      ...[channelType, channel, show, dsp, country, playedAt.replace('T', ' ')],
      ...[figures.plays, figures.streams, microsToDecimal(figures.amountMicros), figures.currency],
    ];
  });
  return csvRows(rows);
}

export async function usageExport(context: MemberContext, filter: UsageFilter): Promise<FileAnswer> {
  const query = await toLedgerQuery(context, filter);
  const totals = await usageTotals(context, query);
  if (totals.length > 1) {
    const currencies = totals.map(({ currency }) => currency).join(', ');
    throw new Refusal('invalid', `currency: a file holds one currency. Choose one of ${currencies}.`);
  }
  const { lines = 0, currency } = totals[0] ?? {};
  if (lines > LIMITS.linesPerExport) {
    const size = `This filter has ${lines} lines, and an export holds ${LIMITS.linesPerExport}.`;
    throw new Refusal('too_large', `${size} ${HOW_TO_NARROW}`);
  }

  const pieces = [Buffer.from(USAGE_CSV_HEADER)];
  let room = LIMITS.answerBytes;
  for (const found of chunk(await newestLines(context, query, LIMITS.linesPerExport), LINES_PER_PIECE)) {
    const piece = Buffer.from(await csvLines(context, query, found));
    room -= piece.length;
    if (room < 0) throw new Refusal('too_large', `This export is too large to send. ${HOW_TO_NARROW}`);
    pieces.push(piece);
  }
  return {
    fileName: `${compact(['songtally-usages', filter.from, filter.to, currency]).join('_')}.csv`,
    contentType: CSV_CONTENT_TYPE,
    bytes: Buffer.concat(pieces),
  };
}
