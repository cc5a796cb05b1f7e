import { commonErrors } from '@salpim/contract/errors';
import {
  OVERRIDE_FIELDS,
  type FacilityEdit,
  type StaffFacility,
  type StaffFacilityQuery,
} from '@salpim/contract/facilities-staff';
import { facilityIdSchema, type Page } from '@salpim/contract/schemas';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { recordAuditEntry } from '../audit/audit.service';
import {
  findFacilityRecord,
  getFacilityRecordPage,
  saveOverride,
  type FacilityRecord,
} from './facilities.repo';
import { bumpFacilityRevision } from './facility-revision.service';
import { toFacility } from './facility-views';
import { matchesName, parseNamePattern } from './search-index/name-index';

function toStaffFacility(record: FacilityRecord): StaffFacility {
  return {
    ...toFacility(record),
    overriddenFields: OVERRIDE_FIELDS.filter((field) => record.override?.[field]),
    version: record.override?.version ?? 0,
  };
}

function findMatchingIds({ facilityCatalog }: Services, text: string): number[] {
  const pattern = parseNamePattern(text);
  const candidates = facilityCatalog.getSnapshot().index.names.listCandidates(pattern);
  const ids = candidates.filter((entry) => matchesName(entry, pattern)).map((entry) => entry.id);
  return facilityIdSchema.safeParse(text).success ? [Number(text), ...ids] : ids;
}

export async function listStaffFacilities(
  services: Services,
  query: StaffFacilityQuery,
): Promise<Page<StaffFacility>> {
  const ids = query.q ? findMatchingIds(services, query.q) : undefined;
  const page = await getFacilityRecordPage(services.db, query, ids);
  return { ...page, items: page.items.map(toStaffFacility) };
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
