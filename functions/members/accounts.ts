import { randomBytes } from 'node:crypto';
import { FirebaseAuthError, type CreateRequest, type UserRecord } from 'firebase-admin/auth';
import { Refusal } from '@domain/refusal';
import type { Services } from '../backend';
import { digestOf } from '../storage/digest';
import { memberDocument } from './member';

// Anyone can make a Firebase account under any address with the public API key, and would keep its
// password. Only the Admin SDK can choose an account's id, so the id tells which ones were made here.

interface AddressWanted {
  email: string;
  replaceAccount: boolean;
}

const idPrefixFor = (email: string) => `${digestOf('account', email).slice(0, 16)}-`;

export const accountUnder = async ({ auth }: Services, email: string): Promise<UserRecord | undefined> =>
  (await auth.getUsers([{ email }])).users[0];

const isAddressTaken = (error: unknown) =>
  error instanceof FirebaseAuthError && error.code === 'auth/email-already-exists';

const takenByMember = (email: string) => new Refusal('conflict', `Another member signs in as ${email}.`);

async function evict(services: Services, holder: UserRecord, { email, replaceAccount }: AddressWanted) {
  if ((await memberDocument(services, holder.uid).get()).exists) throw takenByMember(email);
  if (holder.customClaims?.operator === true) {
    throw new Refusal('conflict', `An operator signs in as ${email}. A member needs another address.`);
  }
  if (!replaceAccount) {
    throw new Refusal(
      'conflict',
      `${email} has an account that was not created for this member, and someone else may know its password. ` +
        'Use --replace-account to delete that account first.',
    );
  }
  await services.auth.deleteUser(holder.uid);
}

/** Gives the id of an account without a password: a new one, or the one that an earlier attempt left. */
export async function openAccount(services: Services, wanted: AddressWanted): Promise<string> {
  const { email } = wanted;
  const prefix = idPrefixFor(email);
  try {
    return (await services.auth.createUser({ uid: prefix + randomBytes(8).toString('hex'), email })).uid;
  } catch (error) {
    const holder = isAddressTaken(error) && (await accountUnder(services, email));
    if (!holder) throw error;
    if (holder.uid.startsWith(prefix)) return holder.uid;
    await evict(services, holder, wanted);
    return openAccount(services, { email, replaceAccount: false });
  }
}

/** Firebase lets anyone delete their own account. Made again under its id, it is the same member's. */
async function updateAccount({ auth }: Services, uid: string, changes: CreateRequest) {
  const { users } = await auth.getUsers([{ uid }]);
  await (users.length > 0 ? auth.updateUser(uid, changes) : auth.createUser({ ...changes, uid }));
}

/** Moves an account to an address, and shuts out whoever could get in under the old one. */
export async function moveAccount(services: Services, accountId: string, wanted: AddressWanted) {
  const { email } = wanted;
  const holder = await accountUnder(services, email);
  if (holder && holder.uid !== accountId) await evict(services, holder, wanted);
  // A password cannot be taken away, only replaced by one that nobody knows. Its end meets any policy.
  const password = `${randomBytes(18).toString('base64url')}aA1!`;
  await updateAccount(services, accountId, { email, password, emailVerified: false }).catch((error) => {
    throw isAddressTaken(error) ? takenByMember(email) : error;
  });
  await services.auth.revokeRefreshTokens(accountId);
}

/** Disabling also ends the sign-ins, so that enabling does not bring them back. */
export async function setAccountDisabled(services: Services, accountId: string, disabled: boolean) {
  await updateAccount(services, accountId, { disabled });
  if (disabled) await services.auth.revokeRefreshTokens(accountId);
}
