import { commonErrors } from '@salpim/contract/errors';
import {
  OVERRIDE_FIELDS,
  type FacilityEdit,
  type StaffFacility,
  type StaffFacilityQuery,
} from '@salpim/contract/facilities-staff';
import type { Page } from '@salpim/contract/schemas';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { recordAuditEntry } from '../audit/audit.service';
import {
  findFacilityRecord,
  getOverriddenIds,
  listFacilityRecords,
  saveOverride,
  type FacilityRecord,
} from './facilities.repo';
import { bumpFacilityRevision } from './facility-revision.service';
import { toFacility } from './facility-views';
import { matchesName, parseNamePattern } from './search-index/name-index';

// Shorter numbers, such as 365, occur in names.
const ID_SEARCH_PATTERN = /^\d{8,9}$/;

function toStaffFacility(record: FacilityRecord): StaffFacility {
  return {
    ...toFacility(record),
    overriddenFields: OVERRIDE_FIELDS.filter((field) => record.override?.[field]),
    version: record.override?.version ?? 0,
  };
}

/** Returns up to `limit + 1` ids after the cursor, in ascending order. */
async function findMatchingIds({ db, facilityCatalog }: Services, query: StaffFacilityQuery) {
  const { q = '', kind, closed, overridden, limit } = query;
  const overriddenIds = overridden === undefined ? undefined : await getOverriddenIds(db);
  const searchedId = ID_SEARCH_PATTERN.test(q) ? Number(q) : undefined;
  const pattern = parseNamePattern(searchedId ? '' : q);
  const afterId = Number(query.cursor ?? 0);

  const { table, names } = facilityCatalog.getSnapshot().index;
  const ids: number[] = [];
  for (const row of names.listCandidateRows(pattern)) {
    const id = table.getId(row);
    const tags = table.getTags(row);
    const isMatch =
      id > afterId &&
      (!searchedId || id === searchedId) &&
      (!kind || tags.has(kind) || tags.has(`closed:${kind}`)) &&
      (closed === undefined || tags.has('active') !== closed) &&
      (!overriddenIds || overriddenIds.has(id) === overridden) &&
      matchesName(table.getNameKeys(row), pattern);
    if (isMatch) ids.push(id);
    if (ids.length > limit) break;
  }
  return ids;
}

/** The index finds the ids, and the database supplies the current values. */
export async function listStaffFacilities(
  services: Services,
  query: StaffFacilityQuery,
): Promise<Page<StaffFacility>> {
  const ids = await findMatchingIds(services, query);
  const pageIds = ids.slice(0, query.limit);
  const records = await listFacilityRecords(services.db, pageIds);
  return {
    items: records.map(toStaffFacility),
    nextCursor: ids.length > pageIds.length ? String(pageIds.at(-1)) : undefined,
  };
}

export async function getStaffFacility(db: Executor, id: string): Promise<StaffFacility> {
  return toStaffFacility(requireFound(await findFacilityRecord(db, Number(id))));
}

export function updateFacility(
  { db, clock }: Services,
  actorId: string,
  id: string,
  { version, ...changes }: FacilityEdit,
): Promise<StaffFacility> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const facility = await getStaffFacility(tx, id);
    const override = { ...changes, facilityId: Number(id), version: version + 1, updatedAt: now };
    const isSaved = facility.version === version && (await saveOverride(tx, override));
    if (!isSaved) throw new HttpError(commonErrors.edit_conflict);

    await recordAuditEntry(tx, {
      actorId,
      action: 'facility.update',
      targetId: facility.id,
      details: { fields: Object.keys(changes).join(',') },
      at: now,
    });
    await bumpFacilityRevision(tx);
    return getStaffFacility(tx, id);
  });
}
