import { uniq } from 'es-toolkit';
import type { Backend } from '../backend';
import type { Member } from '../members/member';
import type { PaymentRecord } from '../payments/payment';
import { readValue } from '../storage/values';
import type { Rollup } from './rollups';
import type { Spellings } from './source';
import type { Volume } from './volume';

export interface StatementRecord {
  /** A digest of the member, the currency and the lines. */
  id: string;
  ref: string;
  currency: string;
  issuedOn: string;
  periodStart: string;
  periodEnd: string;
  lines: number;
  totalCents: number;
  /** The most that any selection of its lines can add up to, in micros or in plays and streams. */
  magnitude: number;
  volume: Volume;
}

/** What the back office has published to a member, in the order of publication. */
export interface LedgerEntries {
  statements: StatementRecord[];
  payments: PaymentRecord[];
}

/** One immutable edition of a member's money: the entries, and what is derived from them for speed. */
export interface Ledger extends LedgerEntries {
  bundles: Volume[];
  rollups: Rollup[];
  /** These only save reads, so an edition may have none. */
  pastRollups?: Rollup[];
  spellings: Spellings;
}

const EMPTY_LEDGER: Ledger = { statements: [], payments: [], bundles: [], rollups: [], spellings: [] };

export const readLedger = async (backend: Backend, { ledgerId }: Member) =>
  ledgerId ? readValue<Ledger>(backend, { packId: ledgerId, name: 'ledger' }) : EMPTY_LEDGER;

/** The fewest volumes that hold these statements' lines and no others. */
export function volumesHolding(statements: readonly StatementRecord[], bundles: readonly Volume[]): Volume[] {
  const wanted = new Set(statements.map(({ id }) => id));
  const whole = bundles.filter(({ statementIds }) => statementIds.every((id) => wanted.has(id)));
  const bundled = new Set(whole.flatMap(({ statementIds }) => statementIds));
  return [...whole, ...statements.filter(({ id }) => !bundled.has(id)).map(({ volume }) => volume)];
}

export const packsOf = ({ statements, bundles, rollups, pastRollups = [] }: Ledger) =>
  uniq(
    [...statements.map(({ volume }) => volume), ...bundles, ...rollups, ...pastRollups].map(
      ({ packId }) => packId,
    ),
  );
