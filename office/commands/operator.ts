import type { Command } from '@commander-js/extra-typings';
import type { Deployment } from '../client';
import { addCommand, replaceAccountOption } from '../command';
import { printResult } from '../output';

/** The Admin SDK is slow to load, and no other command needs it. */
const loadOperators = () => import('../operators');

export function addOperatorCommands(program: Command, { adminApp }: Deployment) {
  const group = program
    .command('operator')
    .description("Decide who may use the back office. Needs the Firebase project's Google credentials.");

  addCommand(group, 'grant', {
    summary: 'Make an operator, and print the link with which they choose a password.',
    example: 'operator grant --email clerk@example.org',
  })
    .requiredOption('--email <address>', "an address that is not a member's")
    .addOption(replaceAccountOption())
    .action(async ({ json, ...wanted }) => {
      const operator = await (await loadOperators()).grantOperator(await adminApp(), wanted);
      const readable = `${operator.email} is an operator. They can choose a password at:\n${operator.passwordLink}`;
      printResult({ json }, operator, readable);
    });

  addCommand(group, 'revoke', {
    summary: "End an operator's access and sign-ins at once.",
    example: 'operator revoke --email clerk@example.org',
  })
    .requiredOption('--email <address>', "the operator's address")
    .action(async ({ json, email }) => {
      const operator = await (await loadOperators()).revokeOperator(await adminApp(), email);
      printResult({ json }, operator, `${operator.email} is no longer an operator.`);
    });
}
