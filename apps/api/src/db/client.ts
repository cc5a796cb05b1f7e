import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { ignoreConnectionError, isDatabaseUnavailable, isQueryTimeout } from './errors';

const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 7000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// The timeouts make PostgreSQL release the locks of a client that it can no longer reach.
// Starting parallel workers or the JIT compiler takes longer than any request's query.
const REQUEST_SESSION_SQL = `
  SET statement_timeout = ${QUERY_TIMEOUT_MS};
  SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
  SET max_parallel_workers_per_gather = 0;
  SET jit = off`;

export const REQUEST_POOL_OPTIONS = {
  max: 20,
  // A stalled database must fail a request, not hang it.
  query_timeout: QUERY_TIMEOUT_MS,
  // Connection poolers refuse these settings as start-up parameters.
  onConnect: (client: pg.ClientBase) => client.query(REQUEST_SESSION_SQL),
};

/**
 * Replaces Drizzle's pooled transaction, which leaks its client when BEGIN fails. After a query
 * timeout it also releases the client mid-transaction, so the next COMMIT stores partial writes.
 */
function createTransactionRunner(pool: pg.Pool): NodePgDatabase['transaction'] {
  return async (runQueries, config) => {
    const client = await pool.connect();
    let shouldDiscardClient = false;
    try {
      return await drizzle({ client, ...DRIZZLE_OPTIONS }).transaction(async (tx) => {
        try {
          return await runQueries(tx);
        } catch (error) {
          // ROLLBACK would queue behind the stalled query. Disconnecting rolls back too.
          if (isQueryTimeout(error)) void client.end();
          throw error;
        }
      }, config);
    } catch (error) {
      shouldDiscardClient = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldDiscardClient);
    }
  };
}

export function connectDatabase(url: string, options: pg.PoolConfig = {}) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  const db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  db.transaction = createTransactionRunner(pool);
  return db;
}

export type Database = ReturnType<typeof connectDatabase>;

/** The database or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;
