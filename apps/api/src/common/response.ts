import { gzipSync } from 'node:zlib';
import type { Language } from '@salpim/domain/language';
import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import type { StatusCode } from 'hono/utils/http-status';

const MIN_COMPRESSED_LENGTH = 1024;

/** A response body that the handler has already serialised. */
export class SerializedJson {
  readonly content: Buffer<ArrayBuffer> | string;

  constructor(content: Buffer<ArrayBuffer> | string) {
    this.content = content;
  }
}

function listAccepted(context: Context, header: string): string[] {
  return parseAccept(context.req.header(header) ?? '')
    .filter((entry) => entry.q > 0)
    .map((entry) => entry.type.toLowerCase());
}

export function getRequestLanguage(context: Context): Language {
  const languages = listAccepted(context, 'Accept-Language').map((tag) => tag.split('-')[0]);
  return languages.find((language) => language === 'ko' || language === 'en') ?? 'ko';
}

/** Compresses at gzip level 1, which costs about a quarter of the streaming middleware. */
export function createJsonResponse(context: Context, body: unknown, status: StatusCode): Response {
  const content = body instanceof SerializedJson ? body.content : JSON.stringify(body);
  const headers: Record<string, string> = {
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  };
  const shouldCompress =
    content.length >= MIN_COMPRESSED_LENGTH &&
    listAccepted(context, 'Accept-Encoding').includes('gzip');
  if (shouldCompress) headers['Content-Encoding'] = 'gzip';
  return context.newResponse(
    shouldCompress ? gzipSync(content, { level: 1 }) : content,
    status,
    headers,
  );
}
