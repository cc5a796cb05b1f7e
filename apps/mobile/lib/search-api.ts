import type { CallArguments } from '@salpim/contract/client';
import type { Endpoint, EndpointResponse } from '@salpim/contract/endpoint';
import { callApi } from './api';

/**
 * Returns a function that calls a search endpoint. When the endpoint's contract refuses the text in
 * `q`, as it does over-long text, the function resolves `emptyResponse` without a request.
 */
export function createSearchCall<E extends Endpoint>(
  endpoint: E,
  emptyResponse: EndpointResponse<E>,
) {
  return (...callArguments: CallArguments<E>): Promise<EndpointResponse<E>> => {
    const { query } = callArguments[0] as { query: unknown };
    const issues = endpoint.query?.safeParse(query).error?.issues ?? [];
    return issues.some(({ path }) => path[0] === 'q')
      ? Promise.resolve(emptyResponse)
      : callApi(endpoint, ...callArguments);
  };
}
