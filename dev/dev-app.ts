import type { App } from '@salpim/api/app';
import type { HttpEnv } from '@salpim/api/http/mount-routes';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createInboxRoutes } from './mail/inbox';
import type { MailCatcher } from './mail/mail-catcher';
import { createTestAccountRoutes } from './test-account-routes';
import { videoRoutes } from './videos/video-routes';

/** Serves the real API unchanged, with the dev inbox and sample videos beside it under /dev. */
export function createDevApp(app: App, mail: MailCatcher) {
  return new Hono<HttpEnv>()
    .use('/dev/*', cors({ origin: app.services.settings.ALLOWED_ORIGINS }))
    .route('/dev/mail', createInboxRoutes(mail))
    .route('/dev/accounts', createTestAccountRoutes(app.services.db))
    .route('/dev/videos', videoRoutes)
    .on('ALL', ['/v1/*', '/health', '/console/*'], (context) =>
      app.hono.fetch(context.req.raw, context.env),
    );
}
