import { ACTIVE_IMPORT_STATUSES } from '@salpim/contract/imports-staff';
import { errorResponseSchema } from '@salpim/contract/errors';
import { inArray } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { importRuns } from '../../src/db/schema/imports';
import { routes } from '../../src/routes';
import { snapshotDatabase } from '../database-snapshot';
import { startServerForFile } from '../vitest-server';
import { createRecords } from './records';
import { buildSamples } from './samples';

export function formatParameter(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatParameter).join(',');
  return typeof value === 'object' ? JSON.stringify(value) : String(value).toWellFormed();
}

function formatUrl(path: string, { params = {}, query = {} }) {
  const entries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, formatParameter(value)]);
  const pathname = path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(formatParameter(params[name])),
  );
  return `${pathname}?${new URLSearchParams(entries)}`;
}

/** Accepts the declared response with no undeclared field, or a 4xx that names a field or cause. */
export function expectContractResponse({ endpoint }, { status, body }) {
  expect(status).toBeLessThan(500);
  const schema = status < 400 ? endpoint.response : errorResponseSchema;
  // Parsing strips undeclared fields, so equality shows that there are none.
  expect(body).toEqual(schema.parse(body));
  if (status < 400) expect(status).toBe(endpoint.status ?? 200);
  else if (body.error.code === 'invalid_input') expect(body.error.fields ?? {}).not.toEqual({});
}

/** Starts a server with records, and lists each route with its OpenAPI operation and a valid request. */
export async function startRouteHarness() {
  const server = await startServerForFile();
  const records = await createRecords(server);
  const samples = buildSamples(records);
  const restoreDatabase = await snapshotDatabase(server);
  const { paths } = (await server.guest.get('/v1/openapi.json')).body;

  const operations = routes.map(({ endpoint }) => {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    const name = `${endpoint.method} ${path}`;
    const description = paths[path][endpoint.method.toLowerCase()];
    return { name, endpoint, description, sample: samples[name] ?? {} };
  });

  const hasNoActiveImport = async () =>
    (await server.db.$count(importRuns, inArray(importRuns.status, ACTIVE_IMPORT_STATUSES))) === 0;

  /** Undoes a successful write, so that every request meets the same records. */
  async function sendRequest(caller, { endpoint: { method, path } }, request) {
    const response = await caller.request(
      method,
      formatUrl(path, request),
      request.body,
      request.headers,
    );
    if (response.status === 202) await vi.waitUntil(hasNoActiveImport, { timeout: 50_000 });
    if (method !== 'GET' && response.status < 400) await restoreDatabase();
    return response;
  }

  return { records, operations, sendRequest };
}
