import { pick } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { listStatements, PublishedStatement } from '@domain/calls/office/statements';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import type { Ledger, StatementRecord } from '../ledger/ledger';
import { pageOfEntries } from '../ledger/references';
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

export const publishedStatements = (backend: Backend, input: Received<typeof listStatements>) =>
  pageOfEntries(backend, 'statements', input, describeStatement);
