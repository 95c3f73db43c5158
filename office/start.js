// Runs the entry point named first from a bundle, which starts in half the time that its sources do.
const { readdirSync, renameSync, statSync } = require('node:fs');
const { dirname, join, resolve } = require('node:path');

const [entry] = process.argv.splice(2, 1);
const bundle = resolve('.local/bundles', `${entry}.cjs`);

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.ctimeMs ?? 0;
const filesIn = (folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name));

const sources = ['node_modules/.package-lock.json', ...['office', 'domain', dirname(entry)].flatMap(filesIn)];
if (Math.max(...sources.map(changedAt)) >= changedAt(bundle)) {
  // Another command may be starting at the same moment, and must not find half a bundle.
  const unfinished = `${bundle}.${process.pid}`;
  require('esbuild').buildSync({
    entryPoints: [entry],
    outfile: unfinished,
    external: ['firebase', 'firebase-admin', 'read-excel-file'],
    bundle: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
  });
  renameSync(unfinished, bundle);
}
require(bundle);
