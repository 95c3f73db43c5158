import { compact, zip } from 'es-toolkit';
import {
  publishStatement,
  screenStatement,
  withdrawStatement,
  type PublishedStatement,
} from '@domain/calls/office/statements';
import { OfficeError, type OfficeClient } from '../client';
import { workThroughMembers } from '../manyMembers';
import { counted } from '../output';
import type { StatementDraft } from './drafts';
import type { Publication } from './upload';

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

async function findConflict(
  office: OfficeClient,
  draft: StatementDraft,
  publication: Publication,
): Promise<Conflict | null> {
  const outline = { ...draft, ref: publication.ref, lines: draft.lines.length };
  try {
    const { isClear } = await office.sendPatiently(screenStatement, outline);
    if (!isClear) await office.sendPatiently(publishStatement, { ...publication, dryRun: true });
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

/** Checks every member's statement, and only then publishes any. */
export async function distribute(
  office: OfficeClient,
  drafts: StatementDraft[],
  publications: Publication[],
  leaving: PublishedStatement[],
) {
  const conflicts = await workThroughMembers(
    office,
    'Checking',
    zip(drafts, publications),
    (both, batching) => findConflict(batching, ...both),
  );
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
