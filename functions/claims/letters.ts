import type { Claim } from '@domain/calls/claims';
import type { Formats } from '@domain/formats';
import type { Letter } from '../mail/queue';

const isAccepted = ({ status }: Claim) => status === 'accepted';

const playOf = ({ channel, country, playedAt }: Claim, formats: Formats) =>
  `${channel}, ${formats.country(country)}, ${formats.playedAt(playedAt)}`;

export const claimAnsweredLetter: Letter<Claim> = {
  en: (claim, formats) => ({
    subject: `Missing play ${isAccepted(claim) ? 'accepted' : 'declined'}: ${claim.songTitle}`,
    body: `Your society has answered your report of a missing play of “${claim.songTitle}” (${playOf(claim, formats)}):\n\n${claim.answer}`,
  }),
  it: (claim, formats) => ({
    subject: `Segnalazione ${isAccepted(claim) ? 'accolta' : 'respinta'}: ${claim.songTitle}`,
    body: `La tua società ha risposto alla tua segnalazione di un passaggio mancante di «${claim.songTitle}» (${playOf(claim, formats)}):\n\n${claim.answer}`,
  }),
  es: (claim, formats) => ({
    subject: `Reclamación ${isAccepted(claim) ? 'aceptada' : 'denegada'}: ${claim.songTitle}`,
    body: `Tu sociedad ha respondido a tu reclamación de una emisión de «${claim.songTitle}» (${playOf(claim, formats)}):\n\n${claim.answer}`,
  }),
  fr: (claim, formats) => ({
    subject: `Signalement ${isAccepted(claim) ? 'accepté' : 'refusé'} : ${claim.songTitle}`,
    body: `Votre société a répondu à votre signalement d’une diffusion manquante de « ${claim.songTitle} » (${playOf(claim, formats)}) :\n\n${claim.answer}`,
  }),
  de: (claim, formats) => ({
    subject: `Meldung ${isAccepted(claim) ? 'anerkannt' : 'abgelehnt'}: ${claim.songTitle}`,
    body: `Ihre Gesellschaft hat Ihre Meldung einer fehlenden Ausstrahlung von „${claim.songTitle}“ (${playOf(claim, formats)}) beantwortet:\n\n${claim.answer}`,
  }),
};
