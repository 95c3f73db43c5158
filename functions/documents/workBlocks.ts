import { pick } from 'es-toolkit';
import { writeDuration } from '@domain/duration';
import { formatsFor } from '@domain/formats';
import type { Locale } from '@domain/locales';
import { groupTotal, SHARE_ROLES, toPercent } from '@domain/shares';
import { songLanguageName } from '@domain/songLanguages';
import { tagsOfKind } from '@domain/tags';
import { facts, heading, smallPrint } from '../pdf/blocks';
import { table } from '../pdf/table';
import type { SongRecord } from '../songs/song';
import { DOCUMENT_WORDING } from './wording';

/** What a document says of a song. */
export const printedWork = (song: SongRecord) =>
  pick(song, [
    'title',
    'altTitle',
    'workCode',
    'iswc',
    'isrcs',
    'durationSec',
    'language',
    'genre',
    'firstTags',
    'attachment',
    'shares',
  ]);
export type PrintedWork = ReturnType<typeof printedWork>;

function shareTables({ shares }: PrintedWork, locale: Locale) {
  const wording = DOCUMENT_WORDING[locale];
  const percent = (hundredths: number) => formatsFor(locale).percent(toPercent(hundredths));
  return SHARE_ROLES.flatMap((role) => {
    const group = shares.filter((share) => share.role === role);
    if (group.length === 0) return [];
    return table({
      columns: [
        { title: wording[role], stretch: 3.5 },
        { title: 'IPI', stretch: 1, isFigure: true },
        { title: wording.share, stretch: 1, isFigure: true },
      ],
      rows: group.map(({ name, memberId, ipiNumber, hundredths }) => [
        memberId ? name : `${name} *`,
        ipiNumber ?? '–',
        percent(hundredths),
      ]),
      total: group.length > 1 ? [wording.total, '', percent(groupTotal(group))] : undefined,
    });
  });
}

export function workBlocks(work: PrintedWork, locale: Locale) {
  const wording = DOCUMENT_WORDING[locale];
  return [
    heading(wording.work),
    facts([
      [wording.title, work.title],
      [wording.altTitle, work.altTitle],
      [wording.workCode, work.workCode],
      ['ISWC', work.iswc],
      [wording.duration, work.durationSec ? writeDuration(work.durationSec) : null],
      [wording.language, work.language && songLanguageName(work.language, locale)],
      [wording.genre, work.genre],
      [wording.album, tagsOfKind(work.firstTags, 'album')[0]?.value],
      [wording.releaseYear, tagsOfKind(work.firstTags, 'year')[0]?.value],
      ['ISRC', work.isrcs.join(', ')],
      [wording.attachment, work.attachment?.fileName],
    ]),
    heading(wording.shares),
    ...shareTables(work, locale),
    ...(work.shares.some(({ memberId }) => !memberId) ? [smallPrint(wording.nonMember)] : []),
  ];
}
