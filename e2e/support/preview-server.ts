import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { startTestServer } from '@salpim/api/test/server';
import { proxy } from 'hono/proxy';
import { createDevApp } from '../../dev/dev-app';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));

/** Serves the exported preview, or the running bundler at PREVIEW_URL, from the API's origin. */
export function addPreview(hono) {
  const { PREVIEW_URL } = process.env;
  if (!PREVIEW_URL) {
    return hono.get(
      '*',
      serveStatic({ root: EXPORT_DIRECTORY }),
      serveStatic({ root: EXPORT_DIRECTORY, path: 'index.html' }),
    );
  }
  return hono.get('*', (context) => {
    const { pathname, search } = new URL(context.req.url);
    return proxy(PREVIEW_URL + pathname + search, {
      headers: { Accept: context.req.header('Accept'), 'Accept-Encoding': 'identity' },
    });
  });
}

export function startPreviewServer(options = {}) {
  return startTestServer({
    ...options,
    wrapApp: (app, mail) => addPreview(createDevApp(app, mail)),
  });
}
