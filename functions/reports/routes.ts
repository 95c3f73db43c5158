import { getBroadcastReport, getOnlineReport, listRanking } from '@domain/calls/reports';
import { remembered } from '../http/remembered';
import { route } from '../http/route';
import { broadcastReport } from './broadcast';
import { onlineReport } from './online';
import { wholeRanking } from './wholeRanking';

export const reportRoutes = [
  route(getBroadcastReport, broadcastReport),
  route(getOnlineReport, onlineReport),
  route(listRanking, wholeRanking),
].map(remembered);
