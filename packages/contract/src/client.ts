import type { Language } from '@salpim/domain/language';
import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint';
import { commonErrors, errorResponseSchema } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** The server responded with an error. `message` is localised and fit to show. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    status: number,
    error: { code: string; message: string; fields?: Record<string, string> },
  ) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields ?? {};
  }
}

/** No response arrived from the server. The request may or may not have been applied. */
export class NetworkError extends Error {
  readonly reason: 'timeout' | 'unreachable';

  constructor(reason: 'timeout' | 'unreachable', cause?: unknown) {
    super(`Request failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

interface ApiClientOptions {
  getBaseUrl: () => string;
  getLanguage: () => Language;
  getAccessToken?: () => string | null;
  /** Renews the access token. Resolves false when the session has ended. */
  refreshSession?: () => Promise<boolean>;
  onApiError?: (error: ApiError) => void;
}

interface CallOptions {
  signal?: AbortSignal;
  /** The request body of an `upload` endpoint. */
  file?: Blob;
}

interface RequestParts extends CallOptions {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | string[] | null | undefined>;
  body?: unknown;
}

export type CallArguments<E> =
  unknown extends EndpointInput<E>
    ? [input?: CallOptions]
    : [input: EndpointInput<E> & CallOptions];

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  ...input: CallArguments<E>
) => Promise<EndpointResponse<E>>;

function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  // Arrays are serialised as comma-separated values.
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

async function fetchJson(url: string, init: RequestInit, timeoutMs: number) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  init.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    // A proxy's error page is not JSON, but its status still applies.
    const body: unknown = response.ok
      ? await response.json()
      : await response.json().catch(() => null);
    return { status: response.status, ok: response.ok, body };
  } catch (error) {
    if (init.signal?.aborted) throw error;
    throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable', error);
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abortRequest);
  }
}

function toApiError(status: number, body: unknown, language: Language): ApiError {
  const parsed = errorResponseSchema.safeParse(body);
  if (parsed.success) return new ApiError(status, parsed.data.error);
  const proxyErrors = [commonErrors.rate_limited, commonErrors.body_too_large];
  const definition =
    proxyErrors.find((error) => error.status === status) ?? commonErrors.service_unavailable;
  return new ApiError(definition.status, { code: definition.code, message: definition[language] });
}

export function createApiClient(options: ApiClientOptions): CallApi {
  let pendingRefresh: Promise<boolean> | undefined;

  function refreshOnce(): Promise<boolean> | undefined {
    pendingRefresh ??= options.refreshSession?.().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  function getToken(endpoint: Endpoint): string | null {
    return endpoint.access === 'public' ? null : (options.getAccessToken?.() ?? null);
  }

  function sendRequest(endpoint: Endpoint, input: RequestParts, token: string | null) {
    const headers: Record<string, string> = { 'Accept-Language': options.getLanguage() };
    if (token) headers.Authorization = `Bearer ${token}`;
    if (input.body !== undefined) headers['Content-Type'] = 'application/json';
    const init = {
      method: endpoint.method,
      headers,
      body: input.file ?? JSON.stringify(input.body),
      signal: input.signal,
    };
    const timeoutMs = endpoint.upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    return fetchJson(options.getBaseUrl() + buildPath(endpoint, input), init, timeoutMs);
  }

  async function callApi(endpoint: Endpoint, input: RequestParts = {}): Promise<unknown> {
    const token = getToken(endpoint);
    let response = await sendRequest(endpoint, input, token);

    if (response.status === 401 && endpoint.access !== 'public') {
      const currentToken = getToken(endpoint);
      const wasRenewedMeanwhile = currentToken !== null && currentToken !== token;
      const isRenewed = wasRenewedMeanwhile || (await refreshOnce());
      if (isRenewed || endpoint.access === 'optional') {
        response = await sendRequest(endpoint, input, getToken(endpoint));
      }
    }
    if (response.ok) return response.body;

    const error = toApiError(response.status, response.body, options.getLanguage());
    options.onApiError?.(error);
    throw error;
  }

  return callApi as CallApi;
}
