import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { emailSchema } from '@domain/calls/fields';
import type { AuditRecord } from '@domain/calls/office/upkeep';
import { OfficeError } from './client';

// These work on the project itself, not through the `office` function, so no operator can make another.

const AUDIT_FORMAT = 1;
/** Only the Admin SDK can choose an account's id, so this tells an account that was made here. */
const ID_PREFIX = 'operator-';

async function lookUp(app: App, address: string) {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new OfficeError('invalid', `${JSON.stringify(address)} is not an e-mail address.`);
  const [account] = (await getAuth(app).getUsers([{ email }])).users;
  const record = account && (await getFirestore(app).collection('users').doc(account.uid).get());
  return { email, account, isMember: record?.exists, isOperator: account?.customClaims?.operator === true };
}

/** Comes before the change, which is in another service, so that no change goes unrecorded. */
async function recordAudit(app: App, action: string, details: AuditRecord['details']) {
  const record: AuditRecord = {
    at: new Date().toISOString(),
    operatorId: 'admin-sdk',
    operator: `${userInfo().username} (Admin SDK)`,
    action,
    memberId: null,
    member: null,
    details,
  };
  await getFirestore(app)
    .collection('audit')
    .add({ ...record, format: AUDIT_FORMAT });
}

export async function grantOperator(app: App, wanted: { email: string; replaceAccount?: boolean }) {
  const auth = getAuth(app);
  const { email, account, isMember, isOperator } = await lookUp(app, wanted.email);
  if (isMember)
    throw new OfficeError('conflict', `A member signs in as ${email}. An operator needs another address.`);

  // An account stays disabled until it is an operator's, so nobody can have used one that was left half-made.
  const isHalfMade = account?.uid.startsWith(ID_PREFIX) && account.disabled;
  const kept = isOperator || isHalfMade ? account : undefined;
  if (account && !kept) {
    if (!wanted.replaceAccount) {
      throw new OfficeError(
        'conflict',
        `${email} has an account that the back office did not create. Use --replace-account to delete it first.`,
      );
    }
    await auth.deleteUser(account.uid);
  }

  const { uid: id, disabled } =
    kept ?? (await auth.createUser({ uid: ID_PREFIX + randomUUID(), email, disabled: true }));
  if (disabled) {
    await recordAudit(app, 'operator grant', { id, email });
    await auth.setCustomUserClaims(id, { operator: true });
    await auth.updateUser(id, { disabled: false });
  }
  return { id, email, passwordLink: await auth.generatePasswordResetLink(email) };
}

export async function revokeOperator(app: App, address: string) {
  const auth = getAuth(app);
  const { email, account, isMember, isOperator } = await lookUp(app, address);
  if (!account || !isOperator) throw new OfficeError('not_found', `No operator is known as ${email}.`);

  const id = account.uid;
  await recordAudit(app, 'operator revoke', { id, email });
  if (isMember) {
    // The claim was set by other means, on an account that its member still needs.
    await auth.setCustomUserClaims(id, null);
    await auth.revokeRefreshTokens(id);
  } else {
    await auth.deleteUser(id);
  }
  return { id, email };
}
