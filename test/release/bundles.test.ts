import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = '.local/release/bundles';

function sourcesOf(platform) {
  const folder = `${FOLDER}/_expo/static/js/${platform}`;
  const [map] = readdirSync(folder).filter((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));
}

beforeAll(() => {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--no-bytecode'];
  execFileSync('node', ['dev/expo.mjs', '.', 'export', ...options, '--output-dir', FOLDER]);
}, 900_000);

it.each(['ios', 'android'])(
  'the %s bundle has the real device parts, and only the app and the domain',
  (platform) => {
    const { sources, sourcesContent } = sourcesOf(platform);
    const own = sources.filter((source) => source.startsWith('/') && !source.startsWith('/node_modules/'));

    expect(own).toContain('/src/device/phone/parts.ts');
    expect(
      own.filter((source) => !/^\/(src\/|domain\/|index\.ts$)/.test(source) || source.includes('__tests__')),
    ).toEqual([]);
    expect(
      sources.filter((_, index) => /demo-songtally|songtally\.test/.test(sourcesContent[index])),
    ).toEqual([]);
  },
);
