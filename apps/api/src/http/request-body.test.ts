import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createUser } from '../../test/users';
import { startServerForFile } from '../../test/vitest-server';
import { issueSession } from '../modules/auth/session.service';

const UPLOAD_PATH = '/v1/staff/imports/00000000-0000-4000-8000-000000000000/files?name=a.csv';

const server = await startServerForFile();

/** Sends a POST whose body never ends. Without Content-Length it is chunked. */
function startUnfinishedRequest(path: string, chunk: string, headers = {}) {
  const request = createRequest(server.url + path, { method: 'POST', headers });
  request.on('error', () => undefined).write(chunk);
  onTestFinished(() => void request.destroy());
  return request;
}

async function getResponseStatus(request): Promise<number> {
  const [response] = await once(request, 'response');
  return response.statusCode;
}

test("a guest's upload is refused before its body is read", async () => {
  expect(await getResponseStatus(startUnfinishedRequest(UPLOAD_PATH, 'a'))).toBe(401);
});

test('a chunked body is refused as soon as it passes the limit', async () => {
  const request = startUnfinishedRequest('/v1/auth/code', 'a'.repeat(64 * 1024 + 1));

  expect(await getResponseStatus(request)).toBe(413);
});

test.each([
  ['/v1/questions', 64],
  ['/v1/staff/articles', 256],
  ['/v1/medications/sync', 2 * 1024],
  [UPLOAD_PATH, 100 * 1024],
])('%s refuses a declared length over %i KB without reading it', async (path, limitKb) => {
  const operator = await createUser(server, { role: 'operator' });
  const { accessToken } = await issueSession(server.services, server.db, operator.id);

  const request = startUnfinishedRequest(path, '{', {
    Authorization: `Bearer ${accessToken}`,
    'Content-Length': limitKb * 1024 + 1,
  });

  expect(await getResponseStatus(request)).toBe(413);
});

test.each([{ 'Content-Length': 100 }, { 'Transfer-Encoding': 'chunked' }])(
  'a client that disconnects mid-body with %o is not logged as a server error',
  async (headers) => {
    const firstLineIndex = server.logLines.length;
    const request = startUnfinishedRequest('/v1/auth/refresh', '{', {
      ...headers,
      Expect: '100-continue',
    });
    await once(request, 'continue');

    request.destroy();

    const line = await vi.waitUntil(() => server.logLines[firstLineIndex], { timeout: 20_000 });
    expect(JSON.parse(line)).toMatchObject({ status: 422, code: 'body_incomplete' });
  },
);

test('a JSON body that is not UTF-8 is refused', async () => {
  const member = await createUser(server);

  const { body } = await member.patch('/v1/me', Buffer.from('{"nickname":"café"}', 'latin1'));

  expect(body.error.code).toBe('invalid_json');
});
