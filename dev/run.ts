// Runs the local backend: around a command where one is given, otherwise until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { localAuth } from './backend/deployment';
import { startEmulators } from './backend/emulators';
import { PORTS } from './local';
import { SAMPLE_MEMBERS, SAMPLE_OPERATOR, SAMPLE_PASSWORD } from './logins';
import { INBOX_URL } from './mail/addresses';
import { startMailCatcher } from './mail/catcher';
import { loadSamples } from './samples/load';

const { values, positionals } = parseArgs({
  options: {
    samples: { type: 'boolean' },
    config: { type: 'string', default: 'firebase.json' },
    'password-page': { type: 'string', default: `http://localhost:${PORTS.app}/set-password` },
  },
  allowPositionals: true,
});
const interruption = new AbortController();
const interrupted = once(interruption.signal, 'abort');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => interruption.abort());

async function addSampleOperator() {
  const auth = await localAuth();
  const { uid } = await auth.createUser(SAMPLE_OPERATOR);
  await auth.setCustomUserClaims(uid, { operator: true });
}

function printLogins() {
  console.log(`\nSample logins, all with the password ${SAMPLE_PASSWORD}:`);
  for (const { email, name } of Object.values(SAMPLE_MEMBERS)) console.log(`  ${email.padEnd(26)}${name}`);
}

async function runCommand([command, ...args]: string[]) {
  if (!command || interruption.signal.aborted) return interrupted;
  const child = spawn(command, args, { stdio: 'inherit' });
  void interrupted.then(() => child.kill('SIGINT'));
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  process.exitCode = exitCode ?? 1;
}

async function run() {
  const stops: (() => Promise<void>)[] = [];
  try {
    console.log('Starting the local backend…');
    const mail = await startMailCatcher(values['password-page']);
    stops.push(mail.stop);
    stops.push(await startEmulators(values.config));
    await addSampleOperator();
    if (values.samples) {
      await loadSamples();
      printLogins();
    }
    if (values.samples || positionals.length === 0) {
      mail.printFromNowOn();
      console.log(`\nMail is caught at ${INBOX_URL}\n`);
    }
    console.log('Backend ready');
    await runCommand(positionals);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  } finally {
    for (const stop of stops.reverse()) await stop();
  }
}

void run();
