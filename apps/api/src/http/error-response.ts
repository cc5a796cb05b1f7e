import { commonErrors } from '@salpim/contract/errors';
import type { Context } from 'hono';
import { routePath } from 'hono/route';
import { HttpError } from '../common/http-error';
import type { Logger } from '../common/logger';
import { createJsonResponse, getRequestLanguage } from '../common/response';
import { isDatabaseUnavailable } from '../db/errors';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error))
    return new HttpError(commonErrors.service_unavailable, { retryAfterSec: 5 });
  return new HttpError(commonErrors.internal_error);
}

export function createErrorResponse(context: Context, error: unknown, logger: Logger): Response {
  const httpError = toHttpError(error);
  const { status, code } = httpError.definition;
  const logEntry = { method: context.req.method, route: routePath(context), status, code };
  if (error instanceof HttpError) logger.info(logEntry, 'request');
  else logger.error({ ...logEntry, error }, 'request failed');

  const { retryAfterSec } = httpError.details;
  if (retryAfterSec) context.header('Retry-After', String(retryAfterSec));
  return createJsonResponse(context, httpError.toBody(getRequestLanguage(context)), status);
}
