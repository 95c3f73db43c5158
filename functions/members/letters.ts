import { mapValues } from 'es-toolkit';
import type { Locale } from '@domain/locales';
import type { PasswordLetter } from '../mail/queue';

const LINK_NOTE: Record<Locale, string> = {
  en: 'The link works once, for a short time. If it has expired, choose “Forgot password” in the app for a new one.',
  it: 'Il link vale una sola volta e per poco tempo. Se è scaduto, scegli “Password dimenticata” nell’app per averne uno nuovo.',
  es: 'El enlace sirve una sola vez y por poco tiempo. Si ha caducado, elige «He olvidado la contraseña» en la app para recibir otro.',
  fr: 'Le lien ne sert qu’une fois et pour peu de temps. S’il a expiré, choisissez « Mot de passe oublié » dans l’application pour en recevoir un autre.',
  de: 'Der Link gilt einmal und nur für kurze Zeit. Ist er abgelaufen, erhalten Sie in der App unter „Passwort vergessen“ einen neuen.',
};

const passwordLetter = (wording: Record<Locale, { subject: string; lead: string }>): PasswordLetter =>
  mapValues(wording, ({ subject, lead }, locale) => ({ link }: { link: string }) => ({
    subject,
    body: [lead, link, LINK_NOTE[locale]].join('\n\n'),
  }));

export const invitationLetter = passwordLetter({
  en: {
    subject: 'Welcome to Songtally',
    lead: 'Your society has opened a Songtally account for you. Choose a password, then sign in to the app with this address:',
  },
  it: {
    subject: 'Ti diamo il benvenuto in Songtally',
    lead: 'La tua società ha aperto un account Songtally per te. Scegli una password, poi accedi all’app con questo indirizzo:',
  },
  es: {
    subject: 'Te damos la bienvenida a Songtally',
    lead: 'Tu sociedad te ha abierto una cuenta de Songtally. Elige una contraseña e inicia sesión en la app con esta dirección:',
  },
  fr: {
    subject: 'Bienvenue sur Songtally',
    lead: 'Votre société vous a ouvert un compte Songtally. Choisissez un mot de passe, puis connectez-vous à l’application avec cette adresse :',
  },
  de: {
    subject: 'Willkommen bei Songtally',
    lead: 'Ihre Verwertungsgesellschaft hat ein Songtally-Konto für Sie eröffnet. Wählen Sie ein Passwort und melden Sie sich dann mit dieser Adresse in der App an:',
  },
});

export const passwordResetLetter = passwordLetter({
  en: {
    subject: 'Reset your Songtally password',
    lead: 'Someone asked to reset your password. If it was not you, ignore this mail. Otherwise choose a new one:',
  },
  it: {
    subject: 'Reimposta la tua password di Songtally',
    lead: 'Qualcuno ha chiesto di reimpostare la tua password. Se non l’hai chiesto tu, ignora questa e-mail. Altrimenti scegline una nuova:',
  },
  es: {
    subject: 'Restablece tu contraseña de Songtally',
    lead: 'Alguien ha pedido restablecer tu contraseña. Si no has sido tú, ignora este correo. De lo contrario, elige una nueva:',
  },
  fr: {
    subject: 'Réinitialisez votre mot de passe Songtally',
    lead: 'Quelqu’un a demandé à réinitialiser votre mot de passe. Si ce n’est pas vous, ignorez ce message. Sinon, choisissez-en un nouveau :',
  },
  de: {
    subject: 'Ihr Songtally-Passwort zurücksetzen',
    lead: 'Jemand möchte Ihr Passwort zurücksetzen. Wenn Sie das nicht waren, ignorieren Sie diese E-Mail. Andernfalls wählen Sie ein neues:',
  },
});

export const newAddressLetter = passwordLetter({
  en: {
    subject: 'Your new Songtally address',
    lead: 'Your Songtally account now uses this address, and your old password no longer works. Choose a new one:',
  },
  it: {
    subject: 'Il tuo nuovo indirizzo per Songtally',
    lead: 'Il tuo account Songtally ora usa questo indirizzo e la vecchia password non è più valida. Scegline una nuova:',
  },
  es: {
    subject: 'Tu nueva dirección en Songtally',
    lead: 'Tu cuenta de Songtally usa ahora esta dirección y tu contraseña anterior ya no sirve. Elige una nueva:',
  },
  fr: {
    subject: 'Votre nouvelle adresse Songtally',
    lead: 'Votre compte Songtally utilise désormais cette adresse et votre ancien mot de passe n’est plus valable. Choisissez-en un nouveau :',
  },
  de: {
    subject: 'Ihre neue Adresse bei Songtally',
    lead: 'Ihr Songtally-Konto verwendet jetzt diese Adresse, und Ihr altes Passwort gilt nicht mehr. Wählen Sie ein neues:',
  },
});
