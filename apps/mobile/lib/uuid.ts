/**
 * Returns a version 4 UUID for a record id or an idempotency key, never for a secret. Hermes has no
 * `crypto`, so the digits come from Math.random.
 */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
