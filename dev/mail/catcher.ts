import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { noop } from 'es-toolkit';
import { HOST } from '../local';
import { MAIL_PORTS } from './addresses';
import { createInbox } from './inbox';
import { createCatchingServer, type CaughtMail } from './smtpServer';

/** Without this file the emulator would ask Google's Secret Manager for the settings. */
function pointFunctionsHere(passwordPage: string) {
  const settings = {
    smtpUrl: `smtp://${HOST}:${MAIL_PORTS.smtp}`,
    from: 'society@songtally.test',
    passwordPage,
  };
  writeFileSync('functions/.secret.local', `MAIL_SETTINGS='${JSON.stringify(settings)}'\n`);
}

const printMail = ({ to, subject, text }: CaughtMail) =>
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  │ ')}`);

/** Starts the local SMTP server and its inbox. */
export async function startMailCatcher(passwordPage: string) {
  const mails: CaughtMail[] = [];
  let printedAfter = Infinity;
  const smtp = createCatchingServer((mail) => {
    mails.push(mail);
    if (mail.date.getTime() > printedAfter) printMail(mail);
  });
  // The emulator ends its workers without closing their connections.
  smtp.on('error', noop);
  const inbox = createInbox(mails).listen(MAIL_PORTS.inbox, HOST);

  async function stop() {
    inbox.close().closeAllConnections();
    await new Promise<void>((closed) => smtp.close(closed));
  }
  try {
    await Promise.all([inbox, smtp.listen(MAIL_PORTS.smtp, HOST)].map((server) => once(server, 'listening')));
  } catch (cause) {
    await stop();
    throw new Error(`Is the local backend running already? ${(cause as Error).message}`, { cause });
  }
  pointFunctionsHere(passwordPage);

  /** A mail is dated when it is queued, so those that the sample data caused are left out. */
  const printFromNowOn = () => void (printedAfter = Date.now());
  return { stop, printFromNowOn };
}
