import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Hono } from 'hono';
import { afterAll, expect, test } from 'vitest';
import { mountConsole } from './console';
import { startHttpServer } from './server';

const INLINE_SCRIPT = 'self.payload = [\n"살핌"]';
const PAGE_HTML = `<h1>Gifts</h1><script src="/a.js"></script><script>${INLINE_SCRIPT}</script>`;
const ASSET_PATH = '_next/static/chunks/0a1b2c.js';
const ASSET_SOURCE = 'console.log("chunk");'.repeat(200);

const rootDirectory = await mkdtemp(join(tmpdir(), 'salpim-console-'));
const files = {
  'outside.txt': 'Not part of the export',
  'out/404.html': '<h1>Not found</h1><script>self.notFound = true</script>',
  'out/index.html': '<h1>Overview</h1>',
  'out/gifts/index.html': PAGE_HTML,
  [`out/${ASSET_PATH}`]: ASSET_SOURCE,
};
for (const [path, content] of Object.entries(files)) {
  await mkdir(dirname(join(rootDirectory, path)), { recursive: true });
  await writeFile(join(rootDirectory, path), content);
}

function createConsoleApp(directoryName: string) {
  const hono = new Hono();
  mountConsole(hono, join(rootDirectory, directoryName));
  return hono;
}

const server = await startHttpServer(createConsoleApp('out').fetch, 0, '127.0.0.1');
const fetchPath = (path: string) => fetch(`http://127.0.0.1:${server.port}${path}`);

afterAll(async () => {
  await server.close(200);
  await rm(rootDirectory, { recursive: true });
});

test('/console leads to the start page', async () => {
  expect(await (await fetchPath('/console')).text()).toBe('<h1>Overview</h1>');
});

test('a page is served from its directory and revalidated on each load', async () => {
  const response = await fetchPath('/console/gifts/?q=tea');
  expect(await response.text()).toBe(PAGE_HTML);
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test("the policy allows only same-origin scripts and the page's own inline script", async () => {
  const hash = createHash('sha256').update(INLINE_SCRIPT).digest('base64');
  const policy = (await fetchPath('/console/gifts/')).headers.get('Content-Security-Policy');
  expect(policy.split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      `script-src 'self' 'sha256-${hash}'`,
      "frame-ancestors 'none'",
    ]),
  );
});

test('a hashed asset is compressed and immutable', async () => {
  const response = await fetchPath(`/console/${ASSET_PATH}`);
  expect(await response.text()).toBe(ASSET_SOURCE);
  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(response.headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test.each(['missing/', '_next/static/missing.js', '..%2Foutside.txt', '%00', '%E0%A4%A'])(
  '/console/%s gets the uncached not-found page',
  async (path) => {
    const response = await fetchPath(`/console/${path}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toBe(files['out/404.html']);
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
    expect(response.headers.get('Content-Security-Policy')).toContain("'sha256-");
  },
);

test('without an export, the response names the build command', async () => {
  const response = await createConsoleApp('absent').request('/console/');
  expect(response.status).toBe(503);
  expect(await response.text()).toContain('npm run build');
});
