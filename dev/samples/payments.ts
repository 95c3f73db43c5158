import type { SampleSociety } from './society';

export async function addSamplePayments(_society: SampleSociety) {}
