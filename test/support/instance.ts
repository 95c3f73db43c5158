import { once } from 'node:events';
import express from 'express';
import { localAuth, localDeployment } from '../../dev/backend/deployment';
import { startFirestoreRelay } from '../../dev/backend/firestoreRelay';
import { HOST } from '../../dev/local';
import { createBackend } from '../../functions/backend';
import { createMemberApi } from '../../functions/memberApi';
import { createOfficeApi } from '../../functions/officeApi';
import { createOfficeClient } from '../../office/client';
import { http } from './society';

/** One more instance of the functions, with a memory of its own, and the clock and watcher that a test hands in. */
export async function startInstance({ now = () => new Date(), ...watcher } = {}) {
  const auth = await localAuth();
  const relay = await startFirestoreRelay(watcher);
  const backend = createBackend({ db: relay.db, auth, now });
  // The platform parses a body before the function sees it.
  const server = express()
    .use(express.json({ limit: '32mb' }), express.raw({ limit: '32mb' }))
    .use('/api', createMemberApi(backend))
    .use('/office', createOfficeApi(backend))
    .listen(0, HOST);
  await once(server, 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  return {
    backend,
    office: createOfficeClient({ ...localDeployment, officeUrl: () => `${url}/office` }),
    callAs: (member, method, path, body?) => http(method, `${url}/api${path}`, member.token, body),
    async stop() {
      server.close().closeAllConnections();
      await relay.stop();
    },
  };
}
