import type { Breakdown } from '@domain/calls/income';
import { formatsFor } from '@domain/formats';
import type { Locale } from '@domain/locales';
import { today } from '../backend';
import type { MemberContext } from '../http/callers';
import { facts, heading } from '../pdf/blocks';
import { table } from '../pdf/table';
import { INCOME_WORDING } from './wording';

// What a payment advice and an income summary have in common.

export function addressee(context: MemberContext) {
  const { locale, partyName, ipiNumber } = context.member;
  const wording = INCOME_WORDING[locale];
  return facts([
    [wording.member, partyName],
    [wording.ipi, ipiNumber],
    [wording.issued, formatsFor(locale).longDate(today(context))],
  ]);
}

export function grossToNet(
  locale: Locale,
  currency: string,
  { grossCents, adjustments, netCents }: Breakdown,
) {
  const wording = INCOME_WORDING[locale];
  const money = (cents: number) => formatsFor(locale).money(cents, currency);
  return [
    heading(`${wording.amountsIn} ${currency}`),
    table({
      columns: [
        { title: wording.item, stretch: 1 },
        { title: wording.amount, isFigure: true },
      ],
      rows: [
        [wording.grossRoyalties, money(grossCents)],
        ...adjustments.map(({ reason, amountCents }) => [reason, money(amountCents)]),
      ],
      total: [wording.net, money(netCents)],
    }),
  ];
}
