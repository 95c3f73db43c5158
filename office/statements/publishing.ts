import { compact, differenceBy, noop } from 'es-toolkit';
import { listWorks } from '@domain/calls/office/catalogue';
import { listMembers } from '@domain/calls/office/members';
import {
  listStatements,
  publishStatement,
  withdrawStatement,
  type PublishedStatement,
} from '@domain/calls/office/statements';
import { OfficeError, type OfficeClient } from '../client';
import { workThroughMembers } from '../manyMembers';
import { counted } from '../output';
import type { ReadingOptions } from '../reading/options';
import { readStatements, spanOf } from './drafts';
import type { Society } from './members';
import { stageDrafts, type Publication, type Terms } from './upload';

const CONFLICTS_SHOWN = 20;

interface Conflict {
  member: string;
  cause: string;
}

function refuseConflicts(conflicts: readonly Conflict[]) {
  if (conflicts.length === 0) return;
  const report = [
    `${counted(conflicts.length, 'statement')} cannot be changed. Nothing was written.`,
    ...conflicts.slice(0, CONFLICTS_SHOWN).map(({ member, cause }) => `  ${member}: ${cause}`),
    ...(conflicts.length > CONFLICTS_SHOWN ? ['  --json lists the others.'] : []),
  ];
  throw new OfficeError('conflict', report.join('\n'), { conflicts });
}

const heldByPayments = (statements: readonly PublishedStatement[]) =>
  statements
    .filter(({ paymentRef }) => paymentRef)
    .map(({ member, ref, paymentRef }) => ({
      member,
      cause: `Statement ${ref} is in payment ${paymentRef}, and cannot be withdrawn.`,
    }));

async function rehearse(publication: Publication, office: OfficeClient): Promise<Conflict | null> {
  try {
    await office.sendPatiently(publishStatement, { ...publication, dryRun: true });
    return null;
  } catch (error) {
    if (!(error instanceof OfficeError) || !['conflict', 'too_large'].includes(error.code)) throw error;
    return { member: publication.member, cause: error.message };
  }
}

/** Withdraws all of these statements, or none if a payment holds one. */
export function withdrawAll(office: OfficeClient, statements: readonly PublishedStatement[]) {
  refuseConflicts(heldByPayments(statements));
  return workThroughMembers(office, 'Withdrawing', statements, ({ member, ref }, { send }) =>
    send(withdrawStatement, { member, ref }),
  );
}

async function distribute(office: OfficeClient, publications: Publication[], leaving: PublishedStatement[]) {
  const conflicts = await workThroughMembers(office, 'Checking', publications, rehearse);
  refuseConflicts([...compact(conflicts), ...heldByPayments(leaving)]);
  try {
    const statements = await workThroughMembers(
      office,
      'Publishing',
      publications,
      (one, { sendPatiently }) => sendPatiently(publishStatement, one),
    );
    return { statements, withdrawn: await withdrawAll(office, leaving) };
  } catch (error) {
    if (!(error instanceof OfficeError)) throw error;
    throw new OfficeError(
      error.code,
      `${error.message}\nThe distribution is unfinished. Run this again to finish it.`,
    );
  }
}

/** Publishes a statement or a distribution. A repeat changes nothing, so a second run finishes a first. */
export async function publishFile(
  office: OfficeClient,
  path: string,
  terms: Terms,
  options: ReadingOptions & { member?: string; dryRun?: boolean },
) {
  const { ref, replace } = terms;
  const worksOf = (members: string[]) =>
    workThroughMembers(office, 'Fetching songs', members, (member, { list }) => list(listWorks, { member }));
  // One member's songs arrive while the file is read. A failure shows where they are needed.
  const ownWorks = options.member ? worksOf([options.member]) : undefined;
  ownWorks?.catch(noop);
  const society: Society = {
    members: () => office.list(listMembers, {}),
    worksOf: (members) => ownWorks ?? worksOf(members),
  };
  const { drafts, isDistribution } = await readStatements(society, path, options);
  const standing = isDistribution && replace ? await office.list(listStatements, { ref }) : [];
  const withdrawn = differenceBy(standing, drafts, ({ member }) => member);

  if (options.dryRun) {
    const statements = drafts.map(({ lines, ...draft }) => {
      const { from: periodStart, to: periodEnd } = terms.period ?? spanOf(lines);
      return { ...draft, ref, lines: lines.length, periodStart, periodEnd, outcome: 'checked' as const };
    });
    return { isDistribution, statements, withdrawn };
  }

  const publications = await stageDrafts(office, drafts, terms);
  if (isDistribution) return { isDistribution, ...(await distribute(office, publications, withdrawn)) };
  return {
    isDistribution,
    statements: [await office.sendPatiently(publishStatement, publications[0]!)],
    withdrawn,
  };
}

export type PublishedFile = Awaited<ReturnType<typeof publishFile>>;
