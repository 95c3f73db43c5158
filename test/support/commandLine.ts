import { execFile } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs the back office's command line against the local backend. */
export const runOfficeCommand = (...args) =>
  new Promise<{ ok: boolean; stdout: string; stderr: string }>((resolve) => {
    execFile(
      'node',
      ['--import', 'tsx', 'dev/office.ts', ...args],
      { maxBuffer: 1 << 26 },
      (error, stdout, stderr) => resolve({ ok: !error, stdout, stderr }),
    );
  });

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
