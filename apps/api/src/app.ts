import { commonErrors } from '@salpim/contract/errors';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { HttpError } from './common/http-error';
import { createLogger, type Logger } from './common/logger';
import { createRateLimiter } from './common/rate-limiter';
import { OK } from './common/route';
import type { Services } from './common/services';
import { mountConsole } from './http/console';
import { createErrorResponse } from './http/error-response';
import { mountRoutes, type HttpEnv } from './http/mount-routes';
import { createFacilityCatalog } from './modules/facilities/facility-catalog';
import { routes } from './routes';

interface AppDependencies extends Pick<Services, 'db' | 'clock' | 'mailer' | 'settings'> {
  logger?: Logger;
}

export function createApp({
  db,
  clock,
  mailer,
  settings,
  logger = createLogger(settings.LOG_LEVEL),
}: AppDependencies) {
  const facilityCatalog = createFacilityCatalog({ db, logger });
  const rateLimiter = createRateLimiter(db, settings);
  const services: Services = { db, clock, mailer, settings, logger, rateLimiter, facilityCatalog };

  const hono = new Hono<HttpEnv>();
  if (settings.ALLOWED_ORIGINS.length > 0) {
    hono.use(cors({ origin: settings.ALLOWED_ORIGINS, credentials: true, maxAge: 3600 }));
  }
  hono.get('/health', (context) => {
    if (!facilityCatalog.isReady()) throw new HttpError(commonErrors.service_unavailable);
    return context.json(OK);
  });
  mountRoutes(hono, services, routes);
  mountConsole(hono);
  hono.notFound((context) =>
    createErrorResponse(context, new HttpError(commonErrors.not_found), logger),
  );
  hono.onError((error, context) => createErrorResponse(context, error, logger));

  return {
    hono,
    services,
    /** Resolves once searches can be answered. */
    start: () => facilityCatalog.start(),
    stop: () => facilityCatalog.stop(),
  };
}

export type App = ReturnType<typeof createApp>;
