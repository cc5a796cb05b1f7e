import { commonErrors, defineErrors } from '@salpim/contract/errors';
import type { Context, Env } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HttpError } from '../common/http-error';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

const bodyErrors = defineErrors({
  body_incomplete: {
    status: 422,
    ko: '요청을 끝까지 받지 못했어요.',
    en: 'The request body was cut off.',
  },
});

function rejectOversizedBody(context: Context): never {
  // The unread body makes the connection unusable for another request.
  context.header('Connection', 'close');
  throw new HttpError(commonErrors.body_too_large);
}

/** Buffers the body in `context.req`. Call after authorisation, so that a guest cannot upload. */
export async function receiveBody<E extends Env>(
  context: Context<E, string>,
  maxSize = DEFAULT_MAX_BODY_BYTES,
): Promise<void> {
  const limitBody = bodyLimit({ maxSize, onError: rejectOversizedBody });
  try {
    await limitBody(context, async () => {
      await context.req.arrayBuffer();
    });
  } catch (error) {
    throw error instanceof HttpError ? error : new HttpError(bodyErrors.body_incomplete);
  }
}
