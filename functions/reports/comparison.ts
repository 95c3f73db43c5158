import { periodYearBefore, yearBefore, type Period } from '@domain/calendar';
import type { Movers } from '@domain/calls/reports';
import { periodStamps } from '@domain/playTime';
import type { LedgerQuery } from '../ledger/query';
import { noFigures, type Figures } from '../ledger/sums';
import { ranked, type Scale } from './ranking';
import type { Standing } from './standings';

const MOVERS_EACH_WAY = 3;

/**
 * The same period a year earlier, as it looked a year ago today. Plays are reported late, so counting
 * all that has come in since would make every recent period look like a fall.
 */
export function yearEarlier(query: LedgerQuery, period: Period, today: string) {
  const scope = { ...periodYearBefore(period), issuedBy: yearBefore(today) };
  const statements = query.statements.filter(({ issuedOn }) => issuedOn <= scope.issuedBy);
  return { scope, query: { ...query, statements, range: periodStamps(scope) } };
}

export function moversBetween(
  earlier: readonly Standing[],
  current: readonly Standing[],
  scale: Scale,
): Movers {
  const none = noFigures();
  const move = ({ name, subject }: Standing, before: Figures, now: Figures) => {
    const rise = scale.measure(now) - scale.measure(before);
    return { name, subject, before, now, rise };
  };
  const moves = new Map(earlier.map((standing) => [standing.key, move(standing, standing, none)]));
  for (const standing of current) {
    moves.set(standing.key, move(standing, moves.get(standing.key)?.before ?? none, standing));
  }

  const printed = (figures: Figures) => ({ count: figures.count, amountCents: scale.cents(figures) });
  const greatest = (direction: 1 | -1) =>
    ranked(
      [...moves.values()].filter(({ rise }) => rise * direction > 0),
      ({ rise }) => rise * direction,
      MOVERS_EACH_WAY,
    ).map(({ subject, before, now }) => ({ ...subject, ...printed(now), before: printed(before) }));
  return { rose: greatest(1), fell: greatest(-1) };
}
