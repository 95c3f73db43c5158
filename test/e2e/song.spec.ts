import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { declineDocument } from '../../domain/calls/documents';
import { approveSong } from '../../domain/calls/office/songs';
import { card, front, signIn } from '../support/browser';
import { button, sharedBy } from '../support/buttons';
import { mailTo } from '../support/mail';
import { pdfText } from '../support/pdf';
import { sharesOf, songUnderReview, submitBy, upload, waitingId, waveBytes } from '../support/registration';
import { newMember, office, publishLines } from '../support/society';

const duo = () => Promise.all([newMember({ name: 'Ada Quill' }), newMember({ name: 'Ben Reed' })]);

test('a song shows its facts, chain and earnings, and gives its certificate and its file', async ({
  page,
}) => {
  const member = await newMember({ name: 'Ada Quill' });
  const [id, audio] = [randomUUID(), waveBytes(2000)];
  await songUnderReview([member], {
    id,
    shares: [
      ...sharesOf([member]),
      ...sharesOf([member, { name: 'Guest One' }, { name: 'Guest Two' }], 'composer'),
    ],
    attachment: await upload(member, id, 'Demo.wav', audio),
  });
  await office.send(approveSong, { id, workCode: 'W-77' });
  await publishLines(member, 'EU', [{ songId: id, playedAt: '2024-03-04T21:14', micros: 1_234_560_000 }]);
  await publishLines(member, 'UK', [{ songId: id, playedAt: '2024-03-05T07:45' }], { currency: 'GBP' });
  await signIn(page, member, `/song/${id}`);

  await expect(front(page)).toContainText(/Harbour Lights.*Registered/);
  await expect(card(page, 'Details')).toContainText(/W-77.*3:25.*English.*read-only/);
  await expect(card(page, 'Authors')).toContainText(/Ada Quill.*100%/);
  await expect(card(page, 'Composers')).toContainText(/Ada Quill.*33\.34%.*Guest One.*Non-member.*33\.33%/);
  await expect(card(page, 'Earnings to date')).toContainText(/€1,234\.56.*£2\.50/);
  expect(await sharedBy(page, 'Share')).toEqual(audio);

  await button(page, 'Registration certificate').click();
  await expect(page.getByTitle('Registration certificate')).toBeVisible();
  expect(await pdfText(await sharedBy(page, 'Share'))).toContain('Harbour Lights');

  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, 'Registration certificate').click();
  await expect(page.getByTitle('Registration certificate')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Last updated');
  await page.context().setOffline(false);

  await button(page, 'Back').click();
  await button(page, '£2.50').click();
  await expect(front(page)).toContainText(/£2\.50.*07:45/);
  await expect(front(page)).not.toContainText('21:14');
});

test('the owner sees who has yet to sign, reminds them once, and withdraws', async ({ page }) => {
  const [owner, cowriter] = await duo();
  const song = await submitBy([owner, cowriter]);
  await signIn(page, owner, `/song/${song.id}`);
  await expect(card(page, 'Yet to sign')).toContainText(/Review and sign.*Ada Quill.*Ben Reed/);

  await button(page, 'Send a reminder').click();
  await expect(card(page, 'Yet to sign')).toContainText('You can send one reminder a day');
  expect((await mailTo(cowriter.email, 'Signature still wanted')).text).toContain(song.title);

  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(card(page, 'Timeline')).toContainText(/Withdrawn by Ada Quill.*Reminder sent.*Submitted by/);
  await expect(card(page, 'Details')).not.toContainText('read-only');
  await button(page, 'Edit song').click();
  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue(song.title);
});

test('a declined song says who declined and why, also offline', async ({ page, context }) => {
  const [owner, cowriter] = await duo();
  const song = await submitBy([owner, cowriter]);
  await cowriter.send(declineDocument, { id: await waitingId(cowriter, song), reason: 'My share is 60%.' });
  await signIn(page, owner, `/song/${song.id}`);
  await expect(front(page)).toContainText('Draft');

  await context.setOffline(true);
  await expect(front(page)).toContainText('Last updated');
  await expect(card(page, 'What happens next')).toContainText(/Ben Reed declined to sign.*My share is 60%/);
});
