import type { SampleSociety } from './society';

export async function addSampleClaims(_society: SampleSociety) {}
