import { getAccount, updateAccount } from '@domain/calls/account';
import { addMember } from '@domain/calls/office/members';
import type { MemberContext } from '../http/callers';
import { route } from '../http/route';
import { enrolMember } from './enrol';
import { memberDocument } from './member';

export const accountRoutes = [
  route(getAccount, ({ member }: MemberContext) => getAccount.output.parse(member)),
  route(updateAccount, async (context: MemberContext, changes) => {
    await memberDocument(context, context.member.id).set(changes, { merge: true });
    return getAccount.output.parse({ ...context.member, ...changes });
  }),
];

export const memberOfficeRoutes = [route(addMember, enrolMember)];

export const openRoutes = [];
