import type { Endpoint, EndpointResponse, ParsedInput } from '@salpim/contract/endpoint';
import type { User } from '@salpim/contract/user';
import type { Language } from '@salpim/domain/language';
import type { Context } from 'hono';
import type { SerializedJson } from './response';
import type { Services } from './services';

type RequestUser<E extends Endpoint> = E['access'] extends 'public' | 'optional'
  ? User | null
  : User;

export type RouteRequest<E extends Endpoint> = ParsedInput<E> & {
  user: RequestUser<E>;
  language: Language;
  clientAddress: string;
  /** For cookies and upload streams. */
  context: Context;
};

type RouteResult<E extends Endpoint> = EndpointResponse<E> | SerializedJson;

type RouteHandler<E extends Endpoint> = (
  services: Services,
  request: RouteRequest<E>,
) => RouteResult<E> | Promise<RouteResult<E>>;

export interface Route {
  endpoint: Endpoint;
  handle: (services: Services, request: object) => unknown;
}

export function defineRoute<E extends Endpoint>(endpoint: E, handle: RouteHandler<E>): Route {
  return { endpoint, handle: handle as Route['handle'] };
}

export const OK = { ok: true } as const;
