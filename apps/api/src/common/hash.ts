import { createHmac } from 'node:crypto';

/** A keyed hash, so that short codes and addresses cannot be recovered from a database dump. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
