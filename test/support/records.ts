import { listAudit, verifyMember } from '../../domain/calls/office/upkeep';
import { mailsTo } from './mail';
import { office } from './society';

// What a change leaves behind besides its answer.

/** What `verify` finds wrong with a member's data. */
export const differencesOf = async ({ email }) =>
  (await office.send(verifyMember, { member: email })).differences;

/** A member's audit records whose action starts with this text, newest first. */
export const auditOf = async ({ email }, start = '') =>
  (await office.list(listAudit, { member: email })).filter(({ action }) => action.startsWith(start));

/** The mails to a member whose subject has this text. */
export const mailsAbout = async ({ email }, text) =>
  (await mailsTo(email)).filter(({ subject }) => subject.includes(text));
