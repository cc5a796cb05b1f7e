import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono, MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { HttpEnv } from './mount-routes';

const BASE_PATH = '/console';
const HASHED_ASSET_PREFIX = `${BASE_PATH}/_next/static/`;
const INLINE_SCRIPT_PATTERN = /<script\b[^>]*>(.*?)<\/script>/gs;

/** Module resolution gives the same answer from src/ and dist/, in any working directory. */
function resolveExportDirectory(): string {
  const packagePath = createRequire(import.meta.url).resolve('@salpim/console/package.json');
  return join(dirname(packagePath), 'out');
}

function buildContentSecurityPolicy(html: string): string {
  const scriptHashes = [...html.matchAll(INLINE_SCRIPT_PATTERN)].flatMap(([, source]) =>
    source ? [`'sha256-${createHash('sha256').update(source).digest('base64')}'`] : [],
  );
  return [
    "default-src 'none'",
    ["script-src 'self'", ...scriptHashes].join(' '),
    // Radix and sonner insert style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    // Editors preview articles and videos whose media is hosted elsewhere.
    "img-src 'self' https:",
    "media-src 'self' https:",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

const setResponseHeaders: MiddlewareHandler = async (context, next) => {
  await next();
  const isHashedAsset = context.res.ok && context.req.path.startsWith(HASHED_ASSET_PREFIX);
  const isHtml = context.res.headers.get('Content-Type')?.startsWith('text/html');
  const html = isHtml ? await context.res.clone().text() : '';
  context.header('Content-Security-Policy', buildContentSecurityPolicy(html));
  context.header(
    'Cache-Control',
    isHashedAsset ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
  context.header('Vary', 'Accept-Encoding');
};

function serveExport(exportDirectory: string): MiddlewareHandler {
  const notFoundPath = join(exportDirectory, '404.html');
  return async (context) => {
    // Checked on each request, so that a build takes effect without a restart.
    if (!existsSync(notFoundPath)) {
      return context.text('The console is not built. Run "npm run build".', 503);
    }
    const serveFile = serveStatic({
      root: exportDirectory,
      rewriteRequestPath: (path) => path.slice(BASE_PATH.length),
    });
    const response = await serveFile(context, () => Promise.resolve());
    return response ?? context.html(await readFile(notFoundPath, 'utf8'), 404);
  };
}

/** Serves the static export of the staff console. */
export function mountConsole(
  hono: Hono<HttpEnv>,
  exportDirectory = resolveExportDirectory(),
): void {
  hono.get(BASE_PATH, (context) => context.redirect(`${BASE_PATH}/`));
  hono.get(
    `${BASE_PATH}/*`,
    // HSTS covers the whole host, so it is left to the proxy that terminates TLS.
    secureHeaders({ xFrameOptions: 'DENY', strictTransportSecurity: false }),
    compress(),
    setResponseHeaders,
    serveExport(exportDirectory),
  );
}
