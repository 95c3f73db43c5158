import Big from 'big.js';
import { listMembers } from '@domain/calls/office/members';
import type { Adjustment } from '@domain/calls/payments';
import { centsToDecimal, minorDigits, unitsToCents } from '@domain/money';
import { PAYMENT_LIMITS } from '@domain/payments';
import { Refusal } from '@domain/refusal';
import type { OfficeClient } from '../client';
import { quoted } from '../reading/faults';
import { required } from '../reading/field';
import { currencyField, signFits } from '../reading/fields/currencies';
import { amountField, readTypedAmount, type WrittenNumber } from '../reading/fields/numbers';
import { memberField, textField } from '../reading/fields/text';
import type { ReadingOptions } from '../reading/options';
import { readTable } from '../reading/table';

const FIELDS = {
  member: required(memberField),
  amount: required(amountField),
  reason: required(textField()),
  currency: currencyField,
};

/** An adjustment is never rounded or converted. */
function amountFault({ decimal, sign }: WrittenNumber, currency: string) {
  const amount = Big(decimal);
  if (!signFits(sign, currency)) return `not in the payment's currency, ${currency}`;
  if (!amount.round(minorDigits(currency)).eq(amount)) return `has more decimals than ${currency} has`;
  return amount.abs().gt(centsToDecimal(PAYMENT_LIMITS.adjustmentCents, currency)) ? 'too large' : null;
}

/** Reads `-12.50:Withholding tax`. */
export function readTypedAdjustment(
  typed: string,
  currency: string,
  { decimal }: ReadingOptions,
): Adjustment {
  const [, figure, reason] = /^([^:]+):(.*\S.*)$/s.exec(typed) ?? [];
  if (!figure || !reason) {
    throw new Refusal(
      'invalid',
      `--adjust ${quoted(typed)}: not AMOUNT:REASON, such as "-12.50:Withholding tax".`,
    );
  }
  const amount = readTypedAmount(figure, decimal);
  const fault = amountFault(amount, currency);
  if (fault) throw new Refusal('invalid', `--adjust ${quoted(figure)}: ${fault}.`);
  return { reason, amountCents: unitsToCents(amount.decimal, currency) };
}

/** Takes the currency of each member who is to be paid, and gives their adjustments. Both go by e-mail address. */
export async function readAdjustmentFile(
  office: OfficeClient,
  path: string,
  currencies: ReadonlyMap<string, string>,
  options: ReadingOptions,
) {
  const { length, columns, fault, refuseIfFaulty } = await readTable(path, { fields: FIELDS }, options);
  const hasIpis = columns.member.values.some((key) => typeof key === 'string' && !key.includes('@'));
  const members = hasIpis ? await office.list(listMembers, {}) : [];
  const emails = new Map(members.map(({ ipiNumber, email }) => [ipiNumber, email]));
  const adjustments = new Map<string, Adjustment[]>();

  function take(row: number) {
    const [key, amount, reason] = [columns.member.at(row), columns.amount.at(row), columns.reason.at(row)];
    if (!key || !amount || !reason) return;
    const member = emails.get(key) ?? key;
    const currency = currencies.get(member);
    if (!currency) return fault(row, 'has no statement for this payment', { column: columns.member });
    const cause =
      amountFault(amount, currency) ??
      amountFault({ ...amount, sign: columns.currency.at(row) ?? null }, currency);
    if (cause) return fault(row, cause, { column: columns.amount });
    const amountCents = unitsToCents(amount.decimal, currency);
    const own = adjustments.get(member) ?? [];
    if (own.length === PAYMENT_LIMITS.adjustments) {
      return fault(row, `has more than ${own.length} adjustments`, { column: columns.member });
    }
    // Tax files list exempt members too, with nothing to deduct.
    if (amountCents !== 0) adjustments.set(member, [...own, { reason, amountCents }]);
  }
  for (let row = 0; row < length; row++) take(row);
  refuseIfFaulty();
  return adjustments;
}
