import type { Facility } from '@salpim/contract/facilities';
import { requireFound } from '../../common/http-error';
import type { Executor } from '../../db/client';
import { findFacilityRecord } from './facilities.repo';
import { toFacility } from './facility-views';

/** Reads the database, not the index, so an edit shows at once. Closed facilities are included. */
export async function getFacility(db: Executor, id: string): Promise<Facility> {
  return toFacility(requireFound(await findFacilityRecord(db, Number(id))));
}
