import { getDashboard, type Dashboard } from '@domain/calls/dashboard';
import { today } from '../backend';
import type { MemberContext } from '../http/callers';
import { rememberAnswer } from '../http/remembered';
import { route } from '../http/route';
import { balanceOf } from '../payments/balance';
import { toLedgerQuery } from '../usages/filter';
import { pageOfUsages } from '../usages/list';
import { topSongsOf } from './topSongs';

const LATEST_USAGES = 3;

async function workOutFigures(context: MemberContext) {
  const everything = await toLedgerQuery(context, {});
  const [topSongs, latest] = await Promise.all([
    topSongsOf(context, everything),
    pageOfUsages(context, everything, LATEST_USAGES),
  ]);
  const { next, ...balance } = balanceOf(everything.ledger, today(context));
  const songCount = context.member.repertoire.listed;
  return { nextPayment: next, ...balance, ...topSongs, latestUsages: latest.items, songCount };
}

/** Documents change without the ledger or the repertoire, so their count is not remembered. */
async function dashboard(context: MemberContext): Promise<Dashboard> {
  const figures = await rememberAnswer(context, getDashboard.path, () => workOutFigures(context));
  return { ...figures, waitingDocumentCount: context.member.waitingDocuments };
}

export const dashboardRoutes = [route(getDashboard, dashboard)];
