import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../local';

const WORK_FOLDER = resolve('.local/emulators');
const LOG_FILE = resolve(WORK_FOLDER, 'output.log');

/** The Firebase CLI fetches a message of the day, unless its settings say that it just has. */
function offlineCliSettings() {
  mkdirSync(resolve(WORK_FOLDER, 'configstore'), { recursive: true });
  const settings = JSON.stringify({ motd: { fetched: Date.now() } });
  writeFileSync(resolve(WORK_FOLDER, 'configstore/firebase-tools.json'), settings);
  return { XDG_CONFIG_HOME: WORK_FOLDER, NO_UPDATE_NOTIFIER: '1', METADATA_SERVER_DETECTION: 'none' };
}

/** Starts the Auth, Firestore and Functions emulators, and gives the function that stops them. */
export async function startEmulators(config: string): Promise<() => Promise<void>> {
  const options = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    resolve(config),
  ];
  const cli = spawn('firebase', ['emulators:start', ...options], {
    // Each parallel call gets a process of its own, which is slow to start.
    env: { ...process.env, ...offlineCliSettings(), FUNCTIONS_EMULATOR_PARALLEL: '3' },
    cwd: WORK_FOLDER,
    stdio: ['ignore', 'pipe', 'inherit'],
    // Ctrl-C reaches it through `stop` alone: a second signal would cut its clean-up short.
    detached: true,
  });
  const ended = once(cli, 'exit');
  cli.stdout.pipe(createWriteStream(LOG_FILE));

  await new Promise<void>((ready, fail) => {
    let lastLine = '';
    createInterface(cli.stdout).on('line', (line) => {
      lastLine = line.trim() || lastLine;
      if (line.includes('All emulators ready')) ready();
      // A caller is only told that the server failed.
      if (line.includes('"severity":"ERROR"')) console.error(line);
    });
    ended.then(
      () => fail(new Error(`The emulators did not start. ${lastLine}\nTheir output is in ${LOG_FILE}.`)),
      () => fail(new Error('The Firebase CLI was not found. The README lists what to have first.')),
    );
  });

  return async () => {
    cli.kill('SIGINT');
    await ended;
  };
}
