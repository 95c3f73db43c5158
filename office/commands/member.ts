import { Option, type Command } from '@commander-js/extra-typings';
import { memberRoleSchema } from '@domain/calls/account';
import { addMember } from '@domain/calls/office/members';
import type { OfficeClient } from '../client';
import { addCommand } from '../command';
import { printResult } from '../output';

export function addMemberCommands(program: Command, office: OfficeClient) {
  const group = program.command('member').description("Manage the society's members.");

  addCommand(group, 'add', {
    summary: 'Add a member.',
    example: 'member add --email writer@example.org --name "Writer One" --role author --ipi 199',
  })
    .requiredOption('--email <address>', 'the address that they sign in with')
    .requiredOption('--name <name>', 'the name that documents and party search show')
    .addOption(new Option('--role <role>').choices(memberRoleSchema.options).makeOptionMandatory())
    .option('--ipi <number>', 'their IPI name number')
    .action(async ({ email, name, role, ipi, ...options }) => {
      const member = await office.send(addMember, { email, name, role, ipiNumber: ipi });
      printResult(options, member, `Added ${member.name} <${member.email}>.`);
    });
}
