import { sortBy } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listOwnStatements, StatementDetail } from '@domain/calls/payments';
import { today } from '../backend';
import type { MemberContext } from '../http/callers';
import { pageFrom } from '../http/cursor';
import { readLedger } from '../ledger/ledger';
import { openRankings } from '../reports/wholeRanking';
import { toLedgerQuery } from '../usages/filter';
import { usageTotals } from '../usages/totals';
import { describePayment, paymentHolding, paymentsByStatement, statementFacts } from './payment';

const TOP = 5;

export async function ownStatements(
  context: MemberContext,
  { only, cursor }: Received<typeof listOwnStatements>,
) {
  const { statements, payments } = await readLedger(context, context.member);
  const holders = paymentsByStatement(payments);
  const newestFirst = sortBy(statements, ['issuedOn', 'periodEnd'])
    .reverse()
    .filter(({ id }) => only !== 'unscheduled' || !holders.has(id))
    .map((statement) => ({ ...statementFacts(statement), paymentId: holders.get(statement.id)?.id ?? null }));
  return pageFrom(newestFirst, ({ id }) => id, cursor);
}

export async function statementDetail(
  context: MemberContext,
  { id }: { id: string },
): Promise<StatementDetail> {
  const query = await toLedgerQuery(context, { statementId: id });
  const statement = query.statements[0]!;
  const [{ rank, print }, totals] = await Promise.all([
    openRankings(context, query, statement.currency),
    usageTotals(context, query),
  ]);
  const { lines, plays, streams } = totals[0]!;
  const payment = paymentHolding(query.ledger.payments, id);
  return {
    ...statementFacts(statement),
    issuedOn: statement.issuedOn,
    lines,
    plays,
    streams,
    paymentId: payment?.id ?? null,
    payment: payment ? describePayment(payment, today(context)) : null,
    songs: rank('song', TOP).map(print),
    sources: rank('channel', TOP).map(print),
  };
}
