import { isEqual, once, pick } from 'es-toolkit';
import type { Answer, Received } from '@domain/calls/call';
import type { publishStatement, withdrawStatement } from '@domain/calls/office/statements';
import { today, type Backend } from '../backend';
import type { OfficeContext } from '../http/callers';
import { changeLedger } from '../ledger/change';
import { settleStatement } from '../ledger/content';
import type { StatementRecord } from '../ledger/ledger';
import { writeVolume } from '../ledger/volume';
import { queueMail } from '../mail/queue';
import { findMember } from '../members/member';
import { recordAudit } from '../upkeep/audit';
import { requirePublishable, requireUnpaid } from './conflicts';
import { statementPublishedLetter } from './letters';
import { assembleLines } from './parts';
import { describeStatement, statementUnder } from './published';

type Publication = Received<typeof publishStatement>;

const auditDetails = (statement: StatementRecord) =>
  pick(statement, ['id', 'ref', 'lines', 'currency', 'totalCents']);

/** Dates that were left to their defaults are no difference, so a repeat on a later day is still a repeat. */
const isRepeat = (statement: StatementRecord, id: string, { issuedOn, period }: Publication) =>
  statement.id === id &&
  (!issuedOn || issuedOn === statement.issuedOn) &&
  (!period || isEqual(period, { from: statement.periodStart, to: statement.periodEnd }));

export async function publish(context: OfficeContext, input: Publication) {
  const member = await findMember(context, input.member);
  const sent = await assembleLines(context, member, input);
  const { facts, span, lines } = settleStatement(member.id, input.currency, sent);
  const { from: periodStart, to: periodEnd } = input.period ?? span;
  const volume = once((changing: Backend) => writeVolume(changing, member.id, input.currency, lines));

  return changeLedger<Answer<typeof publishStatement>>(context, member, async (ledger, changing) => {
    const previous = ledger.statements.find(({ ref }) => ref === input.ref);
    if (previous && isRepeat(previous, facts.id, input)) {
      return { answer: { ...describeStatement(member, ledger, previous), outcome: 'unchanged' } };
    }
    requirePublishable(ledger, facts, input, previous);

    const issuedOn = input.issuedOn ?? today(context);
    const head = { ...facts, ref: input.ref, issuedOn, periodStart, periodEnd };
    const answer = {
      ...describeStatement(member, ledger, head),
      outcome: previous ? 'replaced' : 'published',
    } as const;
    if (input.dryRun) return { answer };

    const statement = { ...head, volume: await volume(changing) };
    return {
      answer,
      entries: { statements: [...ledger.statements.filter((other) => other !== previous), statement] },
      alongside(writer) {
        const details = { ...auditDetails(statement), replaced: previous ? auditDetails(previous) : null };
        recordAudit(context, writer, { action: 'statement publish', member, details });
        const mailed = { ...statement, isCorrected: previous !== undefined };
        queueMail(context, writer, { to: member, letter: statementPublishedLetter, facts: mailed });
      },
    };
  });
}

export async function withdraw(context: OfficeContext, input: Received<typeof withdrawStatement>) {
  const member = await findMember(context, input.member);
  return changeLedger(context, member, (ledger) => {
    const statement = statementUnder(member, ledger, input.ref);
    requireUnpaid(ledger, statement);
    return {
      answer: describeStatement(member, ledger, statement),
      entries: { statements: ledger.statements.filter((other) => other !== statement) },
      alongside: (writer) =>
        recordAudit(context, writer, {
          action: 'statement withdraw',
          member,
          details: auditDetails(statement),
        }),
    };
  });
}
