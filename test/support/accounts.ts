import { randomUUID } from 'node:crypto';
import { API_KEY, AUTH_URL } from '../../dev/local';
import { http } from './society';

export const freshEmail = () => `${randomUUID()}@example.test`;

/** A call that anyone can make to Firebase Authentication with the public API key. */
const publicAuthCall = (action, body) =>
  http('POST', `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=${API_KEY}`, null, body);

export const signUp = (email, password) =>
  publicAuthCall('signUp', { email, password, returnSecureToken: true });

/** The ID token, or undefined where the sign-in is refused. */
export const tokenFor = async (email, password) =>
  (await publicAuthCall('signInWithPassword', { email, password, returnSecureToken: true })).body.idToken;

/** Whether a password link was taken. */
export const choosePassword = async (link, newPassword) =>
  (await publicAuthCall('resetPassword', { oobCode: link.searchParams.get('oobCode'), newPassword }))
    .status === 200;
