import { randomUUID } from 'node:crypto';
import { localDeployment } from '../../dev/backend/deployment';
import { API_URL, OFFICE_URL } from '../../dev/local';
import { hasBody } from '../../domain/calls/call';
import { updateMember } from '../../domain/calls/office/members';
import { LIMITS } from '../../domain/limits';
import { memberRoutes } from '../../functions/memberApi';
import { officeRoutes } from '../../functions/officeApi';
import { freshEmail, signUp } from '../support/accounts';
import { furnishedMember, LONG_TITLE } from '../support/furnished';
import { LAST_YEAR } from '../support/payments';
import { queryOf } from '../support/plainLedger';
import { http, memberWithSong, newMember, office } from '../support/society';

const MALFORMED = ['..', 'a/b', '__name__', '\0', 'x'.repeat(1600), '2025-02-30', '-1', 'W10'];

const named = (url, routes) => routes.map(({ call }) => [`${call.method} ${call.path}`, call, url]);
const MEMBER_CALLS = named(API_URL, memberRoutes);
const OFFICE_CALLS = named(OFFICE_URL, officeRoutes);

let owner;
let intruder;
let tokens;

beforeAll(async () => {
  [owner, intruder] = await Promise.all([furnishedMember(), memberWithSong()]);
  const disabled = await newMember();
  await office.send(updateMember, { member: disabled.email, disabled: true });
  tokens = {
    disabled: disabled.token,
    stranger: (await signUp(freshEmail(), 'a long password')).body.idToken,
    operator: await (await localDeployment.signIn()).getIdToken(),
  };
});

/** Good input for any call that is about `id`, so that a refusal is not merely for a missing field. */
function inputAbout(call, { id, songId = id }) {
  const plausible = {
    ...{
      id,
      songId,
      songIds: [songId],
      member: intruder.email,
      by: 'song',
      format: 'csv',
      extension: 'txt',
      size: 1,
      index: 0,
    },
    ...{ from: `${LAST_YEAR}-01-01`, to: `${LAST_YEAR}-12-31`, playedAt: `${LAST_YEAR}-10-04T21:14` },
    ...{
      title: 'Mine',
      typedName: 'Me',
      reason: 'No',
      language: 'en',
      durationSec: 1,
      channel: 'Onda Norte',
      country: 'ES',
    },
    shares: [{ partyId: intruder.partyId, role: 'author', percent: 100 }],
    tags: [],
    add: [{ kind: 'custom', value: 'mine' }],
  };
  return Object.fromEntries(Object.entries(plausible).filter(([name]) => name in call.input.shape));
}

function attempt(call, url, token, input) {
  // A URL resolves `..` before it is sent, so its dots are escaped twice.
  const path = call.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(input[name]).replace(/^\.\.$/, '%252E.'),
  );
  return hasBody(call)
    ? http(call.method, url + path, token, input)
    : http(call.method, `${url}${path}?${queryOf(input)}`, token);
}

const statusFor = async (call, url, token) =>
  (await attempt(call, url, token, inputAbout(call, { id: 'any' }))).status;

it.each(MEMBER_CALLS)('%s takes only a member who is not disabled', async (_, call, url) => {
  expect(await statusFor(call, url, undefined)).toBe(401);
  expect(await statusFor(call, url, tokens.disabled)).toBe(401);
  expect(await statusFor(call, url, tokens.stranger)).toBe(403);
});

it.each(OFFICE_CALLS)('office %s takes only an operator', async (_, call, url) => {
  expect(await statusFor(call, url, undefined)).toBe(401);
  expect(await statusFor(call, url, tokens.disabled)).toBe(401);
  expect(await statusFor(call, url, tokens.stranger)).toBe(403);
  expect(await statusFor(call, url, owner.token)).toBe(403);
});

it("no route shows or changes another member's records", async () => {
  const everything = () =>
    Promise.all(['/songs', '/documents', '/payments', '/claims', '/me'].map(owner.get));
  const before = await everything();

  for (const [name, call, url] of MEMBER_CALLS) {
    const { songId } = owner.ids;
    const subjects = 'id' in call.input.shape ? Object.values(owner.ids) : [songId];
    const inputs = subjects.map((id) => inputAbout(call, { id, songId }));
    const ownersStatuses = [];
    for (const input of inputs) {
      const { status, body } = await attempt(call, url, intruder.token, input);
      const namesRecord =
        ['id', 'songId', 'songIds'].some((field) => field in input) && body.items?.length !== 0;
      expect(`${name} ${status}`).toMatch(namesRecord ? / 40[049]$/ : / 200$/);
      expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).not.toContain(LONG_TITLE);
      if (call.method === 'GET') ownersStatuses.push((await attempt(call, url, owner.token, input)).status);
    }
    // The same input works for the owner, so the refusals above were for whose it is.
    if (call.method === 'GET') expect([name, ownersStatuses]).toEqual([name, expect.arrayContaining([200])]);
  }
  expect((await intruder.call('GET', `/usages?statementId=${owner.ids.statementId}`)).status).toBe(404);
  expect(await everything()).toEqual(before);
});

it.each([...MEMBER_CALLS, ...OFFICE_CALLS])(
  '%s survives malformed fields and an oversized body',
  async (_, call, url) => {
    const [token, limit] =
      url === API_URL
        ? [intruder.token, LIMITS.memberRequestBytes]
        : [tokens.operator, LIMITS.officeRequestBytes];
    const good = inputAbout(call, { id: randomUUID(), songId: intruder.songId });
    const risky = Object.keys(call.input.shape).filter((name) =>
      /^(id|cursor|member|from|to)$|Id$|At$|Date$/.test(name),
    );

    for (const name of risky) {
      for (const value of MALFORMED) {
        const { status, body } = await attempt(call, url, token, { ...good, [name]: value });
        expect(`${name}=${value.slice(0, 20)} ${status} ${body.code ?? JSON.stringify(body.items)}`).toMatch(
          / (400 invalid|404 not_found|200 \[\])$/,
        );
      }
    }
    if (hasBody(call))
      expect((await attempt(call, url, token, { ...good, filler: 'x'.repeat(limit) })).status).toBe(413);
  },
);

it('refuses a path that is not well encoded, or not known', async () => {
  expect(await owner.call('GET', '/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  expect((await owner.call('GET', '/songs/%E0%A4%A')).status).toBe(400);
  expect((await http('GET', `${OFFICE_URL}/nothing`, owner.token)).status).toBe(403);
});
