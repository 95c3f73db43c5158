import { randomUUID } from 'node:crypto';
import { addLocalMember, localOffice } from '../../dev/backend/memberClient';
import { importGenerated, publishGenerated } from '../../dev/backend/publishing';
import { API_URL } from '../../dev/local';

export const office = localOffice;

/** A plain HTTP call, as a program that knows nothing of the shared schemas would make it. */
export async function http(method, url, token?, body?) {
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body: answer };
}

/** A signed-in member whom no other test knows. */
export async function newMember(details = {}) {
  const email = `${randomUUID()}@example.test`;
  const member = await addLocalMember({ email, name: 'Test Writer', role: 'author', ...details });
  const call = (method, path, body?) => http(method, API_URL + path, member.token, body);

  async function get(path) {
    const { status, body } = await call('GET', path);
    if (status !== 200) throw new Error(`GET ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }
  async function all(path) {
    const items = [];
    for (let suffix = ''; ;) {
      const page = await get(path + suffix);
      items.push(...page.items);
      if (!page.nextCursor) return items;
      suffix = `${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`;
    }
  }
  return { ...member, call, get, all };
}

/** Imports songs, each a title or a work's fields, and gives their ids by title. */
export async function importSongs(member, songs) {
  const works = songs
    .map((song) => (typeof song === 'string' ? { title: song } : song))
    .map((song) => ({
      workCode: randomUUID(),
      shares: [{ name: member.name, role: 'author', percent: 100 }],
      ...song,
    }));
  return Object.fromEntries((await importGenerated(member.email, works)).map(({ title, id }) => [title, id]));
}

export async function memberWithSong(details = {}) {
  const member = await newMember(details);
  return { ...member, songId: (await importSongs(member, ['Night Drive']))['Night Drive'] };
}

/** A radio play in Spain, or with `dsp` a stream there, unless the fields say otherwise. */
export function usageLine({ songId, playedAt, count = 1, micros = 2_500_000, dsp = null, ...source }) {
  const usual = {
    channelType: dsp ? 'stream' : 'radio',
    channel: dsp ?? 'Onda Norte',
    show: null,
    country: 'ES',
  };
  return { songId, playedAt, count, micros, source: { ...usual, dsp, ...source } };
}

/** Publishes a statement in euros, unless `details` says otherwise. Each line is the fields of a `usageLine`. */
export const publishLines = (member, ref, lines, details = {}) =>
  publishGenerated({ member: member.email, ref, currency: 'EUR', ...details }, lines.map(usageLine));
