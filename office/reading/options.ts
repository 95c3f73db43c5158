import { Option, type Command, type OptionValues } from '@commander-js/extra-typings';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface ReadingOptions {
  map?: string[];
  set?: string[];
  alias?: string[];
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
  sheet?: string;
  profile?: string;
  saveProfile?: string;
}

const collect = (value: string, earlier: string[] | undefined) => [...(earlier ?? []), value];

/** Adds the options of every command that reads a file. */
export const withReadingOptions = <
  Args extends unknown[],
  Own extends OptionValues,
  Inherited extends OptionValues,
>(
  command: Command<Args, Own, Inherited>,
) =>
  command
    .optionsGroup('Reading options:')
    .option('--dry-run', 'check and total the file; write nothing')
    .option('--map <field=column>', 'the file calls this field something else', collect)
    .option('--set <field=value>', 'every line has this value, whatever the file says', collect)
    .option('--alias <field:from=to>', 'the file spells a value its own way', collect)
    .addOption(new Option('--date-order <order>', 'for dates such as 03/04/2025').choices(DATE_ORDERS))
    .addOption(new Option('--decimal <mark>', 'for numbers such as 1,234').choices(DECIMAL_MARKS))
    .option('--sheet <name>', 'for a workbook in which several sheets have the columns')
    .option('--profile <file>', 'take reading options from this file; those typed here win')
    .option('--save-profile <file>', 'keep these reading options in a file for --profile')
    .optionsGroup('Options:');
