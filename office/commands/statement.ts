import { InvalidArgumentError, Option, type Command } from '@commander-js/extra-typings';
import { sortBy } from 'es-toolkit';
import { dateSchema, referenceSchema } from '@domain/calls/fields';
import { listStatements, withdrawStatement } from '@domain/calls/office/statements';
import { Refusal } from '@domain/refusal';
import type { OfficeClient } from '../client';
import { addCommand, addOneOrAllCommand, checkedBy, memberOption } from '../command';
import { counted, printResult } from '../output';
import { withReadingOptions } from '../reading/options';
import { saveStatement } from '../statements/export';
import { figuresText, publishingSummary, tableOfStatements } from '../statements/summary';

const refOption = () =>
  new Option('--ref <ref>', "the society's name for the statement").argParser(checkedBy(referenceSchema));

function readPeriod(typed: string) {
  const [from, to, ...more] = typed.split('..').map(checkedBy(dateSchema));
  if (from && to && from <= to && more.length === 0) return { from, to };
  throw new InvalidArgumentError('It must be two dates in order, such as 2026-01-01..2026-03-31.');
}

export function addStatementCommands(program: Command, office: OfficeClient) {
  const group = program.command('statement').description('Publish usages and what they earned.');

  const publish = addCommand(group, 'publish <file>', {
    summary: 'Publish a CSV, TSV or XLSX file for one member or, by its "member" column, for many.',
    example:
      'statement publish radio.csv --member writer@example.org --ref 2026-Q1 --map amount=Net --set currency=EUR',
  })
    .addOption(memberOption())
    .addOption(refOption())
    .option('--replace', 'replace what has this reference; withdraws members who have left a distribution')
    .option('--period <from..to>', 'the dates that it covers (default: the span of its lines)', readPeriod)
    .option('--issued <date>', 'the day that it was issued (default: today)', checkedBy(dateSchema));
  withReadingOptions(publish).action(async (file, { ref = '', replace, period, issued, ...options }) => {
    if (!ref && (replace || !options.dryRun)) throw new Refusal('invalid', 'Name the statement with --ref.');
    const { publishFile } = await import('../statements/publishing');
    const published = await publishFile(office, file, { ref, replace, period, issuedOn: issued }, options);
    const { result, readable } = publishingSummary(published);
    printResult(options, result, readable);
  });

  addOneOrAllCommand(group, 'withdraw', {
    summary: 'Take back a statement that is in no payment.',
    example: 'statement withdraw --member writer@example.org --ref 2026-Q1',
  })
    .addOption(refOption().makeOptionMandatory())
    .action(async ({ member, ref, json }) => {
      if (member) {
        const gone = await office.send(withdrawStatement, { member, ref });
        return printResult(
          { json },
          gone,
          `Withdrawn: statement for ${gone.member}, ${figuresText([gone])}.`,
        );
      }
      const { withdrawAll } = await import('../statements/distribution');
      const gone = await withdrawAll(office, await office.list(listStatements, { ref }));
      if (gone.length === 0) throw new Refusal('not_found', `No member has a statement ${ref}.`);
      printResult({ json }, gone, `${counted(gone.length, 'statement')} withdrawn: ${figuresText(gone)}.`);
    });

  addCommand(group, 'list', {
    summary: "List statements: everyone's, one member's, or those with one reference.",
    example: 'statement list --ref 2026-Q1',
  })
    .addOption(memberOption())
    .addOption(refOption())
    .action(async ({ json, ...filter }) => {
      const statements = sortBy(await office.list(listStatements, filter), ['member', 'issuedOn', 'ref']);
      const total =
        statements.length > 1
          ? `\n${counted(statements.length, 'statement')}: ${figuresText(statements)}.`
          : '';
      printResult({ json }, statements, tableOfStatements(statements) + total);
    });

  addCommand(group, 'export', {
    summary: 'Save every line of a statement as CSV, at full precision.',
    example: 'statement export --member writer@example.org --ref 2026-Q1 --out lines.csv',
  })
    .addOption(memberOption().makeOptionMandatory())
    .addOption(refOption().makeOptionMandatory())
    .requiredOption('--out <file>', 'where to save it')
    .action(async ({ json, out, ...statement }) => {
      const lines = await saveStatement(office, statement, out);
      printResult({ json }, { ...statement, lines, file: out }, `Saved ${counted(lines, 'line')} in ${out}.`);
    });
}
