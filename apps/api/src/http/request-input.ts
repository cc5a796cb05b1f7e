import type { Endpoint } from '@salpim/contract/endpoint';
import { commonErrors } from '@salpim/contract/errors';
import { getParseOptions, isStorableText, UNSTORABLE_MESSAGE } from '@salpim/contract/validation';
import type { Language } from '@salpim/domain/language';
import type { Context } from 'hono';
import type { z } from 'zod';
import { HttpError } from '../common/http-error';

const MAX_REPORTED_FIELDS = 20;
const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

function findUnstorablePath(value: unknown): string[] | undefined {
  if (typeof value === 'string') return isStorableText(value) ? undefined : [];
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, child] of Object.entries(value)) {
    const childPath = findUnstorablePath(child);
    if (childPath) return [key, ...childPath];
  }
  return undefined;
}

function parsePart(schema: z.ZodType, value: unknown, language: Language): unknown {
  const result = schema.safeParse(value, getParseOptions(language));
  if (!result.success) {
    const fields: Record<string, string> = {};
    for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
      fields[issue.path.join('.') || 'request'] ??= issue.message;
    }
    throw new HttpError(commonErrors.invalid_input, { fields });
  }
  const unstorablePath = findUnstorablePath(result.data);
  if (unstorablePath) {
    throw new HttpError(commonErrors.invalid_input, {
      fields: { [unstorablePath.join('.')]: UNSTORABLE_MESSAGE },
    });
  }
  return result.data;
}

/** An absent body reads as `{}`, so endpoints whose fields are all optional need none. */
async function readJsonBody(context: Context): Promise<unknown> {
  const bytes = await context.req.arrayBuffer();
  try {
    return JSON.parse(utf8Decoder.decode(bytes) || '{}');
  } catch {
    throw new HttpError(commonErrors.invalid_json);
  }
}

export async function parseRequestInput(context: Context, endpoint: Endpoint, language: Language) {
  return {
    params: endpoint.params && parsePart(endpoint.params, context.req.param(), language),
    query: endpoint.query && parsePart(endpoint.query, readQuery(context), language),
    body: endpoint.body && parsePart(endpoint.body, await readJsonBody(context), language),
  };
}

/** A repeated parameter reads as one comma-separated value. */
function readQuery(context: Context): Record<string, string> {
  const entries = Object.entries(context.req.queries());
  return Object.fromEntries(entries.map(([name, values]) => [name, values.join(',')]));
}
