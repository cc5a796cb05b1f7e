import { eq, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client';
import {
  facilities,
  facilityHours,
  facilityOverrides,
  facilityScreenings,
  stations,
} from '../../db/schema/facilities';
import { addToGroup } from './maps';

type FacilityRow = typeof facilities.$inferSelect;
export type HoursSourceRow = typeof facilityHours.$inferSelect;
export type StationRow = typeof stations.$inferSelect;

/** A facility with what each source and the operators have supplied for it. */
export interface FacilityRecord {
  facility: FacilityRow;
  hoursRows: HoursSourceRow[];
  screeningRows: (typeof facilityScreenings.$inferSelect)[];
  override: typeof facilityOverrides.$inferSelect | undefined;
}

/** Binds `ids` as one array parameter; `inArray` would bind one parameter for each id. */
function isAnyOf(column: PgColumn, ids: number[]): SQL {
  return sql`${column} = any(${`{${ids.join(',')}}`}::integer[])`;
}

function groupByFacility<Row extends { facilityId: number }>(rows: Row[]): Map<number, Row[]> {
  const groups = new Map<number, Row[]>();
  for (const row of rows) addToGroup(groups, row.facilityId, row);
  return groups;
}

async function loadRecords(db: Executor, rows: FacilityRow[]): Promise<FacilityRecord[]> {
  const ids = rows.map((row) => row.id);
  const hours = groupByFacility(
    await db.select().from(facilityHours).where(isAnyOf(facilityHours.facilityId, ids)),
  );
  const screenings = groupByFacility(
    await db.select().from(facilityScreenings).where(isAnyOf(facilityScreenings.facilityId, ids)),
  );
  const overrides = groupByFacility(
    await db.select().from(facilityOverrides).where(isAnyOf(facilityOverrides.facilityId, ids)),
  );
  return rows.map((facility) => ({
    facility,
    hoursRows: hours.get(facility.id) ?? [],
    screeningRows: screenings.get(facility.id) ?? [],
    override: overrides.get(facility.id)?.[0],
  }));
}

export async function findFacilityRecord(db: Executor, id: number) {
  const [record] = await listFacilityRecords(db, [id]);
  return record;
}

export async function listFacilityRecordsAfter(db: Executor, afterId: number, limit: number) {
  const rows = await db
    .select()
    .from(facilities)
    .where(gt(facilities.id, afterId))
    .orderBy(facilities.id)
    .limit(limit);
  return loadRecords(db, rows);
}

export async function listFacilityRecords(db: Executor, ids: number[]): Promise<FacilityRecord[]> {
  const rows = await db
    .select()
    .from(facilities)
    .where(isAnyOf(facilities.id, ids))
    .orderBy(facilities.id);
  return loadRecords(db, rows);
}

export async function getOverriddenIds(db: Executor): Promise<Set<number>> {
  const { facilityId, phone, schedule, screenings } = facilityOverrides;
  const rows = await db
    .select({ facilityId })
    .from(facilityOverrides)
    .where(or(isNotNull(phone), isNotNull(schedule), isNotNull(screenings)));
  return new Set(rows.map((row) => row.facilityId));
}

/** Returns false, and changes nothing, unless the stored version precedes `override.version`. */
export async function saveOverride(
  tx: Executor,
  override: typeof facilityOverrides.$inferInsert & { version: number },
): Promise<boolean> {
  const savedRows = await tx
    .insert(facilityOverrides)
    .values(override)
    .onConflictDoUpdate({
      target: facilityOverrides.facilityId,
      set: override,
      setWhere: eq(facilityOverrides.version, override.version - 1),
    })
    .returning({ version: facilityOverrides.version });
  return savedRows.length > 0;
}

export function listStations(db: Executor): Promise<StationRow[]> {
  return db.select().from(stations).orderBy(stations.line, stations.sourceKey);
}
