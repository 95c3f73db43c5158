// Saves all that Firestore holds of one member, in today's format, for later releases to be tested against.
import { writeFileSync } from 'node:fs';
import { encode } from 'cbor-x';
import { mapValues } from 'es-toolkit';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { localAdminApp } from '../../dev/backend/deployment';
import { FORMAT } from '../../functions/storage/documents';
import { furnishedMember } from '../support/furnished';
import { mailsTo } from '../support/mail';

async function documentsUnder(parent) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const snapshot of (await collection.get()).docs.filter((each) => !each.get('expiresAt'))) {
      const data = mapValues(snapshot.data(), (value) =>
        value instanceof Timestamp ? value.toDate() : value,
      );
      documents.push([snapshot.ref.path, data], ...(await documentsUnder(snapshot.ref)));
    }
  }
  return documents;
}

async function record() {
  const { id, email, ids } = await furnishedMember();
  await mailsTo(email);
  const documents = await documentsUnder(getFirestore(await localAdminApp()));
  writeFileSync(`test/formats/${FORMAT}.cbor`, encode({ id, email, ids, documents }), { flag: 'wx' });
}

void record();
