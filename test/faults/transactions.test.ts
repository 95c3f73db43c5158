import { randomUUID } from 'node:crypto';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { localAdminApp } from '../../dev/backend/deployment';
import { HOST, PORTS, PROJECT_ID } from '../../dev/local';
import { Refusal } from '../../domain/refusal';
import { transact } from '../../functions/storage/transactions';
import { http } from '../support/society';

const DOCUMENTS = `projects/${PROJECT_ID}/databases/(default)/documents`;

const askFirestore = async (method, request) =>
  (await http('POST', `http://${HOST}:${PORTS.firestore}/v1/${DOCUMENTS}:${method}`, 'owner', request)).body;

/** A race closes a transaction too seldom for a test, so this closes one and takes Firestore's own answer. */
async function errorOfClosedTransaction() {
  const { transaction } = await askFirestore('beginTransaction', {});
  await askFirestore('rollback', { transaction });
  const answer = await askFirestore('batchGet', { transaction, documents: [`${DOCUMENTS}/counters/any`] });
  const [{ error }] = [answer].flat();
  return Object.assign(new Error(error.message), { code: GrpcStatus[error.status] });
}

async function countUpAfter(firstFailure) {
  const db = getFirestore(await localAdminApp());
  const counter = db.collection('counters').doc(randomUUID());
  const failures = [firstFailure];
  await transact({ db }, async (transaction) => {
    const count = (await transaction.get(counter)).get('count') ?? 0;
    transaction.set(counter, { count: count + 1 });
    if (failures.length > 0) throw failures.pop();
  });
  const counted = await counter.get();
  await counter.delete();
  return counted.get('count');
}

it('runs a transaction again that Firestore closed under it, and writes once', async () => {
  expect(await countUpAfter(await errorOfClosedTransaction())).toBe(1);
});

it("passes a refusal on, even one that quotes Firestore's words", async () => {
  const refusal = new Refusal('invalid', (await errorOfClosedTransaction()).message);
  await expect(countUpAfter(refusal)).rejects.toMatchObject({ code: 'invalid' });
});
