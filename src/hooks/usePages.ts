import { useInfiniteQuery } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { useMemo } from 'react';
import type * as z from 'zod';
import { failureCodeOf } from '@/services/failure';
import { fetchAndSave, savedAnswer } from '@/services/savedAnswers';
import { send } from '@/services/server';
import { toRequest, type Answer, type Call, type Sent } from '@domain/calls/call';
import { useLoaded, type Loaded } from './useLoaded';
import { useWasSeen } from './useWasSeen';

interface AnyPage {
  items: unknown[];
  nextCursor: string | null;
}

/** `data` is the first page's answer, with the items of every page so far. */
export interface Paged<Page> extends Loaded<Page> {
  /** Differs for each filter. */
  listKey: string;
  hasMore: boolean;
  loadMore: () => void;
}

/** A paged list. Its first page is kept on the device, unless it is as fleeting as a search. */
export function usePages<C extends Call<z.ZodType, z.ZodType<AnyPage>>>(
  call: C,
  input: Sent<C> & object,
  { isSaved = true } = {},
) {
  const { path } = toRequest(call, input);
  const saved = once(() => savedAnswer(path, call.output));
  const query = useInfiniteQuery({
    queryKey: ['pages', path],
    queryFn: ({ pageParam: cursor }): Promise<AnyPage> =>
      cursor || !isSaved
        ? send(call, { ...input, cursor: cursor || undefined })
        : fetchAndSave(path, () => send(call, input)),
    ...(!isSaved && { gcTime: 0 }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    initialData() {
      const first = saved()?.answer;
      return first && { pages: [first], pageParams: [''] };
    },
    initialDataUpdatedAt: () => saved()?.fetchedAt,
    enabled: useWasSeen(),
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages && { ...pages[0], items: pages.flatMap(({ items }) => items) }, [pages]);

  async function loadMore() {
    // Asked for during a refresh, the next page would be dropped, and the list would wait at its end for ever.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    const { error } = await query.fetchNextPage({ cancelRefetch: false });
    if (failureCodeOf(error) !== 'stale_cursor') return;
    // The list has changed under its cursor, so the pages on show are fetched again from the top.
    await query.refetch();
    await query.fetchNextPage({ cancelRefetch: false });
  }
  const paging = { hasMore: query.hasNextPage, loadMore: () => query.hasNextPage && void loadMore() };
  return { ...useLoaded(query), ...paging, listKey: path, data } as Paged<Answer<C>>;
}
