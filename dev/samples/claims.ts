import { shiftMonth } from '@domain/calendar';
import { fileClaim } from '@domain/calls/claims';
import { answerClaim } from '@domain/calls/office/claims';
import { localOffice } from '../backend/memberClient';
import type { SampleSociety } from './society';

const CLAIMS = [
  {
    monthsAgo: 9,
    play: { channel: 'Radio Campus Lyon', country: 'FR', dayAndTime: '03T18:40' },
    verdict: {
      status: 'declined',
      answer: 'This station pays a flat fee and sends no logs, so its plays are not paid one by one.',
    },
  },
  {
    monthsAgo: 7,
    play: { channel: 'Canal Litoral', country: 'ES', dayAndTime: '21T22:05' },
    verdict: {
      status: 'accepted',
      answer: 'The broadcaster has confirmed the play. It will be in your next statement.',
    },
  },
  { monthsAgo: 5, play: { channel: 'Radio Laguna', country: 'IT', dayAndTime: '14T08:25' }, verdict: null },
] as const;

export async function addSampleClaims({ today, writer }: SampleSociety) {
  for (const [rank, { monthsAgo, play, verdict }] of CLAIMS.entries()) {
    const { dayAndTime, ...place } = play;
    const playedAt = `${shiftMonth(today, -monthsAgo)}-${dayAndTime}`;
    const { id } = await writer.send(fileClaim, { ...place, playedAt, songId: writer.songs[rank]!.id });
    if (verdict) await localOffice.send(answerClaim, { id, ...verdict });
  }
}
