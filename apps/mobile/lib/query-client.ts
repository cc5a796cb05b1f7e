import type { Page } from '@salpim/contract/schemas';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from './errors';

export const queryClient = new QueryClient({
  // A failed mutation shows a toast, unless it sets `meta: { handlesErrors: true }`.
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.handlesErrors) showErrorToast(error);
    },
  }),
  // Offline requests fail at once instead of pausing, so that screens can say why.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into `useInfiniteQuery` for an endpoint that pages by cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(page: Page<Item>) => page.nextCursor,
};
