import { userInfo } from 'node:os';
import pg from 'pg';
import { describeError } from '../common/describe-error';
import { getErrorCode, ignoreConnectionError } from './errors';

const UNDEFINED_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL, or the dev database on the server that the PG* variables describe. */
export function getDatabaseUrl(): string {
  const { DATABASE_URL, PGDATABASE = 'salpim_dev', PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  return `postgres:///${PGDATABASE}?user=${encodeURIComponent(PGUSER ?? userInfo().username)}`;
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  const parsed = new URL(url);
  parsed.pathname = `/${databaseName}`;
  return parsed.href;
}

export async function withConnection<Result>(
  url: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeError(error)}).\n` +
          'Set DATABASE_URL, for example postgres://user:password@localhost:5432/salpim_dev',
        { cause: error },
      );
    });
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function createDatabase(url: string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await withConnection(replaceDatabaseName(url, 'postgres'), (client) =>
    client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`),
  );
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await withConnection(url, (client) => client.query('SELECT 1'));
  } catch (error) {
    const isMissing =
      error instanceof Error && getErrorCode(error.cause) === UNDEFINED_DATABASE_CODE;
    if (!isMissing) throw error;
    await createDatabase(url);
  }
}
