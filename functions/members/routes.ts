import { getAccount, requestPasswordLink, updateAccount } from '@domain/calls/account';
import { addMember, listMembers, updateMember } from '@domain/calls/office/members';
import type { MemberContext } from '../http/callers';
import { route } from '../http/route';
import { memberDirectory } from './directory';
import { enrolMember } from './enrol';
import { memberDocument } from './member';
import { mailPasswordLink } from './passwordReset';
import { reviseMember } from './revise';

export const accountRoutes = [
  route(getAccount, ({ member }: MemberContext) => getAccount.output.parse(member)),
  route(updateAccount, async (context: MemberContext, changes) => {
    await memberDocument(context, context.member.id).set(changes, { merge: true });
    return getAccount.output.parse({ ...context.member, ...changes });
  }),
];

export const memberOfficeRoutes = [
  route(addMember, enrolMember),
  route(listMembers, memberDirectory),
  route(updateMember, reviseMember),
];

export const openRoutes = [route(requestPasswordLink, mailPasswordLink)];
