import type { Page } from '@salpim/contract/schemas';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { API_QUERY_FILTER, queryClient } from '../../lib/queries';
import { useTextParam } from '../../lib/search-params';
import { useHasTwoPanes } from './use-has-two-panes';

/** Nothing stays cached after use, so a form never starts from an outdated version. */
export const QUEUE_QUERY_OPTIONS = { gcTime: 0, refetchInterval: 20_000 };

/** The next page loads once the selection is within this many items of the end. */
const PREFETCH_DISTANCE = 5;

interface WorkQueueOptions<Item> {
  /** Identifies the list and its filters. It must not change while the queue is mounted. */
  queueKey: string;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
}

/** A list that is worked through one item at a time, across pages. */
export function useWorkQueue<Item extends { id: string }>({
  queueKey,
  fetchPage,
}: WorkQueueOptions<Item>) {
  const queryKey = [...API_QUERY_FILTER.queryKey, 'queue', queueKey];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...QUEUE_QUERY_OPTIONS,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  // The URL updates asynchronously, so state leads: the next keystroke must reach the next item.
  const [idParam, setIdParam] = useTextParam('id');
  const [selectedId, selectItem] = useState(idParam);
  const updateUrl = useEffectEvent(setIdParam);
  useEffect(() => updateUrl(selectedId), [selectedId]);

  const hasTwoPanes = useHasTwoPanes();
  if (hasTwoPanes && !selectedId && items[0]) selectItem(items[0].id);

  // An item that a colleague handled leaves the list but stays selected, at index -1.
  const selectedIndex = items.findIndex((item) => item.id === selectedId);
  const previousId = items[selectedIndex - 1]?.id;
  const nextId = items[selectedIndex + 1]?.id;

  const { fetchNextPage } = query;
  const isNearEnd = items.length - selectedIndex <= PREFETCH_DISTANCE;
  const needsNextPage = isNearEnd && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  /** Removes the selected item and selects the next, or the first skipped one after the last. */
  function completeItem() {
    const isRemaining = (item: Item) => item.id !== selectedId;
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isRemaining) })),
        },
    );
    const followingId = nextId ?? items.find(isRemaining)?.id;
    selectItem((currentId) => (currentId === selectedId ? followingId : currentId));
  }

  return { query, items, selectedId, previousId, nextId, selectItem, completeItem };
}

export type WorkQueue<Item extends { id: string }> = ReturnType<typeof useWorkQueue<Item>>;
