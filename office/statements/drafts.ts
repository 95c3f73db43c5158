import { isString, sumBy, uniq } from 'es-toolkit';
import { monthOf, monthPeriod, type Period } from '@domain/calendar';
import { LIMITS } from '@domain/limits';
import { lineMagnitude, microsToCents } from '@domain/money';
import { Refusal } from '@domain/refusal';
import { counted } from '../output';
import { exactFigures } from '../reading/exact';
import { Unreadable } from '../reading/field';
import { signFits } from '../reading/fields/currencies';
import type { ReadingOptions } from '../reading/options';
import { readTable } from '../reading/table';
import { STATEMENT_LAYOUT, type StatementTable } from './layout';
import { statementLineReader, type StatementLine } from './lines';
import { memberFinder, type Society } from './members';
import { settleMicros } from './micros';
import { songMatcher } from './songs';

/** One member's part of a file, checked and ready to publish. */
export interface StatementDraft {
  member: string;
  currency: string;
  lines: StatementLine[];
  totalCents: number;
  magnitude: number;
}

/** The days that lines span. One that is known only by its month spans all of it. */
export function spanOf(lines: readonly StatementLine[]): Period {
  const days = uniq(lines.map(({ playedAt }) => playedAt)).flatMap((playedAt) =>
    playedAt === monthOf(playedAt)
      ? [monthPeriod(playedAt).from, monthPeriod(playedAt).to]
      : playedAt.slice(0, 10),
  );
  const sorted = uniq(days).sort();
  return { from: sorted[0]!, to: sorted.at(-1)! };
}

/** The currency of a statement's first line, which all its other lines must have too. */
function currencyOf({ columns, fault }: StatementTable, rows: readonly number[]) {
  let first: string | undefined;
  for (const row of rows) {
    const currency = columns.currency.at(row);
    if (!currency) continue;
    first ??= currency;
    if (currency !== first) {
      fault(row, `a second currency in a statement in ${first}. Publish one for each`, {
        column: columns.currency,
      });
    } else if (!signFits(columns.amount.at(row)?.sign ?? null, currency)) {
      fault(row, `has the sign of another currency than ${currency}`, { column: columns.amount });
    }
  }
  return first ?? '';
}

function requireWithinLimits(member: string, lines: readonly StatementLine[], magnitude: number) {
  const tooLarge = (excess: string) => new Refusal('too_large', `The statement for ${member} has ${excess}.`);
  if (lines.length > LIMITS.linesPerStatement)
    throw tooLarge(`over ${counted(LIMITS.linesPerStatement, 'line')}`);
  if (new Set(lines.map(({ outlet }) => outlet)).size > LIMITS.sourcesPerStatement) {
    throw tooLarge(`over ${counted(LIMITS.sourcesPerStatement, 'combination')} of channel, show and country`);
  }
  if (!Number.isSafeInteger(magnitude))
    throw tooLarge('amounts of over 9 billion in all, too much to count exactly');
}

/** Reads a statement or a distribution as a draft for each member, or refuses it with all its faults. */
export async function readStatements(
  society: Society,
  path: string,
  options: ReadingOptions & { member?: string },
) {
  const maxLines = options.member ? LIMITS.linesPerStatement : undefined;
  const table = await readTable(path, { ...STATEMENT_LAYOUT, maxLines }, options);
  const { members, memberAt } = await memberFinder(society, table, options.member);
  const known = uniq(members.filter(isString));
  const works = await society.worksOf(known);
  const accounts = known.map((member, index) => ({
    member,
    matcher: songMatcher(works[index]!),
    rows: [] as number[],
  }));
  const accountOf = new Map<unknown, (typeof accounts)[number]>(
    accounts.map((account) => [account.member, account]),
  );
  for (let row = 0; row < table.length; row++) {
    const member = memberAt(row);
    if (member instanceof Unreadable) table.fault(row, member.cause, { column: table.columns.member });
    else accountOf.get(member)!.rows.push(row);
  }

  const amounts = exactFigures(table.columns.amount);
  const lineAt = statementLineReader(table, amounts, (row) => accountOf.get(memberAt(row))!.matcher);
  const read = accounts.map(({ member, rows }) => ({
    member,
    currency: currencyOf(table, rows),
    lines: rows.map(lineAt).filter((line) => line !== null),
  }));
  table.refuseIfFaulty();

  const drafts = read.map(({ member, currency, lines }): StatementDraft => {
    settleMicros(lines, amounts.scale);
    const magnitude = sumBy(lines, ({ micros, count }) => lineMagnitude(micros, count));
    requireWithinLimits(member, lines, magnitude);
    return {
      member,
      currency,
      lines,
      magnitude,
      totalCents: microsToCents(
        sumBy(lines, ({ micros }) => micros),
        currency,
      ),
    };
  });
  return { drafts, isDistribution: !options.member && table.columns.member.isInFile };
}
