import type { HttpBindings } from '@hono/node-server';
import type { Context, Hono } from 'hono';
import proxyAddr from 'proxy-addr';
import { WRITE_LIMIT } from '../common/rate-limiter';
import { createCompressedJsonResponse, getRequestLanguage } from '../common/response';
import type { Route } from '../common/route';
import type { Services } from '../common/services';
import { authorizeRequest } from './authorize';
import { receiveBody } from './request-body';
import { parseRequestInput } from './request-input';

export interface HttpEnv {
  Bindings: HttpBindings;
}

export function mountRoutes(hono: Hono<HttpEnv>, services: Services, routes: Route[]): void {
  const { rateLimiter, settings, logger } = services;
  const isTrustedProxy = proxyAddr.compile(settings.TRUSTED_PROXIES);

  async function handleRequest({ endpoint, handle }: Route, context: Context<HttpEnv, string>) {
    const startTime = performance.now();
    const clientAddress = proxyAddr(context.env.incoming, isTrustedProxy);
    const language = getRequestLanguage(context);
    const isRead = endpoint.method === 'GET';

    // A write counts too, because checking its token reads the database.
    await rateLimiter.consumeLocal(clientAddress);
    const user = await authorizeRequest(
      services,
      endpoint.access,
      context.req.header('Authorization'),
    );
    if (!isRead) await receiveBody(context, endpoint.maxBodyBytes);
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
    const { method, path } = route.endpoint;
    hono.on(method, path, (context) => handleRequest(route, context));
  }
}
