import { Option, type Command } from '@commander-js/extra-typings';
import { memberRoleSchema } from '@domain/calls/account';
import type { Sent } from '@domain/calls/call';
import { addMember, listMembers, updateMember, type MemberEntry } from '@domain/calls/office/members';
import { LOCALES } from '@domain/locales';
import type { OfficeClient } from '../client';
import { addCommand, memberOption, replaceAccountOption } from '../command';
import { printResult, tableOf } from '../output';

const NAME_HELP = 'the name that documents and party search show';

const roleOption = () => new Option('--role <role>').choices(memberRoleSchema.options);
const localeOption = () =>
  new Option('--locale <language>', 'the language of their app and mails').choices(LOCALES);

const nameOf = ({ name, email }: MemberEntry) => `${name} <${email}>`;

const tableOfMembers = (members: MemberEntry[]) =>
  tableOf(members, {
    'E-mail': ({ email }) => email,
    Name: ({ name }) => name,
    Role: ({ role }) => role,
    IPI: ({ ipiNumber }) => ipiNumber,
    Language: ({ locale }) => locale,
    State: ({ disabled }) => (disabled ? 'disabled' : 'active'),
  });

export function addMemberCommands(program: Command, office: OfficeClient) {
  const group = program.command('member').description("Manage the society's members.");

  async function update(options: { json?: boolean }, changes: Sent<typeof updateMember>, done: string) {
    const member = await office.send(updateMember, changes);
    const outcome = member.outcome === 'updated' ? done : 'Nothing to change for';
    printResult(options, member, `${outcome} ${nameOf(member)}.`);
  }

  addCommand(group, 'add', {
    summary: 'Add a member, and mail them an invitation.',
    example: 'member add --email writer@example.org --name "Writer One" --role author --ipi 199',
  })
    .requiredOption('--email <address>', 'the address that they sign in with')
    .requiredOption('--name <name>', NAME_HELP)
    .addOption(roleOption().makeOptionMandatory())
    .option('--ipi <number>', 'their IPI name number')
    .addOption(localeOption())
    .addOption(replaceAccountOption())
    .action(async ({ json, ipi, ...details }) => {
      const member = await office.send(addMember, { ...details, ipiNumber: ipi });
      const outcome = member.outcome === 'added' ? 'Added and invited' : 'Already a member:';
      printResult({ json }, member, `${outcome} ${nameOf(member)}.`);
    });

  addCommand(group, 'list', { summary: 'List every member.', example: 'member list' }).action(
    async (options) => {
      const members = await office.list(listMembers, {});
      printResult(options, members, tableOfMembers(members));
    },
  );

  addCommand(group, 'update', {
    summary: "Change a member's details.",
    example: 'member update --member writer@example.org --email writer@example.com',
  })
    .addOption(memberOption().makeOptionMandatory())
    .option('--email <address>', 'a new address: ends their password and sign-ins, and mails a password link')
    .option('--name <name>', NAME_HELP)
    .addOption(roleOption())
    .option('--ipi <number>', 'their IPI name number')
    .option('--no-ipi', 'remove their IPI name number')
    .addOption(localeOption())
    .addOption(replaceAccountOption())
    .action(({ json, ipi, ...changes }) =>
      update({ json }, { ...changes, ipiNumber: ipi === false ? null : ipi }, 'Updated'),
    );

  addCommand(group, 'disable', {
    summary: "End a member's sign-ins and keep them out. Their songs, statements and payments stay.",
    example: 'member disable --member writer@example.org',
  })
    .addOption(memberOption().makeOptionMandatory())
    .action(({ member, ...options }) => update(options, { member, disabled: true }, 'Disabled'));

  addCommand(group, 'enable', {
    summary: 'Let a disabled member sign in again.',
    example: 'member enable --member writer@example.org',
  })
    .addOption(memberOption().makeOptionMandatory())
    .action(({ member, ...options }) => update(options, { member, disabled: false }, 'Enabled'));
}
