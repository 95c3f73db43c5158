import type { Services } from '../backend';
import { accountUnder } from '../members/accounts';

interface LinkWanted {
  accountId: string;
  email: string;
  page: string | undefined;
}

/** A link with Firebase's single-use code, or null where the address is no longer that account's way in. */
export async function passwordLink(services: Services, { accountId, email, page }: LinkWanted) {
  const account = await accountUnder(services, email);
  if (account?.uid !== accountId || account.disabled) return null;
  const firebaseLink = await services.auth.generatePasswordResetLink(email);
  if (!page) return firebaseLink;
  const link = new URL(page);
  link.searchParams.set('oobCode', new URL(firebaseLink).searchParams.get('oobCode') ?? '');
  return link.href;
}
