import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import type { Services } from '../backend';

const wasClosed = ({ code, message }: Error & { code?: unknown }) =>
  code === GrpcStatus.INVALID_ARGUMENT && message.includes('Transaction is invalid or closed');

/**
 * Runs a transaction, and again where it loses to another. The SDK repeats a read that lost inside the
 * transaction that the loss closed, and would take the answer to that for a fault of the request.
 */
export const transact = <Outcome>(
  { db }: Pick<Services, 'db'>,
  work: (transaction: Transaction) => Promise<Outcome>,
) =>
  db.runTransaction((transaction) =>
    work(transaction).catch((error: Error) => {
      throw wasClosed(error) ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
    }),
  );
