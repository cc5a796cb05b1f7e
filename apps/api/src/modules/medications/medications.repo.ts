import type { DoseId } from '@salpim/domain/medications/dose-log';
import { and, between, count, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { doseLogs, medications, medicationSyncStates } from '../../db/schema/medications';

export type SyncStateRow = typeof medicationSyncStates.$inferSelect;
export type MedicationRow = typeof medications.$inferSelect;
type DoseLogRow = typeof doseLogs.$inferSelect;

const DOSE_LOG_COLUMNS = {
  medicationId: doseLogs.medicationId,
  date: doseLogs.date,
  time: doseLogs.time,
  marks: doseLogs.marks,
};

/** The row lock serialises one user's syncs until the transaction ends. */
export async function lockSyncState(tx: Executor, userId: string): Promise<SyncStateRow> {
  const rows = await tx
    .insert(medicationSyncStates)
    .values({ userId })
    .onConflictDoUpdate({ target: medicationSyncStates.userId, set: { userId } })
    .returning();
  return getOnlyRow(rows);
}

export async function updateSyncState(tx: Executor, { userId, ...state }: SyncStateRow) {
  await tx.update(medicationSyncStates).set(state).where(eq(medicationSyncStates.userId, userId));
}

export function listMedicationRows(db: Executor, userId: string): Promise<MedicationRow[]> {
  return db
    .select()
    .from(medications)
    .where(eq(medications.userId, userId))
    .orderBy(medications.version);
}

export async function upsertMedicationRows(tx: Executor, rows: MedicationRow[]) {
  if (rows.length === 0) return;
  await tx
    .insert(medications)
    .values(rows)
    .onConflictDoUpdate({
      target: [medications.userId, medications.id],
      set: { record: sql`excluded.record`, version: sql`excluded.version` },
    });
}

/** Returns the stored logs among `ids`, and how many logs each of their dates has in all. */
export async function findDoseLogs(tx: Executor, userId: string, ids: DoseId[]) {
  if (ids.length === 0) return { logs: [], dayCounts: [] };
  const dates = ids.map((id) => id.date);
  const isOnListedDate = and(
    eq(doseLogs.userId, userId),
    inArray(doseLogs.date, [...new Set(dates)]),
  );
  const isListed = sql`(${doseLogs.date}, ${doseLogs.medicationId}, ${doseLogs.time}) in (
    select * from unnest(
      ${sql.param(dates)}::date[],
      ${sql.param(ids.map((id) => id.medicationId))}::uuid[],
      ${sql.param(ids.map((id) => id.time))}::text[]))`;
  return {
    logs: await tx.select(DOSE_LOG_COLUMNS).from(doseLogs).where(and(isOnListedDate, isListed)),
    dayCounts: await tx
      .select({ date: doseLogs.date, logCount: count() })
      .from(doseLogs)
      .where(isOnListedDate)
      .groupBy(doseLogs.date),
  };
}

export function listDoseLogsBetween(
  db: Executor,
  userId: string,
  firstDate: string,
  lastDate: string,
) {
  return db
    .select(DOSE_LOG_COLUMNS)
    .from(doseLogs)
    .where(and(eq(doseLogs.userId, userId), between(doseLogs.date, firstDate, lastDate)));
}

export function listAllDoseLogs(db: Executor, userId: string) {
  return db
    .select(DOSE_LOG_COLUMNS)
    .from(doseLogs)
    .where(eq(doseLogs.userId, userId))
    .orderBy(doseLogs.date, doseLogs.time);
}

export function listDoseLogsAfter(db: Executor, userId: string, version: number, limit: number) {
  return db
    .select({ log: DOSE_LOG_COLUMNS, version: doseLogs.version })
    .from(doseLogs)
    .where(and(eq(doseLogs.userId, userId), gt(doseLogs.version, version)))
    .orderBy(doseLogs.version)
    .limit(limit);
}

export async function upsertDoseLogs(tx: Executor, rows: DoseLogRow[]) {
  if (rows.length === 0) return;
  // One JSON parameter is faster to build than six parameters for each row.
  const selectRows = sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as logs (
    "userId" uuid, "medicationId" uuid, date date, time text, marks jsonb, version bigint)`;
  await tx
    .insert(doseLogs)
    .select(selectRows)
    .onConflictDoUpdate({
      target: [doseLogs.userId, doseLogs.date, doseLogs.medicationId, doseLogs.time],
      set: { marks: sql`excluded.marks`, version: sql`excluded.version` },
    });
}

export async function deleteDoseLogs(tx: Executor, userId: string, medicationIds: string[]) {
  if (medicationIds.length === 0) return;
  await tx
    .delete(doseLogs)
    .where(and(eq(doseLogs.userId, userId), inArray(doseLogs.medicationId, medicationIds)));
}
