import { DAY_MS } from './korea-time';

export const ERASURE_DELAY_DAYS = 7;
export const ERASURE_DELAY_MS = ERASURE_DELAY_DAYS * DAY_MS;

/** Returns the ISO instant at which an account is erased, given that of its deletion request. */
export function getErasureTime(requestedAt: string): string {
  return new Date(Date.parse(requestedAt) + ERASURE_DELAY_MS).toISOString();
}
