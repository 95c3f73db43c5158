import type { Command } from '@commander-js/extra-typings';
import { isNil, isString, sumBy } from 'es-toolkit';
import * as z from 'zod';
import { listMembers } from '@domain/calls/office/members';
import { listAudit, prune, verifyMember, type AuditRecord } from '@domain/calls/office/upkeep';
import type { OfficeClient } from '../client';
import { addCommand, checkedBy, memberOption } from '../command';
import { counted, printResult, tableOf } from '../output';
import { workThrough } from '../progress';

const RECORDS_SHOWN = 50;

async function verifyMembers(office: OfficeClient, only?: string) {
  const members = only ? [only] : (await office.list(listMembers, {})).map(({ email }) => email);
  const checks = await workThrough('Verifying', members, (member) =>
    office.sendPatiently(verifyMember, { member }),
  );
  return {
    members: checks.length,
    statements: sumBy(checks, ({ statements }) => statements),
    payments: sumBy(checks, ({ payments }) => payments),
    lines: sumBy(checks, ({ lines }) => lines),
    differences: checks.flatMap(({ member, differences }) => differences.map((text) => `${member}: ${text}`)),
  };
}

const detailsText = ({ details }: AuditRecord) =>
  Object.entries(details)
    .filter(([, value]) => !isNil(value))
    .map(([name, value]) => `${name}: ${isString(value) ? value : JSON.stringify(value)}`)
    .sort()
    .join('\n');

export function addUpkeepCommands(program: Command, office: OfficeClient) {
  addCommand(program, 'verify', {
    summary: 'Recompute every summary, index and total from the stored lines, and fail on any difference.',
    example: 'verify --member writer@example.org',
  })
    .addOption(memberOption())
    .action(async (options) => {
      const result = await verifyMembers(office, options.member);
      const { members, statements, payments, lines, differences } = result;
      const scope = [
        counted(members, 'member'),
        counted(statements, 'statement'),
        counted(lines, 'line'),
        counted(payments, 'payment'),
      ];
      const verdict = `Verified ${scope.join(', ')}: ${counted(differences.length, 'difference')}.`;
      printResult(options, result, [verdict, ...differences].join('\n  '));
      if (differences.length > 0) process.exitCode = 1;
    });

  addCommand(program, 'prune', {
    summary: 'Remove abandoned uploads and superseded blocks that are past their grace period.',
    example: 'prune',
  }).action(async (options) => {
    let removed = 0;
    for (let more = true; more;) {
      const round = await office.sendPatiently(prune, {});
      removed += round.removed;
      more = round.more;
    }
    printResult(options, { removed }, `Removed ${counted(removed, 'expired item')}.`);
  });

  const wholeNumber = z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a whole number above 0')
    .transform(Number);
  addCommand(program, 'audit', {
    summary: 'List who changed what and when, newest first.',
    example: 'audit --member writer@example.org --limit 200',
  })
    .addOption(memberOption())
    .option('--limit <count>', 'how many records to list', checkedBy(wholeNumber), RECORDS_SHOWN)
    .action(async ({ member, limit, json }) => {
      const records = await office.list(listAudit, { member }, limit);
      const table = tableOf(records, {
        'When (UTC)': ({ at }) => at.slice(0, 19).replace('T', ' '),
        Operator: ({ operator }) => operator,
        Action: ({ action }) => action,
        Member: (record) => record.member,
        Details: detailsText,
      });
      printResult({ json }, records, table);
    });
}
