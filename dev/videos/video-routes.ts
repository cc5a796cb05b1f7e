import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const VIDEO_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/** `serveStatic` answers range requests, without which iOS refuses to play a file. */
export const videoRoutes = new Hono().get(
  '/:fileName{[a-z-]+\\.mp4}',
  serveStatic({ root: VIDEO_DIRECTORY, rewriteRequestPath: (path) => basename(path) }),
);
