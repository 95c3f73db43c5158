import type { SampleSociety } from './society';

export async function addSampleRegistrations(_society: SampleSociety) {}
