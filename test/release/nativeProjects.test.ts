import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Prebuild rewrites package.json, so it works on a copy.
const copy = mkdtempSync(join(tmpdir(), 'songtally-'));
const generated = (path) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const path of ['package.json', 'app.config.js', 'src/assets']) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  execFileSync('node', ['dev/expo.mjs', copy, 'prebuild', '--no-install'], { stdio: 'pipe' });
});
afterAll(() => rmSync(copy, { recursive: true }));

it('iOS explains Face ID, asks for nothing else and keeps the cache out of backups', () => {
  const plist = generated('ios/Songtally/Info.plist');
  expect(plist).toMatch(/NSFaceIDUsageDescription<\/key>\s*<string>Songtally uses Face ID/);
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  // The second is the development build's, and a build step takes it out of a release.
  expect(generated('ios/Songtally.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

it('Android has only the permissions that the app uses, and no backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const granted = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ];
  expect(granted.map(([, name]) => name)).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
});
