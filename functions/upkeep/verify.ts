import { sumBy } from 'es-toolkit';
import type { Received } from '@domain/calls/call';
import type { verifyMember } from '@domain/calls/office/upkeep';
import type { Backend } from '../backend';
import { readLedger } from '../ledger/ledger';
import { ledgerDifferences } from '../ledger/verify';
import { findMember } from '../members/member';
import { paymentDifferences } from '../payments/verify';
import { repertoireDifferences } from '../repertoire/snapshot';

export async function verifyRightsData(context: Backend, input: Received<typeof verifyMember>) {
  // What is stored is in question, so nothing may come from memory.
  const backend: Backend = { ...context, remember: async (_key, load) => (await load()).value };
  const member = await findMember(backend, input.member);
  const ledger = await readLedger(backend, member);
  return {
    member: member.email,
    statements: ledger.statements.length,
    payments: ledger.payments.length,
    lines: sumBy(ledger.statements, ({ lines }) => lines),
    differences: [
      ...(await ledgerDifferences(backend, member, ledger)),
      ...paymentDifferences(ledger),
      ...(await repertoireDifferences(backend, member)),
    ],
  };
}
