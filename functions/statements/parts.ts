import type { Received } from '@domain/calls/call';
import type { StatementPart, uploadStatementPart } from '@domain/calls/office/statements';
import { LIMITS } from '@domain/limits';
import { toStamp } from '@domain/playTime';
import { Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { joinLines, lineCount, toIntegers, type Lines } from '../ledger/lines';
import { chooseSpellings, sourceKey, sourceReader } from '../ledger/source';
import { findMember, type Member } from '../members/member';
import { readRepertoire } from '../repertoire/snapshot';
import { isWaitingPack } from '../storage/packs';
import { readValue, writeValues } from '../storage/values';

const partLabel = (member: Member) => ({ ownerId: member.id, purpose: 'statement part' });

async function toLines(backend: Backend, member: Member, part: StatementPart): Promise<Lines> {
  const listed = (await readRepertoire(backend, member)).filter((row) => row.listed);
  const numberOf = new Map(listed.map(({ songId, number }) => [songId, number]));
  const numbers = part.songIds.map((songId) => {
    const number = numberOf.get(songId);
    if (number === undefined)
      throw new Refusal('invalid', `${member.email} has no song with the id ${songId}.`);
    return number;
  });
  // A line gets its statement and its ordinal when all the parts are together.
  const undecided = new Int32Array(part.song.length);
  return {
    statementIds: [''],
    statement: undecided,
    ordinal: undecided,
    sourceKeys: part.sources.map(sourceKey),
    source: toIntegers(part.source),
    stamp: toIntegers(part.playedAt.map(toStamp)),
    song: toIntegers(part.song.map((index) => numbers[index]!)),
    count: toIntegers(part.count),
    micros: toIntegers(part.micros),
  };
}

export async function storePart(backend: Backend, input: Received<typeof uploadStatementPart>) {
  const member = await findMember(backend, input.member);
  const lines = await toLines(backend, member, input.part);
  return { partId: await writeValues(backend, partLabel(member), { lines }) };
}

async function readParts(backend: Backend, member: Member, partIds: readonly string[], room: number) {
  if (new Set(partIds).size < partIds.length) throw new Refusal('invalid', 'partIds: names a part twice');
  const parts: Lines[] = [];
  for (const packId of partIds) {
    if (!(await isWaitingPack(backend, packId, partLabel(member)))) {
      throw new Refusal('not_found', `Part ${packId} has expired, or was not sent for this member.`);
    }
    const lines = await readValue<Lines>(backend, { packId, name: 'lines' });
    room -= lineCount(lines);
    if (room < 0)
      throw new Refusal('too_large', `A statement can have at most ${LIMITS.linesPerStatement} lines.`);
    parts.push(lines);
  }
  return parts;
}

/** Joins the parts that were sent ahead and the last one, with one spelling for each name. */
export async function assembleLines(
  backend: Backend,
  member: Member,
  { partIds, part }: { partIds: string[]; part?: StatementPart },
): Promise<Lines> {
  const room = LIMITS.linesPerStatement - (part?.song.length ?? 0);
  const parts = await readParts(backend, member, partIds, room);
  if (part) parts.push(await toLines(backend, member, part));
  if (parts.length === 0) throw new Refusal('invalid', 'A statement needs at least one line.');

  const joined = joinLines(parts);
  if (joined.sourceKeys.length > LIMITS.sourcesPerStatement) {
    const limit = `${LIMITS.sourcesPerStatement} combinations of channel, show and country`;
    throw new Refusal('too_large', `A statement can have at most ${limit}.`);
  }
  const spellings = chooseSpellings(joined.sourceKeys);
  if (spellings.length === 0) return joined;
  return joinLines([
    { ...joined, sourceKeys: joined.sourceKeys.map(sourceReader(spellings)).map(sourceKey) },
  ]);
}
