import type { Endpoint, EndpointInput, EndpointResponse } from '@salpim/contract/endpoint';
import type { Page } from '@salpim/contract/schemas';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from './queries';

const EMPTY_LIST_POLL_MS = 5000;

export interface ServerList<Item> {
  query: UseQueryResult<Page<Item>>;
  items: Item[];
  pageNumber: number;
  goToPreviousPage?: () => void;
  goToNextPage?: () => void;
}

type ListItem<E extends Endpoint> =
  EndpointResponse<E> extends { items: (infer Item)[] } ? Item : never;

/** Pages through a list endpoint by cursor. A change of `input` returns to the first page. */
export function useServerList<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
): ServerList<ListItem<E>> {
  const inputKey = JSON.stringify(input);
  const [paging, setPaging] = useState({ inputKey, cursors: [] as string[] });
  const { cursors } = paging;
  const setCursors = (nextCursors: string[]) => setPaging({ inputKey, cursors: nextCursors });

  const query = useApiQuery<Endpoint>(
    endpoint,
    { ...input, query: { ...input.query, cursor: cursors.at(-1) } },
    {
      placeholderData: keepPreviousData,
      // Only an empty list polls, because new rows would move the buttons under the pointer.
      refetchInterval: ({ state }) =>
        (state.data as Page<unknown> | undefined)?.items.length === 0 && EMPTY_LIST_POLL_MS,
    },
  ) as UseQueryResult<Page<ListItem<E>>>;
  const currentPage = query.isPlaceholderData ? undefined : query.data;
  const nextCursor = currentPage?.nextCursor;
  const isPageEmptied = cursors.length > 0 && currentPage?.items.length === 0 && !query.isFetching;

  if (paging.inputKey !== inputKey) setCursors([]);
  else if (isPageEmptied) setCursors(cursors.slice(0, -1));

  return {
    query,
    items: query.data?.items ?? [],
    pageNumber: cursors.length + 1,
    goToPreviousPage: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : undefined,
    goToNextPage: nextCursor ? () => setCursors([...cursors, nextCursor]) : undefined,
  };
}
