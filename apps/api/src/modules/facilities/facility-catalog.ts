import type { Clock } from '../../common/clock';
import type { Logger } from '../../common/logger';
import type { Database } from '../../db/client';
import type { Settings } from '../../env';

export function createFacilityCatalog(_dependencies: {
  db: Database;
  clock: Clock;
  settings: Settings;
  logger: Logger;
}) {
  return {
    isReady: () => true,
    start: () => Promise.resolve(),
    refresh: () => Promise.resolve(),
    stop: () => Promise.resolve(),
  };
}

export type FacilityCatalog = ReturnType<typeof createFacilityCatalog>;
