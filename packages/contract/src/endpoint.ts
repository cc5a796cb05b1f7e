import type { z } from 'zod';
import type { Access } from './access';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` parameters. */
  path: `/v1/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Overrides the default body size limit. */
  maxBodyBytes?: number;
  /** The request body is a file, which the handler reads as a stream. */
  upload?: true;
  response: z.ZodType;
  status?: 200 | 201 | 202;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type InputPart<E, Part extends string> =
  E extends Record<Part, z.ZodType> ? Record<Part, z.input<E[Part]>> : unknown;

type ParsedPart<E, Part extends string> =
  E extends Record<Part, z.ZodType> ? Record<Part, z.output<E[Part]>> : unknown;

/** What a client sends. */
export type EndpointInput<E> = InputPart<E, 'params'> &
  InputPart<E, 'query'> &
  InputPart<E, 'body'>;

/** What a handler receives after validation. */
export type ParsedInput<E> = ParsedPart<E, 'params'> &
  ParsedPart<E, 'query'> &
  ParsedPart<E, 'body'>;

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;
