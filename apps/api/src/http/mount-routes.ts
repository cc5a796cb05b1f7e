import type { HttpBindings } from '@hono/node-server';
import { commonErrors } from '@salpim/contract/errors';
import type { Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import proxyAddr from 'proxy-addr';
import { HttpError } from '../common/http-error';
import { WRITE_LIMIT } from '../common/rate-limiter';
import { createCompressedJsonResponse, getRequestLanguage } from '../common/response';
import type { Route } from '../common/route';
import type { Services } from '../common/services';
import { authorizeRequest } from './authorize';
import { parseRequestInput } from './request-input';

export interface HttpEnv {
  Bindings: HttpBindings;
}

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

function createBodyLimit(maxSize = DEFAULT_MAX_BODY_BYTES) {
  return bodyLimit({
    maxSize,
    onError: (context) => {
      // The unread body makes the connection unusable for another request.
      context.header('Connection', 'close');
      throw new HttpError(commonErrors.body_too_large);
    },
  });
}

export function mountRoutes(hono: Hono<HttpEnv>, services: Services, routes: Route[]): void {
  const { rateLimiter, settings, logger } = services;
  const isTrustedProxy = proxyAddr.compile(settings.TRUSTED_PROXIES);

  async function handleRequest({ endpoint, handle }: Route, context: Context<HttpEnv>) {
    const startTime = performance.now();
    const clientAddress = proxyAddr(context.env.incoming, isTrustedProxy);
    const language = getRequestLanguage(context);
    const isRead = endpoint.method === 'GET';

    if (isRead || endpoint.access === 'public') await rateLimiter.consumeRead(clientAddress);
    const user = await authorizeRequest(
      services,
      endpoint.access,
      context.req.header('Authorization'),
    );
    const input = await parseRequestInput(context, endpoint, language);
    if (user && !isRead) await rateLimiter.consumeShared(WRITE_LIMIT, user.id);

    const body = await handle(services, { ...input, user, language, clientAddress, context });
    const status = endpoint.status ?? 200;
    // The path template is logged, because the URL holds coordinates and search text.
    logger.info(
      {
        method: endpoint.method,
        route: endpoint.path,
        status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'request',
    );
    return createCompressedJsonResponse(context, body, status);
  }

  for (const route of routes) {
    const { method, path, maxBodyBytes } = route.endpoint;
    if (method !== 'GET') hono.on(method, path, createBodyLimit(maxBodyBytes));
    hono.on(method, path, (context) => handleRequest(route, context));
  }
}
