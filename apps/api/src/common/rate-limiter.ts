import { commonErrors } from '@salpim/contract/errors';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/client';
import type { Settings } from '../env';
import { hashWithSecret } from './hash';
import { HttpError } from './http-error';

export interface RateLimit {
  name: string;
  points: number;
  durationSec: number;
}

/** Applies to every write by one account. */
export const WRITE_LIMIT: RateLimit = { name: 'write', points: 600, durationSec: 60 };

function throwLimiterError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new HttpError(commonErrors.rate_limited, { retryAfterSec });
}

export function createRateLimiter(db: Database, settings: Settings) {
  const localLimiter = new RateLimiterMemory({ points: settings.READS_PER_MINUTE, duration: 60 });
  const sharedLimiters = new Map<string, RateLimiterPostgres>();

  function getSharedLimiter({ name, points, durationSec }: RateLimit): RateLimiterPostgres {
    const limiter =
      sharedLimiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points,
        duration: durationSec,
      });
    sharedLimiters.set(name, limiter);
    return limiter;
  }

  return {
    /** Counts a request in this process. Throws 429 past READS_PER_MINUTE. */
    async consumeLocal(clientAddress: string): Promise<void> {
      await localLimiter.consume(clientAddress).catch(throwLimiterError);
    },

    /** Counts an action across all servers. Throws 429 past the limit. Call outside transactions. */
    async consumeShared(limit: RateLimit, subject: string): Promise<void> {
      const key = hashWithSecret(settings.AUTH_SECRET, subject);
      await getSharedLimiter(limit).consume(key).catch(throwLimiterError);
    },

    async resetShared(limit: RateLimit, subject: string): Promise<void> {
      await getSharedLimiter(limit).delete(hashWithSecret(settings.AUTH_SECRET, subject));
    },
  };
}

export type RateLimiter = ReturnType<typeof createRateLimiter>;
