import { range } from 'es-toolkit';
import { readTagLabel, tagLabel } from '@domain/tags';
import { submitBy } from '../support/registration';
import { importSongs, newMember, publishLines } from '../support/society';

const tags = (...labels) => labels.map(readTagLabel);

describe('a repertoire', () => {
  let member, ids;
  const titlesAt = async (query) => (await member.all(`/songs?${query}`)).map(({ title }) => title);

  beforeAll(async () => {
    member = await newMember();
    ids = await importSongs(member, [
      {
        title: 'L’Été à Málaga',
        altTitle: 'Summer Nights',
        iswc: 'T0345246801',
        tags: tags('album:Salt', 'genre:Folk'),
      },
      {
        title: 'Night Drive',
        workCode: 'A-1',
        isrcs: ['USS1Z9900001'],
        tags: tags('album:Drive', 'genre:folk'),
      },
      { title: 'Midnight', shares: [{ name: 'Guest', role: 'composer', percent: 100 }] },
      ...range(60).map((number) => `Take ${number + 1}`),
    ]);
    await submitBy([member], { title: 'Zenith' });
  });

  it('lists unregistered songs first, then by title, 50 a page', async () => {
    const page = await member.get('/songs');
    expect([page.items.length, page.total]).toEqual([50, 64]);
    expect(await titlesAt('')).toEqual([
      'Zenith',
      'L’Été à Málaga',
      'Midnight',
      'Night Drive',
      ...range(60).map((number) => `Take ${number + 1}`),
    ]);
  });

  it.each([
    ["q=L'ETE", ['L’Été à Málaga']],
    ['q=alag+summer', ['L’Été à Málaga']],
    ['q=524.680', ['L’Été à Málaga']],
    ['q=t0345246801', ['L’Été à Málaga']],
    ['q=a1', ['Night Drive']],
    ['q=US-S1Z-99-00001', ['Night Drive']],
    ['q=night', ['Night Drive', 'L’Été à Málaga', 'Midnight']],
    ['q=.*', []],
    ['status=pending_signatures&status=draft', ['Zenith']],
    ['tag=album:salt&tag=album:Drive', ['L’Été à Málaga', 'Night Drive']],
    ['tag=album:Drive&tag=genre:Folk&q=night', ['Night Drive']],
  ])('answers %s', async (query, titles) => {
    expect(await titlesAt(query)).toEqual(titles);
  });

  it('counts its tags and parties, and is filtered by a party', async () => {
    const facets = await member.get('/facets');
    expect(facets.tags.map((tag) => `${tagLabel(tag)} ${tag.songs}`)).toEqual([
      'genre:Folk 2',
      'album:Drive 1',
      'album:Salt 1',
    ]);
    expect(facets.parties).toMatchObject([
      { id: member.partyId, songs: 63 },
      { name: 'Guest', songs: 1 },
    ]);
    expect(await titlesAt(`party=${facets.parties[1].id}`)).toEqual(['Midnight']);
  });

  it("shows a song's earnings in each currency, as soon as they are published", async () => {
    const earnings = async () => (await member.get(`/songs/${ids['Night Drive']}`)).earnings;
    const play = (title, micros) => ({ songId: ids[title], playedAt: '2020-03-04', micros });
    expect(await earnings()).toEqual([]);
    await publishLines(member, 'Q1', [
      play('Night Drive', 4000),
      play('Night Drive', 4000),
      play('Midnight', 9e6),
    ]);
    expect(await earnings()).toEqual([{ currency: 'EUR', amountCents: 1 }]);
    await publishLines(member, 'Q1 JP', [play('Night Drive', 7e6)], { currency: 'JPY' });
    expect(await earnings()).toEqual([
      { currency: 'EUR', amountCents: 1 },
      { currency: 'JPY', amountCents: 7 },
    ]);
  });
});

describe('tagging', () => {
  let member, songIds;
  const tagsNow = async () => (await member.all('/songs')).map((song) => song.tags.map(tagLabel).join());
  const full = range(20).map((number) => ({ kind: 'custom', value: `${number}` }));

  beforeEach(async () => {
    member = await newMember();
    songIds = Object.values(
      await importSongs(member, [{ title: 'A', tags: tags('album:Old', 'genre:Pop') }, 'B']),
    );
  });

  it('replaces the whole set, and refuses a 21st custom tag', async () => {
    const save = (sent) => member.call('PATCH', `/songs/${songIds[0]}/tags`, { tags: sent });
    expect((await save([...full, full[0]])).body.tags).toEqual(full);
    expect(await save([...full, ...tags('custom:More')])).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('at most 20') },
    });
    expect((await member.get(`/songs/${songIds[0]}`)).tags).toEqual(full);
  });

  it('changes many songs in one step', async () => {
    await member.call('POST', '/songs/tags', {
      songIds,
      add: tags('album:New', 'custom:Live'),
      remove: tags('genre:pop'),
    });
    expect(await tagsNow()).toEqual(['album:New,custom:Live', 'album:New,custom:Live']);
  });

  it("changes none where one is full or another member's, or where there are too many or no tags", async () => {
    const { Theirs } = await importSongs(await newMember(), ['Theirs']);
    await member.call('PATCH', `/songs/${songIds[1]}/tags`, { tags: full });
    const before = await tagsNow();
    const tag = async (ids, add = tags('custom:Live')) =>
      (await member.call('POST', '/songs/tags', { songIds: ids, add })).body.message;

    expect(await tag(songIds)).toMatch(/^"B": .*at most 20/);
    expect(await tag([songIds[0], Theirs])).toBe('No such song.');
    expect(await tag(range(401).map(String))).toContain('at most 400');
    expect(await tag(songIds, [])).toContain('add or remove');
    expect(await tagsNow()).toEqual(before);
  });
});
