import type { Received } from '@domain/calls/call';
import type { exportStatement } from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import type { Backend } from '../backend';
import { readLedger } from '../ledger/ledger';
import { findMember } from '../members/member';
import { csvLines, USAGE_CSV_HEADER } from '../usages/export';
import { toLedgerQuery } from '../usages/filter';
import { pageOfLines } from '../usages/list';
import { statementUnder } from './published';

const LINES_PER_PIECE = 50_000;
/** JSON may double a character. */
const PIECE_BYTES = LIMITS.answerBytes / 2;

export async function statementCsvPiece(backend: Backend, input: Received<typeof exportStatement>) {
  const member = await findMember(backend, input.member);
  const context = { ...backend, member };
  const { id } = statementUnder(member, await readLedger(backend, member), input.ref);
  const query = await toLedgerQuery(context, { statementId: id });
  const { found, cursorAfter } = await pageOfLines(backend, query, input.cursor, LINES_PER_PIECE);
  const { csv, lines } = await csvLines(context, query, found, PIECE_BYTES);
  return { csv: input.cursor ? csv : USAGE_CSV_HEADER + csv, lines, nextCursor: cursorAfter(lines) };
}
