import type { Breakdown } from '@domain/calls/income';
import { formatsFor } from '@domain/formats';
import type { Locale } from '@domain/locales';
import { today } from '../backend';
import type { MemberContext } from '../http/callers';
import { facts, heading } from '../pdf/blocks';
import { table } from '../pdf/table';
import { WORDING } from './wording';

// What a payment advice and an income summary have in common.

export function addressee(context: MemberContext) {
  const { locale, partyName, ipiNumber } = context.member;
  const words = WORDING[locale];
  return facts([
    [words.member, partyName],
    [words.ipi, ipiNumber],
    [words.issued, formatsFor(locale).longDate(today(context))],
  ]);
}

export function grossToNet(
  locale: Locale,
  currency: string,
  { grossCents, adjustments, netCents }: Breakdown,
) {
  const words = WORDING[locale];
  const money = (cents: number) => formatsFor(locale).money(cents, currency);
  return [
    heading(`${words.amountsIn} ${currency}`),
    table({
      columns: [
        { title: words.item, stretch: 1 },
        { title: words.amount, isFigure: true },
      ],
      rows: [
        [words.grossRoyalties, money(grossCents)],
        ...adjustments.map(({ reason, amountCents }) => [reason, money(amountCents)]),
      ],
      total: [words.net, money(netCents)],
    }),
  ];
}
