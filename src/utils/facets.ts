import { xorBy } from 'es-toolkit';
import * as z from 'zod';
import { tagSchema } from '@domain/calls/fields';
import { tagKey, tagLabel } from '@domain/tags';

/** Something that songs are filtered by: a tag, or a party on the song. */
export const facetSchema = z.union([
  tagSchema,
  z.object({ kind: z.literal('party'), id: z.string(), value: z.string() }),
]);
export type Facet = z.infer<typeof facetSchema>;

export const facetKey = (facet: Facet) => (facet.kind === 'party' ? facet.id : tagKey(facet));

export const toggleFacet = (facets: readonly Facet[], facet: Facet) => xorBy(facets, [facet], facetKey);

/** The facets as calls take them. */
export const facetFilter = (facets: readonly Facet[]) => ({
  tag: facets.flatMap((facet) => (facet.kind === 'party' ? [] : tagLabel(facet))),
  party: facets.flatMap((facet) => (facet.kind === 'party' ? facet.id : [])),
});
