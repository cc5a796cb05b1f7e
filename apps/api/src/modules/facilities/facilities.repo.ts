import { and, eq, gt, inArray, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { StaffFacilityQuery } from '@salpim/contract/facilities-staff';
import type { Page } from '@salpim/contract/schemas';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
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

const keyset = createKeyset('asc', { id: facilities.id });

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
  const rows = await db.select().from(facilities).where(eq(facilities.id, id));
  const [record] = await loadRecords(db, rows);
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

function isOverridden(db: Executor): SQL {
  const { facilityId, phone, schedule, screenings } = facilityOverrides;
  return inArray(
    facilities.id,
    db
      .select({ facilityId })
      .from(facilityOverrides)
      .where(or(isNotNull(phone), isNotNull(schedule), isNotNull(screenings))),
  );
}

/** `ids`, when given, restricts the page to those facilities. */
export async function getFacilityRecordPage(
  db: Executor,
  { kind, closed, overridden, cursor, limit }: StaffFacilityQuery,
  ids: number[] | undefined,
): Promise<Page<FacilityRecord>> {
  const conditions = [keyset.getCondition(cursor)];
  if (ids) conditions.push(isAnyOf(facilities.id, ids));
  if (kind) conditions.push(eq(facilities.kind, kind));
  if (closed !== undefined) conditions.push((closed ? isNotNull : isNull)(facilities.closedAt));
  if (overridden !== undefined)
    conditions.push(overridden ? isOverridden(db) : not(isOverridden(db)));

  const rows = await db
    .select()
    .from(facilities)
    .where(and(...conditions))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  const page = keyset.toPage(rows, limit, (row) => row);
  return { ...page, items: await loadRecords(db, page.items) };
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
