import { range } from 'es-toolkit';
import { withdrawStatement } from '@domain/calls/office/statements';
import { readLedger } from '../../functions/ledger/ledger';
import { findMember } from '../../functions/members/member';
import { startInstance } from '../support/instance';
import { differencesOf } from '../support/records';
import { memberWithSong, office, publishLines } from '../support/society';

let instance;
beforeAll(async () => (instance = await startInstance()));
afterAll(() => instance.stop());

async function stateOf(member) {
  const { bundles } = await readLedger(instance.backend, await findMember(instance.backend, member.email));
  return {
    bundled: bundles.map(({ statementIds }) => statementIds.length),
    euros: (await member.get('/reports/broadcast')).amountCents / 100,
    usages: (await member.all('/usages')).length,
    differences: await differencesOf(member),
  };
}

it('stores small statements a second time only while they come more often than monthly', async () => {
  const member = await memberWithSong();
  const publish = (number, issuedOn) =>
    publishLines(
      member,
      `S${number}`,
      [{ songId: member.songId, playedAt: '2020-03', micros: 1e6, count: number }],
      { issuedOn },
    );

  for (const number of range(24)) await publish(number, number < 20 ? '2020-12-01' : '2021-01-01');
  const apart = { bundled: [], euros: 24, usages: 24, differences: [] };
  expect(await stateOf(member)).toEqual(apart);

  await publish(24, '2021-01-31');
  expect(await stateOf(member)).toEqual({ bundled: [5], euros: 25, usages: 25, differences: [] });

  await office.send(withdrawStatement, { member: member.email, ref: 'S3' });
  expect(await stateOf(member)).toEqual(apart);
});
