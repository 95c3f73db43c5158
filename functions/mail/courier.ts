interface OutgoingMail {
  /** The same on every attempt, so that a mailbox can tell a repeat. */
  id: string;
  to: string;
  subject: string;
  text: string;
  date: Date;
}

/** How mail leaves the backend. */
export interface Courier {
  /** Gives `refused` where the server turns the recipient down for good. Any other failure is thrown. */
  send: (mail: OutgoingMail) => Promise<'sent' | 'refused'>;
  /** Where password links lead, if not to Firebase's own page. */
  passwordPage?: string;
}
