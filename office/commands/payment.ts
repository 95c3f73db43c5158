import type { Command } from '@commander-js/extra-typings';
import { dateSchema, referenceSchema } from '@domain/calls/fields';
import { listMemberPayments } from '@domain/calls/office/payments';
import type { PaymentMove } from '@domain/payments';
import type { OfficeClient } from '../client';
import { addCommand, addOneOrAllCommand, checkedBy, memberOption } from '../command';
import { moneyText, printResult, tableOf } from '../output';
import { movePayments } from '../payments/move';
import { withReadingOptions } from '../reading/options';

const MOVES: { move: PaymentMove; summary: string; example: string }[] = [
  { move: 'process', summary: 'Mark a scheduled payment as sent to the bank.', example: '--all' },
  { move: 'pay', summary: 'Mark a processing payment as paid.', example: '--all --on 2026-06-15' },
  {
    move: 'fail',
    summary: 'Mark a processing payment as failed. Its statements can be scheduled again.',
    example: '--member writer@example.org --reason "The account is closed"',
  },
  { move: 'cancel', summary: 'Remove a scheduled payment.', example: '--member writer@example.org' },
];

export function addPaymentCommands(program: Command, office: OfficeClient) {
  const group = program.command('payment').description('Schedule payments and move them on.');
  const addChangeCommand = (name: string, { summary, example }: { summary: string; example: string }) =>
    addOneOrAllCommand(group, name, {
      summary,
      example: `payment ${name} --ref PAY-2026-Q1 ${example}`,
    }).requiredOption('--ref <ref>', "the payment's reference", checkedBy(referenceSchema));

  withReadingOptions(
    addChangeCommand('schedule', {
      summary: 'Schedule a payment of statements, or replace one that is still scheduled.',
      example:
        '--member writer@example.org --due 2026-06-15 --statement 2026-Q1 --adjust="-12.50:Withholding tax"',
    }),
  )
    .requiredOption('--due <date>', 'when it is to be paid, such as 2026-06-15', checkedBy(dateSchema))
    .requiredOption('--statement <ref...>', 'the statements that it pays')
    .option('--adjust <amount:reason...>', 'a deduction (below zero) or an addition, for each payment')
    .option('--adjustments <file>', 'a file with the columns member, amount and reason')
    .option('--replace', 'let a distribution replace payments that are scheduled on other terms')
    .action(async (options) => {
      const { schedulePayments } = await import('../payments/schedule');
      await schedulePayments(office, options);
    });

  for (const { move, ...help } of MOVES) {
    addChangeCommand(move, help)
      .option('--on <date>', 'the day that it happened (default: today)', checkedBy(dateSchema))
      .option(
        '--reason <text>',
        move === 'fail' ? 'why, as the member will read it' : 'why, for the audit trail',
      )
      .action((options) => movePayments(office, { ...options, move }));
  }

  addCommand(group, 'list', { summary: 'List payments.', example: 'payment list --ref PAY-2026-Q1' })
    .addOption(memberOption())
    .option('--ref <ref>', 'only those with this reference')
    .action(async ({ member, ref, ...options }) => {
      const payments = await office.list(listMemberPayments, { member, ref });
      const table = tableOf(
        payments,
        {
          Member: (payment) => payment.member,
          Reference: (payment) => payment.ref,
          State: ({ state, isOverdue }) => (isOverdue ? `${state}, overdue` : state),
          Due: ({ dueDate }) => dueDate,
          Paid: ({ paidAt }) => paidAt,
          Statements: ({ statementRefs }) => statementRefs.length,
          Gross: ({ grossCents, currency }) => moneyText(grossCents, currency),
          Net: ({ amountCents, currency }) => moneyText(amountCents, currency),
        },
        ['Statements', 'Gross', 'Net'],
      );
      printResult(options, payments, table);
    });
}
