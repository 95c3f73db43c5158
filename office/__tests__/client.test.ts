import { once } from 'node:events';
import { createServer } from 'node:http';
import { prune } from '@domain/calls/office/upkeep';
import { createOfficeClient } from '../client';

it('asks again when an answer breaks off half-way', async () => {
  let calls = 0;
  const server = createServer((_request, response) => {
    if (++calls === 1) response.write('{"remov', () => response.destroy());
    else response.end('{"removed":3}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const office = createOfficeClient({
    officeUrl: () => `http://127.0.0.1:${server.address().port}`,
    signIn: async () => ({ getIdToken: async () => 'token' }),
  });

  expect(await office.sendPatiently(prune, {}).finally(() => server.close())).toEqual({ removed: 3 });
});
