import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listStatements, PublishedStatement } from '@domain/calls/office/statements';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import type { Ledger, StatementRecord } from '../ledger/ledger';
import { pageOfLedgers } from '../ledger/references';
import type { Member } from '../members/member';
import { paymentHolding } from '../payments/payment';

export const describeStatement = (
  member: Member,
  ledger: Ledger,
  statement: Omit<StatementRecord, 'volume'>,
) =>
  ({
    ...pick(statement, [
      'id',
      'ref',
      'lines',
      'currency',
      'totalCents',
      'periodStart',
      'periodEnd',
      'issuedOn',
    ]),
    member: member.email,
    paymentRef: paymentHolding(ledger.payments, statement.id)?.ref ?? null,
  }) satisfies PublishedStatement;

export function statementUnder(member: Member, { statements }: Ledger, ref: string): StatementRecord {
  const statement = statements.find((candidate) => candidate.ref === ref);
  if (!statement) throw new Refusal('not_found', `${member.email} has no statement ${ref}.`);
  return statement;
}

export async function publishedStatements(backend: Backend, input: Received<typeof listStatements>) {
  const { ledgers, nextCursor } = await pageOfLedgers(backend, 'statements', input);
  const items = ledgers.flatMap(({ member, ledger }) =>
    ledger.statements
      .filter(({ ref }) => input.ref === undefined || ref === input.ref)
      .map((statement) => describeStatement(member, ledger, statement)),
  );
  return { items, nextCursor };
}
