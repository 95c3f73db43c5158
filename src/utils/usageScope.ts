import { attempt, omit } from 'es-toolkit';
import * as z from 'zod';
import { ALL_TIME } from '@domain/calendar';
import type { Ranking } from '@domain/calls/reports';
import { usageFilterSchema } from '@domain/calls/usages';
import { facetFilter, facetSchema } from './facets';

/** A usage filter as screens hold it and routes carry it: with the names that its chips show. */
const scopeSchema = z.object({
  ...omit(usageFilterSchema.shape, ['tag', 'party']),
  facets: z.array(facetSchema).optional(),
  /** The song's title. */
  title: z.string().optional(),
  statementRef: z.string().optional(),
});
export type UsageScope = z.output<typeof scopeSchema>;

/** The scope of a figure, which is always in one currency. */
export type FigureScope = UsageScope & { currency: string };

export const scopePeriod = ({ from, to }: UsageScope) =>
  from || to ? { from: from ?? ALL_TIME.from, to: to ?? ALL_TIME.to } : undefined;

export function scopeFilter({ facets = [], title, statementRef, ...filter }: UsageScope) {
  return { ...filter, ...facetFilter(facets) };
}

/** Names every field, so that setting these params also clears those that the scope leaves out. */
export function scopeParams(scope: UsageScope) {
  const fields = { ...scope, facets: scope.facets?.length ? JSON.stringify(scope.facets) : undefined };
  return Object.fromEntries(scopeSchema.keyof().options.map((name) => [name, fields[name]]));
}

/** Null where a link's params make no filter. */
export function readScope({ facets, ...params }: Record<string, unknown>): UsageScope | null {
  const [, scope] = attempt(() =>
    scopeSchema.parse({
      ...params,
      facets: typeof facets === 'string' ? (JSON.parse(facets) as unknown) : [],
    }),
  );
  return scope;
}

export const usagesLink = (scope: UsageScope) => ({ pathname: '/usages', params: scopeParams(scope) });

export const rankingLink = (by: Ranking, scope: UsageScope) => ({
  pathname: '/ranking/[by]',
  params: { ...scopeParams(scope), by },
});
