import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { Language } from '@salpim/domain/language';
import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import type { StatusCode } from 'hono/utils/http-status';

const MIN_COMPRESSED_LENGTH = 1024;
// A shorter body compresses in less time than it takes to hand it to the thread pool.
const MIN_THREAD_POOL_LENGTH = 8000;

const JSON_HEADERS = {
  'Content-Type': 'application/json; charset=utf-8',
  'Cache-Control': 'no-store',
  Vary: 'Accept-Encoding, Accept-Language',
  'X-Content-Type-Options': 'nosniff',
};

const gzipAsync = promisify(gzip);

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

/**
 * Level 1 is the cheapest. Only bodies about as long as 200 search results get more, to stay under
 * 15 KB; on a data export, level 9 takes four times as long.
 */
function getCompressionLevel(contentLength: number): number {
  if (contentLength < 64_000 || contentLength > 150_000) return 1;
  return contentLength < 78_000 ? 6 : 9;
}

function serializeBody(body: unknown) {
  return body instanceof SerializedJson ? body.content : JSON.stringify(body);
}

export function createJsonResponse(context: Context, body: unknown, status: StatusCode): Response {
  return context.newResponse(serializeBody(body), status, JSON_HEADERS);
}

/** Compresses in one call, which costs far less than the streaming middleware. */
export async function createCompressedJsonResponse(
  context: Context,
  body: unknown,
  status: StatusCode,
): Promise<Response> {
  const content = serializeBody(body);
  const shouldCompress =
    content.length >= MIN_COMPRESSED_LENGTH &&
    listAccepted(context, 'Accept-Encoding').includes('gzip');
  if (!shouldCompress) return context.newResponse(content, status, JSON_HEADERS);
  const compress = content.length < MIN_THREAD_POOL_LENGTH ? gzipSync : gzipAsync;
  const compressed = await compress(content, { level: getCompressionLevel(content.length) });
  return context.newResponse(compressed, status, { ...JSON_HEADERS, 'Content-Encoding': 'gzip' });
}
