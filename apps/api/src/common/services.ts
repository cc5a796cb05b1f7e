import type { Database } from '../db/client';
import type { Settings } from '../env';
import type { FacilityCatalog } from '../modules/facilities/facility-catalog';
import type { Clock } from './clock';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { RateLimiter } from './rate-limiter';

/** The process-wide dependencies that every handler and job receives. */
export interface Services {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  settings: Settings;
  logger: Logger;
  rateLimiter: RateLimiter;
  facilityCatalog: FacilityCatalog;
}
