import type { FileAnswer, Received } from '@domain/calls/call';
import type { Breakdown, CurrencyIncome, exportIncome, Income } from '@domain/calls/income';
import { formatsFor } from '@domain/formats';
import type { Locale } from '@domain/locales';
import { centsToDecimal } from '@domain/money';
import { amountOf } from '@domain/payments';
import { CSV_CONTENT_TYPE, csvHeader, csvRows } from '../files/csv';
import type { MemberContext } from '../http/callers';
import { heading, paragraph, smallPrint } from '../pdf/blocks';
import { renderPdf } from '../pdf/render';
import { table } from '../pdf/table';
import { addressee, grossToNet } from './sections';
import { incomeSummary } from './summary';
import { INCOME_WORDING } from './wording';

function paymentByPayment(locale: Locale, income: CurrencyIncome) {
  const [wording, formats] = [INCOME_WORDING[locale], formatsFor(locale)];
  const figures = ({ grossCents, adjustments, netCents }: Breakdown) =>
    [grossCents, amountOf(adjustments), netCents].map((cents) => formats.money(cents, income.currency));
  return [
    heading(`${wording.paymentsIn} ${income.currency}`),
    table({
      columns: [
        { title: wording.paidOn },
        { title: wording.payment, stretch: 1 },
        ...[wording.gross, wording.adjustments, wording.net].map((title) => ({ title, isFigure: true })),
      ],
      rows: income.payments.map((payment) => [
        formats.date(payment.paidAt),
        payment.ref,
        ...figures(payment),
      ]),
      total: [wording.total, '', ...figures(income)],
    }),
  ];
}

function incomePdf(context: MemberContext, income: Income) {
  const { locale } = context.member;
  const wording = INCOME_WORDING[locale];
  const { currencies } = income;
  return renderPdf({
    title: wording.summary,
    subtitle: formatsFor(locale).period(income),
    locale,
    createdAt: context.now(),
    blocks: [
      addressee(context),
      ...currencies.flatMap((own) => grossToNet(locale, own.currency, own)),
      ...currencies.flatMap((own) => paymentByPayment(locale, own)),
      currencies.length > 0 ? smallPrint(wording.basis) : paragraph(wording.nothingPaid),
    ],
  });
}

/** A row for each payment and one for each of its adjustments, so that every column adds up to its total. */
function incomeCsv({ member }: MemberContext, { currencies }: Income) {
  const wording = INCOME_WORDING[member.locale];
  const rows = currencies.flatMap((income) => {
    const { currency } = income;
    const decimal = (cents: number) => centsToDecimal(cents, currency);
    const rowsOf = (start: string[], { grossCents, adjustments, netCents }: Breakdown) => [
      [...start, wording.royalties, decimal(grossCents), '', decimal(netCents), currency],
      ...adjustments.map(({ reason, amountCents }) => [
        ...start,
        reason,
        '',
        decimal(amountCents),
        '',
        currency,
      ]),
    ];
    return [
      ...income.payments.flatMap((payment) => rowsOf([payment.paidAt, payment.ref], payment)),
      ...rowsOf([wording.total, ''], income),
    ];
  });
  const columns = [
    wording.paidOn,
    wording.payment,
    wording.item,
    wording.gross,
    wording.adjustments,
    wording.net,
    wording.currency,
  ];
  return Buffer.from(csvHeader(columns) + csvRows(rows));
}

const FORMATS = {
  pdf: { contentType: 'application/pdf', write: incomePdf },
  csv: { contentType: CSV_CONTENT_TYPE, write: incomeCsv },
};

export async function incomeExport(
  context: MemberContext,
  { format, from, to }: Received<typeof exportIncome>,
): Promise<FileAnswer> {
  const { contentType, write } = FORMATS[format];
  const bytes = await write(context, await incomeSummary(context, { from, to }));
  return { fileName: `songtally-income_${from}_${to}.${format}`, contentType, bytes };
}
