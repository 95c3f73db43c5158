import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs the back office's command line against the local backend, in this process and so one at a time. */
export async function runOfficeCommand(...args) {
  const { runOffice } = await import('../../office/cli');
  const { localDeployment } = await import('../../dev/backend/deployment');
  const printed = { stdout: '', stderr: '' };
  const { log, error } = console;
  console.log = (text) => (printed.stdout += `${text}\n`);
  console.error = (text) => (printed.stderr += `${text}\n`);
  try {
    await runOffice(localDeployment, args);
    return { ok: !process.exitCode, ...printed };
  } finally {
    Object.assign(console, { log, error });
    process.exitCode = undefined;
  }
}

/** Runs a command that must succeed, and gives its JSON. */
export async function officeJson(...args) {
  const { ok, stdout, stderr } = await runOfficeCommand(...args, '--json');
  if (!ok) throw new Error(`office ${args.join(' ')}: ${stderr}`);
  return JSON.parse(stdout);
}

export function temporaryFile(name, content) {
  const path = join(mkdtempSync(join(tmpdir(), 'songtally-')), name);
  writeFileSync(path, content);
  return path;
}
