import type { Endpoint, EndpointInput, EndpointResponse } from '@salpim/contract/endpoint';
import {
  MutationCache,
  QueryClient,
  useMutation,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { toast } from 'sonner';
import { callApi } from './api';
import { getErrorMessage } from './errors';
import { useLanguage } from './i18n';

export const API_QUERY_FILTER = { queryKey: ['api'] };

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once with a message instead of pausing.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  // A success changes lists and queue counts, and a refusal often means that they are out of date.
  mutationCache: new MutationCache({
    onSettled: () => void queryClient.invalidateQueries(API_QUERY_FILTER),
  }),
});

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Reads a GET endpoint. It is refetched after every mutation. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & object,
  options?: QueryOptions<EndpointResponse<E>>,
) {
  return useQuery<EndpointResponse<E>>({
    queryKey: [...API_QUERY_FILTER.queryKey, endpoint.path, input, useLanguage()],
    queryFn: ({ signal }) =>
      callApi<Endpoint>(endpoint, { ...input, signal }) as Promise<EndpointResponse<E>>,
    ...options,
  });
}

interface ActionOptions<Variables, Result> {
  submit: (variables: Variables) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** A mutation without a form. A toast reports its outcome. */
export function useApiAction<Variables = void, Result = unknown>({
  submit,
  successMessage,
  onSuccess,
}: ActionOptions<Variables, Result>) {
  return useMutation({
    mutationFn: submit,
    onSuccess: (result) => {
      if (successMessage) toast.success(successMessage);
      onSuccess?.(result);
    },
    onError: (error) => toast.error(getErrorMessage(error)),
  });
}
