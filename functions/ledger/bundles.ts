import { countBy, groupBy, sumBy } from 'es-toolkit';
import pMap from 'p-map';
import { yearOf } from '@domain/calendar';
import type { Backend } from '../backend';
import { volumesHolding, type StatementRecord } from './ledger';
import { readVolumes, writeVolume, type Volume } from './volume';

// Small statements with late plays all overlap in time, so one page of usages would read a block of each.
// A bundle is a second copy of their lines as one volume. Bundles go by the month of issue, so that
// "as reported a year ago" can still be told from whole bundles and a few single statements.

const SMALL_STATEMENT_LINES = 20_000;
const LINES_PER_BUNDLE = 60_000;
const STATEMENTS_PER_BUNDLE = 50;
const MONTHS_IN_TWO_YEARS = 24;

/** Those that come more often than monthly, over their year and the last. The others are as few as bundles. */
function frequentAmong(statements: readonly StatementRecord[]) {
  const issuedIn = countBy(statements, ({ issuedOn }) => yearOf(issuedOn));
  return statements.filter(({ issuedOn }) => {
    const year = yearOf(issuedOn);
    return issuedIn[year]! + (issuedIn[year - 1] ?? 0) > MONTHS_IN_TWO_YEARS;
  });
}

function groupsToBundle(statements: readonly StatementRecord[]): StatementRecord[][] {
  const small = statements.filter(({ lines }) => lines < SMALL_STATEMENT_LINES);
  const byMonth = groupBy(
    frequentAmong(small),
    ({ currency, issuedOn }) => `${currency} ${issuedOn.slice(0, 7)}`,
  );
  return Object.values(byMonth).flatMap((month) => {
    const groups: StatementRecord[][] = [];
    for (const statement of month) {
      const group = groups.at(-1);
      const hasRoom =
        group &&
        group.length < STATEMENTS_PER_BUNDLE &&
        sumBy(group, ({ lines }) => lines) < LINES_PER_BUNDLE;
      if (hasRoom) group.push(statement);
      else groups.push([statement]);
    }
    return groups.filter((group) => group.length > 1);
  });
}

/** The bundles for these statements. Those that exist already are used again. */
export const bundleStatements = (
  backend: Backend,
  ownerId: string,
  statements: readonly StatementRecord[],
  existing: readonly Volume[],
) =>
  pMap(
    groupsToBundle(statements),
    async (group): Promise<Volume> => {
      const volumes = volumesHolding(group, existing);
      const first = volumes[0]!;
      if (volumes.length === 1) return first;
      return writeVolume(backend, ownerId, first.currency, await readVolumes(backend, volumes));
    },
    { concurrency: 2 },
  );
