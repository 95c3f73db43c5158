import * as z from 'zod';
import { defineCall } from './call';
import { noFields, tagSchema } from './fields';

/** What the member's songs can be filtered by, each list with those on most songs first. */
export const listFacets = defineCall({
  method: 'GET',
  path: '/facets',
  input: noFields,
  output: z.object({
    tags: z.array(tagSchema.extend({ songs: z.int() })),
    parties: z.array(z.object({ id: z.string(), name: z.string(), songs: z.int() })),
  }),
});
