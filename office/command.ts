import { InvalidArgumentError, Option, type CommandUnknownOpts } from '@commander-js/extra-typings';
import type * as z from 'zod';
import { memberKeySchema } from '@domain/calls/fields';
import { Refusal } from '@domain/refusal';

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

/** Reads an option's value by a schema, so that a slip is named before any long work starts. */
export const checkedBy =
  <Value>(schema: z.ZodType<Value, string>) =>
  (typed: string) => {
    const { data, error } = schema.safeParse(typed);
    if (error) throw new InvalidArgumentError(`It ${error.issues[0]!.message}.`);
    return data;
  };

export const memberOption = () =>
  new Option('--member <member>', "the member's e-mail address or IPI").argParser(checkedBy(memberKeySchema));

export const replaceAccountOption = () =>
  new Option('--replace-account', 'first delete an account that someone else made under the address');

/** A whole distribution has to be asked for, so that a forgotten `--member` never changes everyone's money. */
export const addOneOrAllCommand = (...command: Parameters<typeof addCommand<string>>) =>
  addCommand(...command)
    .addOption(memberOption())
    .addOption(new Option('--all', 'every member of the distribution').conflicts('member'))
    .hook('preAction', (typed) => {
      const { member, all } = typed.opts();
      if (!member && !all) throw new Refusal('invalid', 'Give --member, or --all for a distribution.');
    });
