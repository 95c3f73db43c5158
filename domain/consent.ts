import type { DocumentKind } from './calls/documents';
import type { Locale } from './locales';

export const DOCUMENT_TITLES: Record<DocumentKind, Record<Locale, string>> = {
  declaration: {
    en: 'Work declaration',
    it: 'Dichiarazione dell’opera',
    es: 'Declaración de obra',
    fr: 'Déclaration d’œuvre',
    de: 'Werkanmeldung',
  },
  confirmation: {
    en: 'Share confirmation',
    it: 'Conferma delle quote',
    es: 'Confirmación de participaciones',
    fr: 'Confirmation des parts',
    de: 'Anteilsbestätigung',
  },
};

/** What a signature agrees to. The screen, the PDF and the signature's record all take it from here. */
export const CONSENT: Record<DocumentKind, Record<Locale, string>> = {
  declaration: {
    en: 'I declare that the details and shares of this work are true and complete, and that I am entitled to register it. I agree that my typed name is my signature.',
    it: 'Dichiaro che i dati e le quote di quest’opera sono veritieri e completi e di avere il diritto di registrarla. Accetto che il nome da me digitato valga come mia firma.',
    es: 'Declaro que los datos y las participaciones de esta obra son veraces y completos, y que tengo derecho a registrarla. Acepto que el nombre que escribo sea mi firma.',
    fr: 'Je déclare que les informations et les parts de cette œuvre sont exactes et complètes, et que j’ai le droit de la déclarer. J’accepte que le nom que je saisis vaille signature.',
    de: 'Ich erkläre, dass die Angaben und Anteile dieses Werks richtig und vollständig sind und dass ich zu seiner Anmeldung berechtigt bin. Mein eingegebener Name gilt als meine Unterschrift.',
  },
  confirmation: {
    en: 'I confirm that the parties and shares in this document are right, and that royalties for this work may be divided by them. I agree that my typed name is my signature.',
    it: 'Confermo che gli aventi diritto e le quote in questo documento sono corretti e che i compensi di quest’opera possono essere ripartiti di conseguenza. Accetto che il nome da me digitato valga come mia firma.',
    es: 'Confirmo que los titulares y las participaciones de este documento son correctos, y que los derechos de esta obra pueden repartirse conforme a ellos. Acepto que el nombre que escribo sea mi firma.',
    fr: 'Je confirme que les ayants droit et les parts de ce document sont exacts, et que les droits de cette œuvre peuvent être répartis en conséquence. J’accepte que le nom que je saisis vaille signature.',
    de: 'Ich bestätige, dass die Beteiligten und Anteile in diesem Dokument richtig sind und die Tantiemen für dieses Werk danach verteilt werden dürfen. Mein eingegebener Name gilt als meine Unterschrift.',
  },
};
