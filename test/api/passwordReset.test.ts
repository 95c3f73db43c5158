import { updateMember } from '@domain/calls/office/members';
import { API_URL } from '../../dev/local';
import { choosePassword, freshEmail, signUp, tokenFor } from '../support/accounts';
import { linkIn, mailTo } from '../support/mail';
import { mailsAbout } from '../support/records';
import { http, newMember, office } from '../support/society';

const SUBJECT = 'Reset your Songtally password';

async function ask(email) {
  const { status, body } = await http('POST', `${API_URL}/password-resets`, null, { email });
  return { status, body };
}
const askFourTimes = async (email) => [
  await ask(email),
  await ask(email),
  await ask(email),
  await ask(email),
];
const linksTo = (email) => mailsAbout({ email }, SUBJECT);

test('a mailed link replaces a forgotten password', async () => {
  const { email, password } = await newMember();
  expect(await ask(`${email.toUpperCase()} `)).toEqual({ status: 200, body: {} });
  const link = linkIn(await mailTo(email, SUBJECT));
  expect(await tokenFor(email, password)).toBeDefined();

  expect(await choosePassword(link, 'remembered')).toBe(true);
  expect(await tokenFor(email, password)).toBeUndefined();
  expect(await tokenFor(email, 'remembered')).toBeDefined();
});

test("a member's address and an unknown one get the same answers, up to the same limit", async () => {
  const [{ email }, unknown] = [await newMember(), freshEmail()];
  const answers = await askFourTimes(email);
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 429]);
  expect(await askFourTimes(unknown)).toEqual(answers);
  expect(await linksTo(email)).toHaveLength(3);
  expect(await linksTo(unknown)).toEqual([]);
});

test("a disabled member and a stranger's account get no link", async () => {
  const disabled = await office.send(updateMember, { member: (await newMember()).email, disabled: true });
  const stranger = (await signUp(freshEmail(), 'stranger')).body;
  for (const { email } of [disabled, stranger]) {
    expect(await ask(email)).toEqual({ status: 200, body: {} });
    expect(await linksTo(email)).toEqual([]);
  }
});

test('what is not an address is refused', async () => {
  expect(await ask('one@example.test, two@example.test')).toMatchObject({
    status: 400,
    body: { code: 'invalid' },
  });
});
