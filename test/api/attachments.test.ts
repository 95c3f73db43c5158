import { randomUUID } from 'node:crypto';
import { uploadPart } from '@domain/calls/files';
import { LIMITS } from '@domain/limits';
import { entryBy, submitBy, upload, waveBytes } from '../support/registration';
import { newMember } from '../support/society';

let owner, cowriter, stranger;
beforeAll(
  async () => ([owner, cowriter, stranger] = await Promise.all([newMember(), newMember(), newMember()])),
);

it('gives a file of 25 MB back byte for byte, to the parties for as long as the submission stands', async () => {
  const [id, audio] = [randomUUID(), waveBytes(LIMITS.fileBytes)];
  const attachment = await upload(owner, id, 'Démo "1".WAV', audio);
  await submitBy([owner, cowriter], { id, attachment });
  const fetchAs = (member) => member.call('GET', `/songs/${id}/attachment`);

  const { body, headers } = await fetchAs(cowriter);
  expect([body.equals(audio), headers.get('content-type')]).toEqual([true, 'audio/wav']);
  expect((await fetchAs(stranger)).status).toBe(404);

  await owner.call('POST', `/songs/${id}/withdraw`);
  expect((await fetchAs(cowriter)).status).toBe(404);
  expect((await submitBy([owner], { id, attachment })).attachment).toEqual(attachment);
});

it.each([
  ['over 25 MB', { size: LIMITS.fileBytes + 1 }, 413, 'at most 25 MB'],
  ['of another type', { extension: 'exe' }, 400, 'must be one of MP3'],
  ['that is not what its name says', { extension: 'pdf' }, 400, 'holds something else'],
  ['longer than it says', { size: 99 }, 400, 'in parts of'],
  ['with a part past its end', { index: 1 }, 400, 'in parts of'],
])('refuses a file %s at once', async (_, fields, status, cause) => {
  const part = { songId: randomUUID(), extension: 'wav', size: 100, index: 0, bytes: waveBytes(100) };
  const response = await owner.request(uploadPart, { ...part, ...fields });
  expect([response.status, (await response.json()).message]).toEqual([
    status,
    expect.stringContaining(cause),
  ]);
});

it.each([
  ['that start like another format', Buffer.from("I'm free tonight")],
  ['in UTF-16', Buffer.from('\uFEFFWinter hours', 'utf16le')],
])('takes lyrics %s', async (_, bytes) => {
  expect((await upload(owner, randomUUID(), 'Lyrics.txt', bytes)).partIds).toHaveLength(1);
});

it("takes only a whole upload, in order, that is this member's and for this song", async () => {
  const id = randomUUID();
  const attachment = await upload(owner, id, 'demo.wav', waveBytes(600_000));
  const [first, second] = attachment.partIds;
  const attempt = async (member, changes, songId = id) =>
    (
      await member.call(
        'POST',
        '/songs',
        entryBy([member], { id: songId, attachment: { ...attachment, ...changes } }),
      )
    ).status;

  expect(await attempt(owner, { partIds: [first] })).toBe(400);
  expect(await attempt(owner, { partIds: [second, first] })).toBe(400);
  expect(await attempt(owner, { fileName: 'demo.html' })).toBe(400);
  expect(await attempt(owner, {}, randomUUID())).toBe(400);
  expect(await attempt(stranger, {})).toBe(400);
  expect(await attempt(owner, {})).toBe(200);
});
