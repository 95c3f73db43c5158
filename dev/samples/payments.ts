import { addDays } from 'date-fns/addDays';
import { difference, groupBy } from 'es-toolkit';
import { dateOf, monthAt, monthNumber, yearOf } from '@domain/calendar';
import { movePayment, schedulePayment } from '@domain/calls/office/payments';
import type { PublishedStatement } from '@domain/calls/office/statements';
import { grossOf, type PaymentMove } from '@domain/payments';
import { localOffice } from '../backend/memberClient';
import type { SampleSociety } from './society';

const TAX_RATE = 0.15;
const YEARLY_FEE = { reason: 'Membership fee', amountCents: -4500 };
const FAILURE = 'The bank returned the transfer because the account is closed.';

const MOVES_TO = {
  scheduled: [],
  processing: ['process'],
  paid: ['process', 'pay'],
  failed: ['process', 'fail'],
} satisfies Record<string, PaymentMove[]>;

const daysAfter = (date: string, days: number) => dateOf(addDays(`${date}T12:00Z`, days));

async function addPayment(
  statements: PublishedStatement[],
  dueDate: string,
  state: keyof typeof MOVES_TO,
  suffix = '',
) {
  const { member, currency, ref } = statements.at(-1)!;
  const key = { member, ref: `PAY-${ref}${suffix}` };
  const tax = { reason: 'Withholding tax', amountCents: -Math.round(grossOf({ statements }) * TAX_RATE) };
  await localOffice.send(schedulePayment, {
    ...key,
    dueDate,
    statementRefs: statements.map((statement) => statement.ref),
    adjustments: dueDate.endsWith('-01-01') && currency === 'EUR' ? [tax, YEARLY_FEE] : [tax],
  });
  for (const move of MOVES_TO[state]) {
    const on = state === 'processing' ? undefined : dueDate;
    await localOffice.send(movePayment, { ...key, move, on, reason: move === 'fail' ? FAILURE : undefined });
  }
}

/**
 * A statement is paid when the next quarter, half-year or year starts, as it covers one. That puts a payment on
 * every 1 January, and so gives a growth figure all year. Earlier years have one payment each, to load quickly.
 */
function dueDateOf({ periodStart, issuedOn }: PublishedStatement, today: string) {
  const issued = monthNumber(issuedOn);
  const months = issued - monthNumber(periodStart);
  const dueDate = `${monthAt(issued - (issued % months) + months)}-01`;
  return yearOf(dueDate) < yearOf(today) - 1 ? `${yearOf(dueDate)}-12-15` : dueDate;
}

async function payOnTime(statements: PublishedStatement[], today: string) {
  const payments = groupBy(statements, (statement) => dueDateOf(statement, today) + statement.currency);
  for (const covered of Object.values(payments)) {
    const dueDate = dueDateOf(covered[0]!, today);
    await addPayment(covered, dueDate, dueDate <= today ? 'paid' : 'scheduled');
  }
}

/** The oldest payment failed and was made again, and the latest is scheduled. */
async function payWriter({ writer: { statements }, today }: SampleSociety) {
  const oldest = statements[0]!;
  await addPayment([oldest], daysAfter(oldest.issuedOn, 30), 'failed');
  await addPayment([oldest], daysAfter(oldest.issuedOn, 44), 'paid', '-2');
  await payOnTime(statements.slice(1), today);
}

/** The latest payment failed, and is still to be made again. */
async function payCowriter({ cowriter: { statements }, today }: SampleSociety) {
  await payOnTime(statements.slice(0, -1), today);
  await addPayment(statements.slice(-1), today, 'failed');
}

/** The latest statements are on their way in both currencies, due on one day. */
async function payPublisher({ publisher: { statements }, today }: SampleSociety) {
  const latest = statements.filter(({ issuedOn }) => issuedOn === statements.at(-1)!.issuedOn);
  await payOnTime(difference(statements, latest), today);
  for (const statement of latest) await addPayment([statement], daysAfter(today, 3), 'processing');
}

export async function addSamplePayments(society: SampleSociety) {
  for (const pay of [payWriter, payCowriter, payPublisher]) await pay(society);
}
