import { kebabCase } from 'es-toolkit';
import type { FileAnswer } from '@domain/calls/call';
import { formatsFor } from '@domain/formats';
import type { MemberContext } from '../http/callers';
import { paymentDetail } from '../payments/history';
import { facts, heading } from '../pdf/blocks';
import { renderPdf } from '../pdf/render';
import { table } from '../pdf/table';
import { addressee, grossToNet } from './sections';
import { INCOME_WORDING } from './wording';

/** One payment as a PDF. Its state says plainly where it has not been paid. */
export async function paymentAdvice(context: MemberContext, input: { id: string }): Promise<FileAnswer> {
  const payment = await paymentDetail(context, input);
  const { ref, currency, paidAt, grossCents, adjustments } = payment;
  const { locale } = context.member;
  const [wording, formats] = [INCOME_WORDING[locale], formatsFor(locale)];

  const blocks = [
    addressee(context),
    heading(wording.payment),
    facts([
      [wording.state, wording[payment.state]],
      [wording.reason, payment.failureReason],
      [wording.due, formats.longDate(payment.dueDate)],
      [wording.paidOn, paidAt && formats.longDate(paidAt)],
    ]),
    ...grossToNet(locale, currency, { grossCents, adjustments, netCents: payment.amountCents }),
    heading(wording.statements),
    table({
      columns: [
        { title: wording.statement, stretch: 1 },
        { title: wording.period, stretch: 1 },
        { title: wording.amount, isFigure: true },
      ],
      rows: payment.statements.map((statement) => [
        statement.ref,
        formats.period({ from: statement.periodStart, to: statement.periodEnd }),
        formats.money(statement.totalCents, currency),
      ]),
      total: [wording.grossRoyalties, '', formats.money(grossCents, currency)],
    }),
  ];
  return {
    fileName: `songtally-payment_${kebabCase(ref)}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf({
      title: wording.advice,
      subtitle: ref,
      locale,
      createdAt: context.now(),
      blocks,
    }),
  };
}
