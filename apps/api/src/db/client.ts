import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 4000;

export const REQUEST_POOL_OPTIONS: pg.PoolConfig = {
  max: 20,
  // A stalled database must fail a request, not hang it.
  query_timeout: 8000,
  // Starting parallel workers or the JIT compiler takes longer than any request's query.
  options: '-c max_parallel_workers_per_gather=0 -c jit=off',
};

export function connectDatabase(url: string, options: pg.PoolConfig = {}) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A dropped connection emits 'error', which would crash the process without a listener. The pool
  // discards the client, and any query that was using it rejects on its own.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export type Database = ReturnType<typeof connectDatabase>;

/** The database or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;
