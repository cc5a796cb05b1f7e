import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode, unwrapQueryError } from '../db/errors';

export type { Logger };

/** Omits the message, because PostgreSQL and SMTP errors quote addresses and user text in it. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const frames = cause.stack?.replace(cause.message, '').split('\n').slice(1);
  return {
    type: cause.constructor.name,
    code: getErrorCode(cause),
    frames: frames?.map((frame) => frame.trim()),
  };
}

/** Log errors as `logger.error({ error }, 'what failed')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
