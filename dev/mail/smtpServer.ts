import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  date: Date;
}

/** A real SMTP server that passes nothing on. */
export const createCatchingServer = (onMail: (mail: CaughtMail) => void, options?: SMTPServerOptions) =>
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', date = new Date() }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text: text.trim(), date });
        done();
      }, done);
    },
    ...options,
  });
