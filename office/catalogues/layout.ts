import Big from 'big.js';
import { MAX_DURATION_SEC, readDuration } from '@domain/duration';
import { identifierKey, readIpi, readIsrc, readIswc } from '@domain/identifiers';
import { LIMITS } from '@domain/limits';
import { WHOLE_SHARE } from '@domain/shares';
import { plainField, required, type Field, type FileLayout } from '../reading/field';
import { asCodes, keywordField, orPlaceholder, textField } from '../reading/fields/text';
import type { Table } from '../reading/table';

/** In hundredths of a percent. A share has no thousands, so a comma or a point can only be decimal. */
const shareField: Field<number> = {
  readerFor(cells, conventions) {
    const plain = (text: string) => text.replace(',', '.');
    // A spreadsheet keeps 50% as 0.5. No group of shares that are all 1% or less could total 100%.
    const areFractions = !cells.some((cell) => String(cell).includes('%') || Number(plain(String(cell))) > 1);
    function readShare(text: string) {
      const [, digits] = /^(\d*\.?\d+(?:e[+-]?\d\d?)?) ?%?$/i.exec(plain(text)) ?? [];
      return digits
        ? Big(digits)
            .times(areFractions ? WHOLE_SHARE : 100)
            .round()
            .toNumber()
        : null;
    }
    return plainField(readShare, 'a percentage').readerFor(cells, conventions);
  },
};

const durationField: Field<number> = {
  readerFor(cells, conventions) {
    // A spreadsheet takes 3:41 for hours and minutes, and adds the seconds.
    const clocked = cells.map(String).filter((text) => /:\d\d:/.test(text));
    const haveGrown =
      clocked.every((text) => text.endsWith(':00')) && clocked.some((text) => parseInt(text) > 1);
    const read = (text: string) =>
      readDuration((haveGrown ? text.replace(/(?<=:\d\d):00$/, '') : text).replace(/\.0$/, ''));
    return plainField(
      read,
      `a duration such as 3:25 or 205, of at most ${MAX_DURATION_SEC} seconds`,
    ).readerFor(cells, conventions);
  },
};

function readIsrcs(text: string) {
  const isrcs = text
    .split(/[;,|/]/)
    .flatMap((some) => identifierKey(some).match(/.{1,12}/g) ?? [])
    .map(readIsrc);
  return isrcs.every((isrc) => isrc !== null) ? isrcs : null;
}

export const CATALOGUE_LAYOUT = {
  fields: {
    work_code: required(asCodes(textField(LIMITS.referenceLength))),
    title: textField(),
    alt_title: orPlaceholder(textField()),
    iswc: orPlaceholder(plainField(readIswc, 'a valid ISWC')),
    isrc: orPlaceholder(plainField(readIsrcs, 'a valid ISRC, or a list of them')),
    duration: orPlaceholder(durationField),
    language: orPlaceholder(textField()),
    genre: orPlaceholder(textField()),
    album: orPlaceholder(textField()),
    release_year: orPlaceholder(plainField((text) => /^(\d{4})(\.0|-\d\d-\d\d)?$/.exec(text)?.[1], 'a year')),
    party: required(textField()),
    ipi: orPlaceholder(asCodes(plainField(readIpi, 'a valid IPI name number'))),
    role: required(
      keywordField('role', {
        author: ['A', 'lyricist', 'autore', 'autor', 'auteur', 'Textdichter'],
        composer: ['C', 'compositore', 'compositor', 'compositeur', 'Komponist'],
        'composer/author': ['CA', 'author/composer'],
        publisher: ['E', 'original publisher', 'editore', 'editor', 'éditeur', 'Verlag'],
      }),
    ),
    share: required(shareField),
  },
  // Only one of a work's rows has to give its title.
  anyOf: [['title']],
} satisfies FileLayout;

export type CatalogueTable = Table<typeof CATALOGUE_LAYOUT.fields>;
