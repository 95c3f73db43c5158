import { groupBy, uniq } from 'es-toolkit';
import { schedulePayment } from '@domain/calls/office/payments';
import { listStatements, type PublishedStatement } from '@domain/calls/office/statements';
import { isPayable, netOf } from '@domain/payments';
import { Refusal } from '@domain/refusal';
import { tidyText } from '@domain/text';
import type { OfficeClient } from '../client';
import { workThroughMembers } from '../manyMembers';
import { moneyText, printResult } from '../output';
import type { ReadingOptions } from '../reading/options';
import { readAdjustmentFile, readTypedAdjustment } from './adjustments';
import { refusedOutcome, reportDistribution } from './distribution';

interface ScheduleOptions extends ReadingOptions {
  /** Left out for a whole distribution. */
  member?: string;
  ref: string;
  due: string;
  statement: string[];
  adjust?: string[];
  adjustments?: string;
  replace?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

/** A distribution passes over what is in another payment, so it can name an earlier one that some still wait for. */
async function statementsToPay(office: OfficeClient, { member, ...options }: ScheduleOptions) {
  let named: PublishedStatement[] = [];
  for (const ref of uniq(options.statement.map(tidyText))) {
    const found = await office.list(listStatements, { member, ref });
    if (found.length === 0)
      throw new Refusal('not_found', `${member ? `${member} has no` : 'No member has a'} statement ${ref}.`);
    named = named.concat(found);
  }
  const free = named.filter(({ paymentRef }) => member || !paymentRef || paymentRef === options.ref);
  if (free.length === 0)
    throw new Refusal('conflict', 'All of these statements are already in other payments.');
  return free;
}

async function planPayments(office: OfficeClient, options: ScheduleOptions) {
  const payees = Object.entries(groupBy(await statementsToPay(office, options), ({ member }) => member));
  const currencies = new Map(payees.map(([member, statements]) => [member, statements[0]!.currency]));
  const filed =
    options.adjustments === undefined
      ? null
      : await readAdjustmentFile(office, options.adjustments, currencies, options);
  return payees.map(([member, statements]) => {
    const currency = currencies.get(member)!;
    const typed = (options.adjust ?? []).map((text) => readTypedAdjustment(text, currency, options));
    const adjustments = [...(filed?.get(member) ?? []), ...typed];
    return { member, currency, statements, adjustments, amountCents: netOf({ statements, adjustments }) };
  });
}

export async function schedulePayments(office: OfficeClient, options: ScheduleOptions) {
  const { ref, due: dueDate, dryRun } = options;
  // A run that is meant to finish an interrupted one must not, by a slip, rewrite all that came before.
  const replace = options.replace ?? options.member !== undefined;
  const plans = await planPayments(office, options);
  const send = ({ member, statements, adjustments }: (typeof plans)[number], { sendPatiently } = office) => {
    const statementRefs = statements.map((statement) => statement.ref);
    return sendPatiently(schedulePayment, {
      member,
      ref,
      dueDate,
      statementRefs,
      adjustments,
      replace,
      dryRun,
    });
  };

  if (options.member) {
    const payment = await send(plans[0]!);
    const terms = `${moneyText(payment.amountCents, payment.currency)} to ${payment.member}, due on ${dueDate}`;
    return printResult(
      options,
      payment,
      `Payment ${payment.ref} ${dryRun ? 'would be' : 'is'} ${payment.outcome}: ${terms}.`,
    );
  }

  const outcomes = await workThroughMembers(office, 'Scheduling', plans, (plan, batching) =>
    send(plan, batching).catch((refusal) => {
      const waits = !isPayable(plan) && plan.statements.every(({ paymentRef }) => !paymentRef);
      return { ...refusedOutcome(plan, refusal), ...(waits && { outcome: 'waiting' }) };
    }),
  );
  reportDistribution(options, outcomes);
}
