import { dateOf, yearOf } from '../../domain/calendar';
import { movePayment, schedulePayment } from '../../domain/calls/office/payments';
import { importSongs, newMember, office, publishLines } from './society';

export const TODAY = dateOf(new Date());
export const THIS_YEAR = yearOf(TODAY);
export const LAST_YEAR = THIS_YEAR - 1;

/** A member with a one-line statement under each reference: `{ A: 12.5, B: [300, 'JPY'] }`. */
export async function memberWithStatements(amounts, details = {}) {
  const member = await newMember(details);
  const { 'Night Drive': songId } = await importSongs(member, ['Night Drive']);
  const statementIds = {};
  for (const [index, [ref, amount]] of Object.entries(amounts).entries()) {
    const [units, currency = 'EUR'] = [amount].flat();
    const line = { songId, playedAt: '2020-03-04T21:14', count: index + 1, micros: Math.round(units * 1e6) };
    statementIds[ref] = (await publishLines(member, ref, [line], { currency })).id;
  }
  return { ...member, songId, statementIds };
}

export const schedule = (member, ref, statementRefs, terms = {}) =>
  office.send(schedulePayment, { member: member.email, ref, statementRefs, dueDate: '2100-03-31', ...terms });

export const move = (member, ref, name, details = {}) =>
  office.send(movePayment, { member: member.email, ref, move: name, ...details });

/** Takes a payment all the way, to paid unless `ending` is `fail`. */
export async function settle(
  member,
  ref,
  statementRefs,
  { on, ending = 'pay', reason = undefined, ...terms },
) {
  await schedule(member, ref, statementRefs, { dueDate: on, ...terms });
  await move(member, ref, 'process', { on });
  return move(member, ref, ending, { on, reason });
}
