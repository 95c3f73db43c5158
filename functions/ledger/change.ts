import { setTimeout as pause } from 'node:timers/promises';
import { compact, difference, randomInt } from 'es-toolkit';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { memberDocument, readMember, toMember, type Member } from '../members/member';
import type { Writer } from '../storage/documents';
import { holdingSmallPacks, keepPacks, releasePacks } from '../storage/packs';
import { transact } from '../storage/transactions';
import { writeValues } from '../storage/values';
import { bundleStatements } from './bundles';
import { packsOf, readLedger, volumesHolding, type Ledger, type LedgerEntries } from './ledger';
import { planPastRollups } from './pastRollups';
import { updateReferences } from './references';
import { planRollups, rollUp, spellingsIn } from './rollups';

const ATTEMPTS = 25;
const PAUSE_MS = 100;

interface LedgerChange<Answer> {
  answer: Answer;
  /** Left out where nothing is to change. */
  entries?: Partial<LedgerEntries>;
  /** Writes that must happen if and only if the entries change: mail and the audit record. */
  alongside?: (writer: Writer) => void;
}

async function nextEdition(
  backend: Backend,
  ownerId: string,
  before: Ledger,
  entries: Partial<LedgerEntries>,
) {
  const { statements } = entries;
  if (!statements) return { ...before, ...entries };

  const bundles = await bundleStatements(backend, ownerId, statements, before.bundles);
  const rollups = await rollUp(
    backend,
    ownerId,
    planRollups(volumesHolding(statements, bundles)),
    before.rollups,
  );
  const pastRollups = await rollUp(
    backend,
    ownerId,
    planPastRollups({ statements, bundles, rollups }),
    before.pastRollups ?? [],
  );
  return {
    ...before,
    ...entries,
    bundles,
    rollups,
    pastRollups,
    spellings: await spellingsIn(backend, rollups),
  };
}

/** Writes the new edition, then points the member at it, unless another change got there first. */
async function tryToPublish(backend: Backend, member: Member, before: Ledger, change: LedgerChange<unknown>) {
  if (!change.entries) return true;
  const after: Ledger = await nextEdition(backend, member.id, before, change.entries);
  const ledgerId = await writeValues(backend, { ownerId: member.id, purpose: 'ledger' }, { ledger: after });
  const packsBefore = compact([member.ledgerId, ...packsOf(before)]);
  const packsAfter = [ledgerId, ...packsOf(after)];

  return transact(backend, async (transaction) => {
    const reference = memberDocument(backend, member.id);
    const current = toMember(await transaction.get(reference)).ledgerId;
    // A commit whose answer was lost is tried again by the SDK, and then finds its own edition.
    if (current !== member.ledgerId) return current === ledgerId;
    transaction.update(reference, { ledgerId });
    keepPacks(backend, transaction, difference(packsAfter, packsBefore));
    releasePacks(backend, transaction, difference(packsBefore, packsAfter));
    updateReferences(backend, transaction, { memberId: member.id, before, after });
    change.alongside?.(transaction);
    return true;
  });
}

/**
 * The only way that statements and payments change. `decide` looks at the current ledger and refuses, or
 * says what is to change. Where the ledger changes meanwhile it is asked again, so its checks always hold.
 * It writes its packs through the backend that it is given.
 */
export async function changeLedger<Answer>(
  backend: Backend,
  asFound: Member,
  decide: (ledger: Ledger, changing: Backend) => LedgerChange<Answer> | Promise<LedgerChange<Answer>>,
): Promise<Answer> {
  const changing = holdingSmallPacks(backend);
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    const member = attempt === 1 ? asFound : await readMember(backend, asFound.id);
    const ledger = await readLedger(backend, member);
    const change = await decide(ledger, changing);
    if (await tryToPublish(changing, member, ledger, change)) return change.answer;
    await pause(randomInt(PAUSE_MS * attempt));
  }
  throw new Refusal('too_often', "This member's ledger is being changed by others. Try again.");
}
