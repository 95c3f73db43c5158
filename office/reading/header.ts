import { maxBy, sum } from 'es-toolkit';
import { Refusal } from '@domain/refusal';
import { foldText } from '@domain/text';
import { quoted } from './faults';
import type { Cell, FileLayout } from './field';
import { wordKey } from './fields/text';
import { FILE_LIMITS } from './limits';
import type { SourceProfile } from './profile';

const HEADINGS_SHOWN = 60;

/** `Net (%)` and `Net (€)` are other columns than `Net ($)`. */
const keyWithUnit = (heading: string) => wordKey(heading) + heading.replace(/[^%\p{Sc}]/gu, '');

const positionsOf = (row: readonly Cell[], heading: string, keyOf: (text: string) => string) =>
  row.flatMap((cell, position) => (cell !== '' && keyOf(String(cell)) === keyOf(heading) ? position : []));

/** Knows a layout's header when it sees it: the first row that has every column that is needed. */
export function createHeaderFinder({ fields, anyOf = [] }: FileLayout, { map, set }: SourceProfile) {
  const names = Object.keys(fields).filter((name) => !(name in set));
  const needs = [
    ...anyOf.filter((choices) => choices.every((name) => names.includes(name) && !(name in map))),
    ...names.filter((name) => fields[name]!.required || name in map).map((name) => [name]),
  ];
  const headingOf = (name: string) => map[name] ?? name;
  const mappedHeadings = Object.values(map).map(foldText);

  function columnsFor(name: string, row: readonly Cell[]) {
    const heading = headingOf(name);
    const exact = positionsOf(row, heading, foldText);
    const looseKey = name in map ? keyWithUnit : wordKey;
    const found = exact.length > 0 ? exact : positionsOf(row, heading, looseKey);
    return name in map ? found : found.filter((at) => !mappedHeadings.includes(foldText(String(row[at]))));
  }

  const unmetBy = (row: readonly Cell[]) =>
    needs.filter((choices) => choices.every((name) => columnsFor(name, row).length === 0));

  const topOf = <Row>(rows: readonly Row[]) => rows.slice(0, FILE_LIMITS.rowsAboveHeader + 1);

  return {
    /** The header's place among lines that are not yet split into cells, or −1. */
    amongLines: (lines: readonly string[]) =>
      topOf(lines)
        .map(wordKey)
        .findIndex((line) =>
          needs.every((choices) => choices.some((name) => line.includes(wordKey(headingOf(name))))),
        ),

    /** The header's place among a file's first rows, or −1. */
    amongRows: (rows: readonly Cell[][]) => topOf(rows).findIndex((row) => unmetBy(row).length === 0),

    /** Where each field that the header has stands in it. */
    positionsIn(header: readonly Cell[]) {
      return names.flatMap((name) => {
        const [position, second] = columnsFor(name, header);
        if (second === undefined)
          return position === undefined ? [] : { name, position, heading: String(header[position]) };
        const both = `Columns ${position! + 1} and ${second + 1} are both called ${quoted(headingOf(name))}`;
        throw new Refusal('invalid', `${both}. Rename the one that is not to be read.`);
      });
    },

    /** Says what the row that comes closest to a header lacks. */
    refusalOf(rows: readonly Cell[][]) {
      const filled = topOf(rows).map((row) => row.filter((cell) => cell !== ''));
      const closest = maxBy(
        filled.filter((row) => row.length > 0),
        (row) => row.length + sum(names.map((name) => columnsFor(name, row).length)),
      );
      if (!closest) return new Refusal('invalid', 'The file is empty.');
      const lacking = unmetBy(closest).map((choices) => choices.map(headingOf).map(quoted).join(' or '));
      const advice = [
        `The file has no column ${lacking.join(', no ')}.`,
        `Its columns seem to be ${closest.slice(0, HEADINGS_SHOWN).map(quoted).join(', ')}.`,
        'Name a column with --map FIELD=COLUMN, or give every line one value with --set FIELD=VALUE.',
      ];
      return new Refusal('invalid', advice.join('\n'));
    },
  };
}

export type HeaderFinder = ReturnType<typeof createHeaderFinder>;
