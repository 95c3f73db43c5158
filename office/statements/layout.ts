import { required, Unreadable, type Field, type FileLayout } from '../reading/field';
import { countryField } from '../reading/fields/countries';
import { currencyField } from '../reading/fields/currencies';
import { amountField, countField } from '../reading/fields/numbers';
import { asCodes, keywordField, orPlaceholder, textField } from '../reading/fields/text';
import { clockField, playTimeField } from '../reading/fields/times';
import { isTotalWord } from '../reading/lineTest';
import type { Table } from '../reading/table';

/** These only have to match a song or a member. None of them is stored. */
const matchedText = textField(Infinity);

const SUBTOTAL = new Unreadable(
  'looks like a subtotal. Remove the line, or give a channel its full name with --alias',
);

/** A pivot table's subtotal can have all that a line needs, and would double the money above it. */
const outletName: Field<string> = {
  readerFor(cells, conventions) {
    const read = textField().readerFor(cells, conventions);
    return (cell) => (isTotalWord(cell) ? SUBTOTAL : read(cell));
  },
};

export const STATEMENT_LAYOUT = {
  fields: {
    member: asCodes(matchedText),
    work_code: orPlaceholder(asCodes(matchedText)),
    iswc: orPlaceholder(matchedText),
    isrc: orPlaceholder(matchedText),
    title: matchedText,
    channel_type: required(
      keywordField('channel_type', {
        radio: ['Hörfunk'],
        tv: ['television', 'televisione', 'Fernsehen'],
        stream: ['streams', 'streaming', 'online'],
      }),
    ),
    channel: outletName,
    show: orPlaceholder(textField()),
    dsp: orPlaceholder(outletName),
    country: required(countryField),
    played_at: required(playTimeField),
    time: orPlaceholder(clockField),
    plays: countField,
    streams: countField,
    amount: required(amountField),
    currency: required(currencyField),
  },
  anyOf: [
    ['work_code', 'iswc', 'isrc', 'title'],
    ['channel', 'dsp'],
  ],
} satisfies FileLayout;

export type StatementTable = Table<typeof STATEMENT_LAYOUT.fields>;
