import { dateOf } from '@domain/calendar';
import { API_URL } from '../local';
import { addSampleClaims } from './claims';
import { addSamplePayments } from './payments';
import { addSampleRegistrations } from './registrations';
import { foundSociety } from './society';

/**
 * Loads the sample data through the real calls, so that it cannot drift from them. They go one at a time, as the
 * emulator is slow to start a process for each parallel one. That of `api` is started ahead of its use.
 */
export async function loadSamples() {
  const [society] = await Promise.all([foundSociety(dateOf(new Date())), fetch(API_URL, { method: 'HEAD' })]);
  await addSamplePayments(society);
  await addSampleClaims(society);
  await addSampleRegistrations(society);
}
