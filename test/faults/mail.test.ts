import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { addHours } from 'date-fns/addHours';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { localAdminApp } from '../../dev/backend/deployment';
import { HOST } from '../../dev/local';
import { createCatchingServer } from '../../dev/mail/smtpServer';
import { deliverDueMail, deliverMail } from '../../functions/mail/deliver';
import { mailCollection, queueMail, queuePasswordMail, readdressMail } from '../../functions/mail/queue';
import { createSmtpCourier } from '../../functions/mail/smtp';
import { invitationLetter } from '../../functions/members/letters';
import { linkIn } from '../support/mail';

jest.mock('firebase-functions/logger');

const member = { id: 'writer', email: 'writer@example.test', displayName: 'Test Writer', locale: 'en' };
const letter = { en: (subject) => ({ subject, body: subject }) };

let app, services, server, settings, courier, received, clock, fault;

/** Each test has a project of its own, where no trigger delivers, and an SMTP server that it can break. */
beforeEach(async () => {
  await localAdminApp();
  const projectId = `demo-mail-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  [received, clock, fault] = [[], new Date(), null];
  services = { db: getFirestore(app), auth: getAuth(app), now: () => clock };

  const failureIf = (kind, responseCode) =>
    fault === kind ? Object.assign(new Error(kind), { responseCode }) : null;
  server = createCatchingServer((mail) => received.push(mail), {
    onConnect: (_session, done) => done(failureIf('down', 421)),
    onRcptTo: (_address, _session, done) => done(failureIf('no such mailbox', 550)),
  });
  await once(server.listen(0, HOST), 'listening');
  settings = { smtpUrl: `smtp://${HOST}:${server.server.address().port}`, from: 'society@example.test' };
  courier = createSmtpCourier(settings);
});

afterEach(async () => {
  await new Promise((closed) => server.close(closed));
  await deleteApp(app);
});

const queue = (subject) =>
  services.db.runTransaction(async (writer) =>
    queueMail(services, writer, { to: member, letter, facts: subject }),
  );
const queued = async () => (await mailCollection(services).get()).docs;

async function queueInvitation() {
  await services.auth.createUser({ uid: member.id, email: member.email });
  await services.db.runTransaction(async (writer) =>
    queuePasswordMail(services, writer, { to: member, letter: invitationLetter }),
  );
}

function retryAfter(hours, through = courier) {
  clock = addHours(clock, hours);
  return deliverDueMail(services, through);
}

test('a mail outlasts a server that is down for weeks, and arrives once', async () => {
  fault = 'down';
  await queue('Paid');
  for (const hours of [0, 1, 24, 24 * 7, 24 * 40]) await retryAfter(hours);
  expect(received).toEqual([]);

  fault = null;
  await retryAfter(0);
  expect(received).toEqual([]);
  await retryAfter(1);
  await retryAfter(1);
  expect(received).toMatchObject([{ to: member.email, subject: 'Paid' }]);
  expect(await queued()).toEqual([]);
});

test('a repeated event and a retry at the same moment send one mail', async () => {
  await queue('Once');
  const [created] = await queued();
  await Promise.all([deliverMail(services, courier, created), retryAfter(0)]);
  await deliverMail(services, courier, created);
  expect(received).toHaveLength(1);
});

test('a refused recipient is tried for 30 days, then dropped', async () => {
  fault = 'no such mailbox';
  await queue('Lost cause');
  await retryAfter(24 * 29);
  expect(await queued()).toHaveLength(1);
  await retryAfter(24 * 2);
  expect(await queued()).toEqual([]);
});

test('a title stays text in the header and the body', async () => {
  await queue('夜 <b>Été</b>\r\nBcc: thief@example.test\r\n.\r\nQUIT');
  await retryAfter(0);
  expect(received).toMatchObject([
    { to: member.email, subject: '夜 <b>Été</b> Bcc: thief@example.test . QUIT' },
  ]);
  expect(received[0].text).toContain('\n.\nQUIT\n\nSongtally');
});

test("a server's password is not sent where the server offers no encryption", async () => {
  await queue('Secret');
  await retryAfter(
    0,
    createSmtpCourier({ ...settings, smtpUrl: settings.smtpUrl.replace('//', '//user:pass@') }),
  );
  expect(received).toEqual([]);
  expect(await queued()).toHaveLength(1);
});

test("a password link's code is made as the mail leaves, and never stored", async () => {
  fault = 'down';
  await queueInvitation();
  await retryAfter(0);
  expect(JSON.stringify((await queued())[0].data())).not.toContain('oobCode');

  fault = null;
  await retryAfter(72);
  expect(linkIn(received[0]).searchParams.get('oobCode')).toMatch(/^[\w-]{20,}$/);
  expect(await queued()).toEqual([]);
});

test('after a change of address, waiting mail follows the member and no link goes to the old one', async () => {
  await Promise.all([queueInvitation(), queue('Paid')]);
  const to = 'moved@example.test';
  await services.auth.updateUser(member.id, { email: to });
  await services.auth.createUser({ email: member.email });
  await services.db.runTransaction((transaction) =>
    readdressMail(services, transaction, { from: member.email, to }),
  );

  await retryAfter(0);
  expect(received).toMatchObject([{ to, subject: 'Paid' }]);
  expect(await queued()).toEqual([]);
});
