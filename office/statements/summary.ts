import { countBy, groupBy, sumBy, upperFirst } from 'es-toolkit';
import type { PublishedStatement } from '@domain/calls/office/statements';
import { sumExactly } from '@domain/money';
import { counted, moneyText, tableOf } from '../output';
import type { PublishedFile } from './publishing';

type Figures = Pick<PublishedStatement, 'lines' | 'currency' | 'totalCents' | 'periodStart' | 'periodEnd'>;

/** Currencies are never added together: with several, only `totals` has figures. */
function sumUp(statements: readonly Figures[]) {
  const totals = Object.entries(groupBy(statements, ({ currency }) => currency)).map(([currency, some]) => ({
    currency,
    totalCents: sumExactly(some.map(({ totalCents }) => totalCents)),
  }));
  const days = statements.flatMap(({ periodStart, periodEnd }) => [periodStart, periodEnd]).sort();
  return {
    lines: sumBy(statements, ({ lines }) => lines),
    ...(totals.length === 1 ? totals[0] : { currency: null, totalCents: null }),
    periodStart: days[0],
    periodEnd: days.at(-1),
    totals,
  };
}

export function figuresText(statements: readonly Figures[]) {
  const { lines, totals, periodStart, periodEnd } = sumUp(statements);
  const money = totals.map(({ totalCents, currency }) => moneyText(totalCents, currency)).join(' and ');
  return `${counted(lines, 'line')}, ${money}, ${periodStart} to ${periodEnd}`;
}

/** What `statement publish` prints, for a program and for a person. */
export function publishingSummary({ isDistribution, statements, withdrawn }: PublishedFile) {
  const first = statements[0]!;
  const { ref, member, outcome } = first;
  const isDryRun = outcome === 'checked';
  const figures = `${figuresText(statements)}.${isDryRun ? ' Nothing was written.' : ''}`;
  if (!isDistribution) {
    return { result: first, readable: `${upperFirst(outcome)}: statement for ${member}, ${figures}` };
  }
  const outcomes = Object.entries(
    countBy<{ outcome: string }, string>(statements, (statement) => statement.outcome),
  );
  const readable = [
    `${outcomes.map(([word, count]) => `${counted(count, 'statement')} ${word}`).join(', ')}: ${figures}`,
    ...withdrawn.map(
      (gone) => `${isDryRun ? 'Would withdraw' : 'Withdrew'} the statement of ${gone.member}.`,
    ),
  ];
  return { result: { ref, ...sumUp(statements), statements, withdrawn }, readable: readable.join('\n') };
}

export const tableOfStatements = (statements: readonly PublishedStatement[]) =>
  tableOf(
    statements,
    {
      Member: ({ member }) => member,
      Statement: ({ ref }) => ref,
      Period: ({ periodStart, periodEnd }) => `${periodStart}..${periodEnd}`,
      Issued: ({ issuedOn }) => issuedOn,
      Lines: ({ lines }) => lines,
      Total: ({ totalCents, currency }) => moneyText(totalCents, currency),
      Payment: ({ paymentRef }) => paymentRef,
    },
    ['Lines', 'Total'],
  );
