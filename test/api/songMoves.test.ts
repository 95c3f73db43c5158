import { declineDocument, signDocument } from '@domain/calls/documents';
import { approveSong, rejectSong } from '@domain/calls/office/songs';
import { editSong, remindSigners, submitSong, withdrawSong } from '@domain/calls/registration';
import { entryBy, signFor, submitBy, waitingId } from '../support/registration';
import { newMember, office } from '../support/society';

let owner, cowriter, stranger;
beforeAll(
  async () => ([owner, cowriter, stranger] = await Promise.all([newMember(), newMember(), newMember()])),
);

const outcomeOf = async (member, call, input) =>
  (await (await member.request(call, input)).json()).code ?? 'done';
const officeOutcomeOf = (call, input) =>
  office.send(call, input).then(
    () => 'done',
    ({ code }) => code,
  );

const OWNER_MOVES = {
  submit: ({ id }, by = owner) => outcomeOf(by, submitSong, entryBy([by], { id })),
  edit: ({ id }, by = owner) => outcomeOf(by, editSong, entryBy([by], { id })),
  withdraw: ({ id }, by = owner) => outcomeOf(by, withdrawSong, { id }),
  remind: ({ id }, by = owner) => outcomeOf(by, remindSigners, { id }),
};
const SIGNER_MOVES = {
  sign: ({ documentId: id }, by = cowriter) => outcomeOf(by, signDocument, { id, typedName: 'Another Name' }),
  decline: ({ documentId: id }, by = cowriter) => outcomeOf(by, declineDocument, { id, reason: 'No.' }),
};
const MOVES = {
  ...OWNER_MOVES,
  ...SIGNER_MOVES,
  approve: ({ id }) => officeOutcomeOf(approveSong, { id }),
  reject: ({ id }) => officeOutcomeOf(rejectSong, { id, reason: 'No.' }),
};

async function songIn(status) {
  const { id } = await submitBy([owner, cowriter]);
  const song = { id, documentId: await waitingId(cowriter, { id }) };
  if (status === 'draft') await MOVES.withdraw(song);
  else if (status !== 'pending_signatures')
    for (const member of [owner, cowriter]) await signFor(member, song);
  if (status === 'registered') await MOVES.approve(song);
  if (status === 'rejected') await MOVES.reject(song);
  return song;
}

it.each([
  ['draft', ['edit', 'submit']],
  ['pending_signatures', ['remind', 'withdraw', 'sign', 'decline']],
  ['under_review', ['approve', 'reject']],
  ['registered', []],
  ['rejected', ['submit', 'edit']],
])('a song that is %s allows only %j', async (status, allowed) => {
  const song = await songIn(status);
  const before = await owner.get(`/songs/${song.id}`);
  for (const move of Object.keys(MOVES).filter((name) => !allowed.includes(name))) {
    expect([move, await MOVES[move](song)]).toEqual([move, 'conflict']);
  }
  expect(await owner.get(`/songs/${song.id}`)).toEqual({ ...before, status });
  for (const move of allowed.slice(0, 1)) expect(await MOVES[move](song)).toBe('done');
});

it.each(['pending_signatures', 'rejected'])(
  'only its owner writes a song that is %s, and only their signer its documents',
  async (status) => {
    const song = await songIn(status);
    const before = await owner.get(`/songs/${song.id}`);
    for (const move of Object.values(OWNER_MOVES)) {
      expect([await move(song, cowriter), await move(song, stranger)]).toEqual(['forbidden', 'not_found']);
    }
    for (const move of Object.values(SIGNER_MOVES)) {
      expect([await move(song, owner), await move(song, stranger)]).toEqual(['not_found', 'not_found']);
    }
    for (const path of [
      `/songs/${song.id}`,
      `/documents/${song.documentId}`,
      `/documents/${song.documentId}/file`,
    ]) {
      expect((await stranger.call('GET', path)).status).toBe(404);
    }
    expect(await stranger.all(`/documents?songId=${song.id}`)).toEqual([]);
    expect(await owner.get(`/songs/${song.id}`)).toEqual(before);
  },
);
