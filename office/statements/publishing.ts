import { differenceBy, noop, once } from 'es-toolkit';
import { listWorks } from '@domain/calls/office/catalogue';
import { listMembers } from '@domain/calls/office/members';
import { listStatements, publishStatement } from '@domain/calls/office/statements';
import type { OfficeClient } from '../client';
import { workThroughMembers } from '../manyMembers';
import type { ReadingOptions } from '../reading/options';
import { distribute } from './distribution';
import { readStatements, spanOf } from './drafts';
import type { Society } from './members';
import { stageDrafts, type Terms } from './upload';

/** What is needed first arrives while the file is read. A failure shows where it is needed. */
function fetchSociety(office: OfficeClient, only?: string): Society {
  const members = once(() => office.list(listMembers, {}));
  const worksOf = (some: string[]) =>
    workThroughMembers(office, 'Fetching songs', some, (member, { list }) => list(listWorks, { member }));
  const ownWorks = only ? worksOf([only]) : undefined;
  (ownWorks ?? members()).catch(noop);
  return { members, worksOf: (some) => ownWorks ?? worksOf(some) };
}

/** Publishes a statement or a distribution. A repeat changes nothing, so a second run finishes a first. */
export async function publishFile(
  office: OfficeClient,
  path: string,
  terms: Terms,
  options: ReadingOptions & { member?: string; dryRun?: boolean },
) {
  const { ref, replace } = terms;
  const { drafts, isDistribution } = await readStatements(
    fetchSociety(office, options.member),
    path,
    options,
  );
  const standing = isDistribution && replace ? await office.list(listStatements, { ref }) : [];
  const withdrawn = differenceBy(standing, drafts, ({ member }) => member);

  if (options.dryRun) {
    const statements = drafts.map(({ member, currency, totalCents, lines }) => {
      const { from: periodStart, to: periodEnd } = terms.period ?? spanOf(lines);
      return {
        member,
        currency,
        totalCents,
        ref,
        lines: lines.length,
        periodStart,
        periodEnd,
        outcome: 'checked' as const,
      };
    });
    return { isDistribution, statements, withdrawn };
  }

  const publications = await stageDrafts(office, drafts, terms);
  if (isDistribution)
    return { isDistribution, ...(await distribute(office, drafts, publications, withdrawn)) };
  return {
    isDistribution,
    statements: [await office.sendPatiently(publishStatement, publications[0]!)],
    withdrawn,
  };
}

export type PublishedFile = Awaited<ReturnType<typeof publishFile>>;
