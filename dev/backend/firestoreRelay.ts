import { once } from 'node:events';
import { connect, createServer, type IncomingHttpHeaders, type ServerHttp2Stream } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Firestore } from 'firebase-admin/firestore';
import { HOST, PORTS, PROJECT_ID } from '../local';

// Stands between a backend and the Firestore emulator, so that tests can stop its writes and benchmarks can
// count its reads with no switch in the shipped code.

const GRPC_PREFIX_BYTES = 5;
/** A status that the SDK does not try again after. */
const PERMISSION_DENIED = '7';
const ABORTED = '10';

/**
 * `drop` stops a commit on its way to Firestore, and `abort` does so as a lost race would.
 * `lose` lets it through, and stops the answer.
 */
type CommitFate = 'pass' | 'drop' | 'abort' | 'lose';

export interface RelayWatcher {
  onCommit?: (bytes: number, documents: number) => CommitFate | Promise<CommitFate>;
  /** As Firestore bills them: a missing document and an empty query count as one. */
  onRead?: (documents: number) => void;
}

function countMessages(body: Buffer) {
  let count = 0;
  for (let at = 0; at < body.length; at += GRPC_PREFIX_BYTES + body.readUInt32BE(at + 1)) count++;
  return count;
}

/** Each write names its document in full. */
const countWrites = (commit: Buffer) =>
  commit.toString('latin1').split('/databases/(default)/documents/').length - 1;

function firestoreAt(port: number) {
  // The SDK takes an emulator's address from the environment alone, when it is constructed.
  const usual = process.env.FIRESTORE_EMULATOR_HOST ?? `${HOST}:${PORTS.firestore}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${port}`;
  const db = new Firestore({ projectId: PROJECT_ID });
  process.env.FIRESTORE_EMULATOR_HOST = usual;
  return db;
}

export async function startFirestoreRelay({ onCommit, onRead }: RelayWatcher) {
  const emulator = connect(`http://${HOST}:${PORTS.firestore}`, { maxSessionMemory: 1000 });

  async function ask(headers: IncomingHttpHeaders, question: Buffer) {
    const request = emulator.request(headers).end(question);
    const status: IncomingHttpHeaders = {};
    const keepStatus = (received: IncomingHttpHeaders) =>
      Object.assign(status, {
        'grpc-status': received['grpc-status'],
        'grpc-message': received['grpc-message'],
      });
    request.on('response', keepStatus).on('trailers', keepStatus);
    return { body: await buffer(request), status };
  }

  async function relay(stream: ServerHttp2Stream, headers: IncomingHttpHeaders) {
    const method = headers[':path'] ?? '';
    const question = await buffer(stream.iterator({ destroyOnReturn: false }));
    const fate =
      (method.endsWith('/Commit') && (await onCommit?.(question.length, countWrites(question)))) || 'pass';
    const answer = fate === 'drop' || fate === 'abort' ? undefined : await ask(headers, question);
    if (answer && /BatchGet|Query/.test(method)) onRead?.(countMessages(answer.body));

    const passed = fate === 'pass' ? answer : undefined;
    stream.respond({ 'content-type': 'application/grpc' }, { waitForTrailers: true });
    stream.on('wantTrailers', () =>
      stream.sendTrailers(
        passed?.status ?? { 'grpc-status': fate === 'abort' ? ABORTED : PERMISSION_DENIED },
      ),
    );
    stream.end(passed?.body);
  }

  const server = createServer({ maxSessionMemory: 1000 })
    .on('stream', (stream, headers) => void relay(stream, headers).catch(() => stream.destroy()))
    .listen(0, HOST);
  await once(server, 'listening');

  const db = firestoreAt((server.address() as AddressInfo).port);
  async function stop() {
    await db.terminate();
    emulator.destroy();
    server.close();
  }
  return { db, stop };
}
