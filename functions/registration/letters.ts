import type { Letter } from '../mail/queue';

interface Facts {
  title: string;
  /** The party who acted. */
  name: string;
  reason: string;
}

export const signatureWantedLetter: Letter<Pick<Facts, 'title' | 'name'> & { isReminder: boolean }> = {
  en: ({ title, name, isReminder }) => ({
    subject: `${isReminder ? 'Signature still wanted' : 'Signature wanted'}: ${title}`,
    body: `${name} is registering “${title}” and has named you as a party. Open Documents in Songtally to check the shares, and sign or decline.`,
  }),
  it: ({ title, name, isReminder }) => ({
    subject: `${isReminder ? 'Manca ancora la tua firma' : 'Firma richiesta'}: ${title}`,
    body: `${name} sta registrando «${title}» e ti ha indicato tra gli aventi diritto. Apri Documenti in Songtally per controllare le quote e firmare o rifiutare.`,
  }),
  es: ({ title, name, isReminder }) => ({
    subject: `${isReminder ? 'Aún falta tu firma' : 'Se solicita tu firma'}: ${title}`,
    body: `${name} está registrando «${title}» y te ha incluido como titular. Abre Documentos en Songtally para revisar las participaciones y firmar o rechazar.`,
  }),
  fr: ({ title, name, isReminder }) => ({
    subject: `${isReminder ? 'Signature toujours attendue' : 'Signature demandée'} : ${title}`,
    body: `${name} déclare « ${title} » et vous compte parmi les ayants droit. Ouvrez Documents dans Songtally pour vérifier les parts, puis signer ou refuser.`,
  }),
  de: ({ title, name, isReminder }) => ({
    subject: `${isReminder ? 'Ihre Unterschrift fehlt noch' : 'Unterschrift erbeten'}: ${title}`,
    body: `${name} meldet „${title}“ an und hat Sie als beteiligt angegeben. Öffnen Sie in Songtally die Dokumente, um die Anteile zu prüfen und zu unterschreiben oder abzulehnen.`,
  }),
};

export const declinedLetter: Letter<Facts> = {
  en: ({ title, name, reason }) => ({
    subject: `Signature declined: ${title}`,
    body: `${name} declined to sign for “${title}”, so it is a draft again and its documents are void.\n\nReason: ${reason}`,
  }),
  it: ({ title, name, reason }) => ({
    subject: `Firma rifiutata: ${title}`,
    body: `${name} ha rifiutato di firmare per «${title}»: il brano torna in bozza e i suoi documenti sono annullati.\n\nMotivo: ${reason}`,
  }),
  es: ({ title, name, reason }) => ({
    subject: `Firma rechazada: ${title}`,
    body: `${name} ha rechazado firmar «${title}», así que vuelve a ser un borrador y sus documentos quedan anulados.\n\nMotivo: ${reason}`,
  }),
  fr: ({ title, name, reason }) => ({
    subject: `Signature refusée : ${title}`,
    body: `${name} a refusé de signer pour « ${title} ». La chanson redevient un brouillon et ses documents sont annulés.\n\nMotif : ${reason}`,
  }),
  de: ({ title, name, reason }) => ({
    subject: `Unterschrift abgelehnt: ${title}`,
    body: `${name} hat die Unterschrift für „${title}“ abgelehnt. Der Song ist wieder ein Entwurf, seine Dokumente sind ungültig.\n\nGrund: ${reason}`,
  }),
};

export const withdrawnLetter: Letter<Pick<Facts, 'title' | 'name'>> = {
  en: ({ title, name }) => ({
    subject: `Registration withdrawn: ${title}`,
    body: `${name} withdrew “${title}”. Its documents are void, and you need do nothing.`,
  }),
  it: ({ title, name }) => ({
    subject: `Registrazione ritirata: ${title}`,
    body: `${name} ha ritirato «${title}». I suoi documenti sono annullati e non devi fare nulla.`,
  }),
  es: ({ title, name }) => ({
    subject: `Registro retirado: ${title}`,
    body: `${name} ha retirado «${title}». Sus documentos quedan anulados y no tienes que hacer nada.`,
  }),
  fr: ({ title, name }) => ({
    subject: `Déclaration retirée : ${title}`,
    body: `${name} a retiré « ${title} ». Ses documents sont annulés et vous n’avez rien à faire.`,
  }),
  de: ({ title, name }) => ({
    subject: `Anmeldung zurückgezogen: ${title}`,
    body: `${name} hat „${title}“ zurückgezogen. Die Dokumente sind ungültig; Sie müssen nichts tun.`,
  }),
};

export const registeredLetter: Letter<{ title: string; codes: string }> = {
  en: ({ title, codes }) => ({
    subject: `Song registered: ${title}`,
    body: `“${title}” is now registered (${codes}). Its certificate is on the song’s page in Songtally.`,
  }),
  it: ({ title, codes }) => ({
    subject: `Brano registrato: ${title}`,
    body: `Il brano «${title}» è ora registrato (${codes}). Trovi il certificato nella sua pagina in Songtally.`,
  }),
  es: ({ title, codes }) => ({
    subject: `Canción registrada: ${title}`,
    body: `«${title}» ya está registrada (${codes}). Su certificado está en la página de la canción en Songtally.`,
  }),
  fr: ({ title, codes }) => ({
    subject: `Chanson enregistrée : ${title}`,
    body: `« ${title} » est maintenant enregistrée (${codes}). Son certificat se trouve sur sa page dans Songtally.`,
  }),
  de: ({ title, codes }) => ({
    subject: `Song registriert: ${title}`,
    body: `„${title}“ ist jetzt registriert (${codes}). Die Urkunde finden Sie in Songtally auf der Seite des Songs.`,
  }),
};

export const rejectedLetter: Letter<Pick<Facts, 'title' | 'reason'>> = {
  en: ({ title, reason }) => ({
    subject: `Song rejected: ${title}`,
    body: `The society did not register “${title}”. Whoever submitted it can edit it and submit it again.\n\nReason: ${reason}`,
  }),
  it: ({ title, reason }) => ({
    subject: `Brano respinto: ${title}`,
    body: `La società non ha registrato «${title}». Chi lo ha inviato può modificarlo e inviarlo di nuovo.\n\nMotivo: ${reason}`,
  }),
  es: ({ title, reason }) => ({
    subject: `Canción rechazada: ${title}`,
    body: `La sociedad no ha registrado «${title}». Quien la envió puede editarla y enviarla de nuevo.\n\nMotivo: ${reason}`,
  }),
  fr: ({ title, reason }) => ({
    subject: `Chanson rejetée : ${title}`,
    body: `La société n’a pas enregistré « ${title} ». La personne qui l’a soumise peut la modifier et la soumettre à nouveau.\n\nMotif : ${reason}`,
  }),
  de: ({ title, reason }) => ({
    subject: `Song abgelehnt: ${title}`,
    body: `Die Gesellschaft hat „${title}“ nicht registriert. Wer den Song eingereicht hat, kann ihn bearbeiten und erneut einreichen.\n\nGrund: ${reason}`,
  }),
};
