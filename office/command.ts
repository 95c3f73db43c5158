import { Option, type CommandUnknownOpts } from '@commander-js/extra-typings';

/** Adds a command with what every one has: a summary, `--json`, and an example in its help. */
export const addCommand = <Usage extends string>(
  parent: CommandUnknownOpts,
  usage: Usage,
  { summary, example }: { summary: string; example: string },
) =>
  parent
    .command(usage)
    .description(summary)
    .option('--json', 'print the result as JSON, and nothing else on standard output')
    .addHelpText('after', `\nExample:\n  npm run office -- ${example}`);

export const memberOption = () => new Option('--member <member>', "the member's e-mail address or IPI");
