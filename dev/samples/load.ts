import { dateOf } from '@domain/calendar';
import { addSampleClaims } from './claims';
import { addSamplePayments } from './payments';
import { addSampleRegistrations } from './registrations';
import { foundSociety } from './society';

/** Loads the sample data through the real calls, so that it cannot drift from them. */
export async function loadSamples() {
  const society = await foundSociety(dateOf(new Date()));
  await Promise.all([addSamplePayments(society), addSampleClaims(society)]);
  await addSampleRegistrations(society);
}
