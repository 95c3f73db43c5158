// Bundles the functions with the domain code, so that this folder deploys by itself.
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies, main } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['index.ts'],
  outfile: main,
  external: Object.keys(dependencies),
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
