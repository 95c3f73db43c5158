// Runs Expo's command line in one of the entry points' folders, with no call to the outside.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const [folder, ...args] = process.argv.slice(2);
const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
  cwd: folder,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => (process.exitCode = code ?? 1));
