import { compact, groupBy, range, uniq } from 'es-toolkit';
import { ISRCS_PER_WORK, type ImportedWork } from '@domain/calls/office/catalogue';
import { identifierKey } from '@domain/identifiers';
import { LIMITS } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { groupTotal, importShareProblems, SHARE_PROBLEMS, toPercent, type ShareRole } from '@domain/shares';
import { describeTagProblem, reviewTags, tagsOfKind, type Tag } from '@domain/tags';
import { foldText } from '@domain/text';
import { counted } from '../output';
import type { Column } from '../reading/column';
import type { ReadingOptions } from '../reading/options';
import { readTable } from '../reading/table';
import { CATALOGUE_LAYOUT, type CatalogueTable } from './layout';

/** The rows that have one work code. */
type Rows = [number, ...number[]];

const valuesIn = <Value>(column: Column<Value>, rows: Rows) => compact(rows.map(column.at));

function sharesOf({ columns, fault }: CatalogueTable, rows: Rows): ImportedWork['shares'] {
  const { party, ipi, role, share, isrc } = columns;
  if (rows.some((row) => [party, ipi, role, share].some(({ at }) => at(row) === undefined))) return [];

  // A file with a row for each recording repeats the shares under each ISRC.
  const recordingOf = new Map<string, unknown>();
  const claims = rows.flatMap((row) => {
    const [name, ipiNumber, hundredths] = [party.at(row)!, ipi.at(row) ?? undefined, share.at(row)!];
    const partyKey = ipiNumber ?? foldText(name);
    const key = [partyKey, role.at(row), hundredths].join();
    if (!recordingOf.has(key)) recordingOf.set(key, isrc.cellAt(row));
    if (recordingOf.get(key) !== isrc.cellAt(row)) return [];
    return role
      .at(row)!
      .split('/')
      .map((one) => ({ name, ipiNumber, partyKey, hundredths, role: one as ShareRole }));
  });

  for (const problem of importShareProblems(claims)) {
    const total = toPercent(groupTotal(claims.filter((claim) => claim.role === problem.role)));
    const value = `${columns.work_code.at(rows[0])}${problem.role ? `: ${problem.role}s have ${total}%` : ''}`;
    const first = rows.find((row) => role.at(row)!.includes(problem.role ?? ''))!;
    fault(first, SHARE_PROBLEMS[problem.code], { column: share, value });
  }
  return claims.map(({ partyKey, hundredths, ...claim }) => ({ ...claim, percent: toPercent(hundredths) }));
}

function tagsOf({ columns, fault }: CatalogueTable, rows: Rows) {
  const genres = valuesIn(columns.genre, rows).flatMap((cell) => compact(cell.split(/ ?[;|] ?/)));
  const typed: Tag[] = [
    ...valuesIn(columns.album, rows)
      .slice(0, 1)
      .map((value) => ({ kind: 'album' as const, value })),
    ...genres.map((value) => ({ kind: 'genre' as const, value })),
    ...valuesIn(columns.release_year, rows)
      .slice(0, 1)
      .map((value) => ({ kind: 'year' as const, value })),
  ];
  const { tags, problems } = reviewTags(typed, new Date().getUTCFullYear());
  for (const problem of problems) {
    const column = problem.kind === 'year' ? columns.release_year : columns.genre;
    fault(rows.find(column.at)!, describeTagProblem(problem), { column });
  }
  return tags;
}

function workOf(table: CatalogueTable, rows: Rows): ImportedWork {
  const { columns, fault } = table;
  /** Rows that differ in this are two works under one code. */
  function agreed(column: Column<string | null>) {
    const [first = ''] = valuesIn(column, rows);
    for (const row of rows.filter((other) => foldText(column.at(other) ?? first) !== foldText(first))) {
      fault(row, 'not as in an earlier line with the same work code', { column });
    }
    return first;
  }
  if (rows.every((row) => columns.title.at(row) === null)) fault(rows[0], 'empty', { column: columns.title });
  const isrcs = uniq(valuesIn(columns.isrc, rows).flat());
  if (isrcs.length > ISRCS_PER_WORK)
    fault(rows[0], `over ${ISRCS_PER_WORK} for one work`, { column: columns.isrc });
  const tags = tagsOf(table, rows);
  return {
    workCode: columns.work_code.at(rows[0])!,
    title: agreed(columns.title),
    altTitle: valuesIn(columns.alt_title, rows)[0],
    iswc: agreed(columns.iswc) || undefined,
    isrcs,
    durationSec: valuesIn(columns.duration, rows)[0],
    language: valuesIn(columns.language, rows)[0],
    genre: tagsOfKind(tags, 'genre')[0]?.value,
    tags,
    shares: sharesOf(table, rows),
  };
}

/** Reads a catalogue, a row a share, as works, or refuses it with all its faults. */
export async function readCatalogue(path: string, options: ReadingOptions) {
  const table = await readTable(path, CATALOGUE_LAYOUT, options);
  const { work_code: codes, iswc: iswcs } = table.columns;
  const groups = Object.values(
    groupBy(range(table.length).filter(codes.at), (row) => `work ${identifierKey(codes.at(row)!)}`),
  ) as Rows[];
  if (groups.length > LIMITS.songsPerMember) {
    const limit = counted(LIMITS.songsPerMember, 'song');
    throw new Refusal(
      'too_large',
      `The file has ${counted(groups.length, 'work')}. A member can have ${limit}.`,
    );
  }

  const taken = new Set<string | undefined>();
  const works = groups.map((rows) => {
    const work = workOf(table, rows);
    if (work.iswc && taken.has(work.iswc))
      table.fault(rows.find(iswcs.at)!, 'also given to an earlier work', { column: iswcs });
    taken.add(work.iswc);
    return work;
  });
  table.refuseIfFaulty();
  return works;
}
