import type { Received } from '@domain/calls/call';
import type { exportStatement } from '@domain/calls/office/statements';
import type { Backend } from '../backend';
import { readLedger } from '../ledger/ledger';
import { findMember } from '../members/member';
import { csvLines, USAGE_CSV_HEADER } from '../usages/export';
import { toLedgerQuery } from '../usages/filter';
import { pageOfLines } from '../usages/list';
import { statementUnder } from './published';

/** Keeps an answer within the platform's limit even where every name is at its longest. */
const LINES_PER_PIECE = 8000;

export async function statementCsvPiece(backend: Backend, input: Received<typeof exportStatement>) {
  const member = await findMember(backend, input.member);
  const context = { ...backend, member };
  const { id } = statementUnder(member, await readLedger(backend, member), input.ref);
  const query = await toLedgerQuery(context, { statementId: id });
  const { found, nextCursor } = await pageOfLines(backend, query, input.cursor, LINES_PER_PIECE);
  const csv = (input.cursor ? '' : USAGE_CSV_HEADER) + (await csvLines(context, query, found));
  return { csv, lines: found.length, nextCursor };
}
