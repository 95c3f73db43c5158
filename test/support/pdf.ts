import { execFileSync } from 'node:child_process';

// PDF.js runs only as a real ES module, so it gets a process of its own.
const READER = `
  import { readFileSync } from 'node:fs';
  import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
  const pdf = await getDocument({ data: new Uint8Array(readFileSync(0)), verbosity: 0 }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    console.log(items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join(''));
  }`;

/** What a PDF says: a line for each page, with every kind and run of space as one plain space. */
export const pdfText = (bytes) =>
  execFileSync('node', ['--input-type=module', '--eval', READER], {
    input: bytes,
    encoding: 'utf8',
    stdio: 'pipe',
  })
    .replace(/[^\S\n]+/g, ' ')
    .trim();
