export { declineBiometrics, signIn, submitSignIn } from '../../dev/signIn';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The screen in front. Those behind it stay mounted, and text in them would match too. */
export const front = (page) => page.getByRole('main');

/** A card, by its heading. */
export const card = (page, name) => page.getByRole('group', { name, exact: true });
