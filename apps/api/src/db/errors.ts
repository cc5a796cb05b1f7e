import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper repeats the query parameters in its message, so it must never be printed. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE or Node.js system error code, if there is one. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown or timeout), 25006 (read-only
// during a failover), and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|25006|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;

// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** True when pg's client-side `query_timeout` expired. The query may still be running. */
export function isQueryTimeout(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && cause.message === 'Query read timeout';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return (
    isQueryTimeout(cause) ||
    (cause instanceof pg.DatabaseError && cause.severity === 'FATAL') ||
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause) ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(cause.message)
  );
}

/**
 * A dropped connection emits 'error', which would crash the process without a listener. Any query
 * that was using the connection rejects on its own.
 */
export const ignoreConnectionError = () => undefined;

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === '23505';
}
