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

const LINES_AT_ONCE = 1000;
const HOW_TO_NARROW = 'Choose a shorter period, or one song, country or statement.';

export const USAGE_CSV_HEADER = csvHeader([
  ...['work_code', 'iswc', 'title'],
  ...['channel_type', 'channel', 'show', 'dsp', 'country', 'played_at'],
  ...['plays', 'streams', 'amount', 'currency'],
]);

/** As many of the lines as fit these bytes, in the statement columns, so that `statement publish` reads them back. */
export async function csvLines(
  context: MemberContext,
  query: LedgerQuery,
  found: readonly FoundLine[],
  room: number,
) {
  const songs = await readRepertoire(context, context.member);
  const readLine = lineReader(query);
  function cellsOf(line: FoundLine) {
    const { workCode, iswc, title } = songs[line.lines.song[line.row]!]!;
    const { channelType, channel, show, dsp, country, playedAt, plays, streams, amountMicros } =
      readLine(line);
    const figures = [
      playedAt.replace('T', ' '),
      plays,
      streams,
      microsToDecimal(amountMicros),
      line.currency,
    ];
    return [workCode, iswc, title, channelType, channel, show, dsp, country, ...figures];
  }

  const fitting = { csv: '', lines: 0 };
  for (const some of chunk(found, LINES_AT_ONCE)) {
    const csv = csvRows(some.map(cellsOf));
    room -= Buffer.byteLength(csv);
    if (room < 0) break;
    fitting.csv += csv;
    fitting.lines += some.length;
  }
  return fitting;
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

  const fitting = await csvLines(
    context,
    query,
    await newestLines(context, query, LIMITS.linesPerExport),
    LIMITS.answerBytes,
  );
  if (fitting.lines < lines)
    throw new Refusal('too_large', `This export is too large to send. ${HOW_TO_NARROW}`);
  return {
    fileName: `${compact(['songtally-usages', filter.from, filter.to, currency]).join('_')}.csv`,
    contentType: CSV_CONTENT_TYPE,
    bytes: Buffer.from(USAGE_CSV_HEADER + fitting.csv),
  };
}
