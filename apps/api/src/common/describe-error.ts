import { getErrorCode, unwrapQueryError } from '../db/errors';

/** Returns a message for a terminal, without a stack trace or query parameters. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof Error && cause.message) return cause.message;
  return getErrorCode(cause) ?? String(cause);
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
