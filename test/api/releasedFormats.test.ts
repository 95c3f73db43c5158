import { readFileSync } from 'node:fs';
import { decode } from 'cbor-x';
import { range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { localAdminApp, localAuth, localIdToken } from '../../dev/backend/deployment';
import { API_URL } from '../../dev/local';
import { SAMPLE_PASSWORD } from '../../dev/logins';
import { verifyMember } from '../../domain/calls/office/upkeep';
import { FORMAT } from '../../functions/storage/documents';
import { LONG_TITLE } from '../support/furnished';
import { http, office, publishLines } from '../support/society';

it.each(range(1, FORMAT + 1))(
  'what was stored in format %d opens whole, and can be built on',
  async (format) => {
    const { id, email, ids, documents } = decode(readFileSync(`test/formats/${format}.cbor`));
    const db = getFirestore(await localAdminApp());
    await Promise.all(documents.map(([path, data]) => db.doc(path).set(data)));
    const [auth, login] = [await localAuth(), { email, password: SAMPLE_PASSWORD }];
    await auth.deleteUsers([id]);
    await auth.createUser({ uid: id, ...login });
    const token = await localIdToken(login);
    const ask = async (path, body?) => (await http(body ? 'POST' : 'GET', API_URL + path, token, body)).body;

    expect((await ask('/usages')).totals).toMatchObject([
      { lines: 12, plays: 4, amountCents: 86_186_756_400 },
    ]);
    expect(await ask(`/payments/${ids.paymentId}`)).toMatchObject({
      state: 'paid',
      amountCents: 20_312_121_210,
    });
    expect(await ask('/songs?q=donau')).toMatchObject({ total: 2 });
    expect(await ask(`/songs/${ids.songId}`)).toMatchObject({
      tags: [{ kind: 'album' }],
      certifications: [{ type: 'Gold' }],
    });
    expect(String(await ask(`/songs/${ids.pendingSongId}/attachment`))).toBe(LONG_TITLE);
    expect((await ask('/claims')).items).toMatchObject([{ status: 'open' }]);

    expect(await ask(`/documents/${ids.documentId}/sign`, { typedName: 'Me' })).toMatchObject({
      state: 'complete',
    });
    await publishLines({ email }, 'later', [{ songId: ids.songId, playedAt: '2026-07' }]);
    expect(await office.send(verifyMember, { member: email })).toMatchObject({ lines: 13, differences: [] });
  },
);
