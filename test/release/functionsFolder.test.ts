import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const copy = mkdtempSync(join(tmpdir(), 'songtally-'));

afterAll(() => rmSync(copy, { recursive: true }));

it("the functions' folder installs and loads outside the repository", () => {
  execFileSync('npm', ['run', 'build:functions']);
  for (const path of ['package.json', 'lib'])
    cpSync(join('functions', path), join(copy, path), { recursive: true });
  execFileSync('npm', ['install', '--omit=dev'], { cwd: copy, stdio: 'pipe' });

  const names = execFileSync('node', ['--print', "Object.keys(require('./')).join()"], {
    cwd: copy,
    encoding: 'utf8',
  });
  expect(names.trim()).toBe('api,office,retryMail,sendMail');
}, 600_000);
