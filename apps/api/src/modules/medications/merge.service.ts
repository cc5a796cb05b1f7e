import { MAX_MEDICATION_COUNT, type RecordResult } from '@salpim/contract/medications';
import { isDeepEqual } from '@salpim/domain/collections';
import { getDoseKey, mergeMarks, type DoseLog } from '@salpim/domain/medications/dose-log';
import { toLocalDate, type TimeZone } from '@salpim/domain/medications/local-time';
import {
  isMedication,
  mergeMedications,
  setActive,
  type MedicationRecord,
} from '@salpim/domain/medications/medication';
import { isFutureLog } from '@salpim/domain/medications/streak';
import type { Executor } from '../../db/client';
import {
  findDoseLogs,
  listMedicationRows,
  upsertDoseLogs,
  upsertMedicationRows,
  type MedicationRow,
} from './medications.repo';

/** Includes tombstones. */
const MAX_RECORD_COUNT = 5000;
const MAX_LOGS_PER_DAY = 300;

export interface SyncContext {
  tx: Executor;
  userId: string;
  now: number;
  zone: TimeZone;
  /** The request's batch of logs is full, so the phone has more to send. */
  hasMoreLogs: boolean;
  allocateVersion: () => number;
}

function hasCapacity(rows: MedicationRow[], record: MedicationRecord): boolean {
  const medicationCount = rows.filter((row) => isMedication(row.record)).length;
  if (isMedication(record) && medicationCount >= MAX_MEDICATION_COUNT) return false;
  return rows.length < MAX_RECORD_COUNT;
}

export async function storeMedications(context: SyncContext, batch: (MedicationRecord | null)[]) {
  const { tx, userId, now, zone } = context;
  const rows = new Map((await listMedicationRows(tx, userId)).map((row) => [row.id, row]));
  const changedRows = new Map<string, MedicationRow>();
  /** The medicines that this batch deletes, each with its doses up to the deletion. */
  const deletedRows: MedicationRow[] = [];

  const results = batch.map((incoming): RecordResult => {
    if (!incoming) return 'invalid';
    const stored = rows.get(incoming.id);
    if (!stored && !hasCapacity([...rows.values()], incoming)) return 'limit_reached';
    const record = mergeMedications(stored?.record ?? incoming, incoming);
    if (isDeepEqual(record, stored?.record)) return 'accepted';

    if (stored && isMedication(stored.record) && !isMedication(record)) {
      const time = { editedAt: now, effectiveAfter: record.deletedAt };
      deletedRows.push({ ...stored, record: setActive(stored.record, false, time) });
    }
    const firstSeenDate = stored?.firstSeenDate ?? toLocalDate(now, zone);
    const row = {
      userId,
      id: record.id,
      record,
      firstSeenDate,
      version: context.allocateVersion(),
    };
    rows.set(row.id, row);
    changedRows.set(row.id, row);
    return 'accepted';
  });

  await upsertMedicationRows(tx, [...changedRows.values()]);
  return { results, rows: [...rows.values()], deletedRows };
}

/** Logs of a deleted medicine are accepted and dropped. */
export async function storeDoseLogs(
  context: SyncContext,
  batch: (DoseLog | null)[],
  medicationRows: MedicationRow[],
): Promise<RecordResult[]> {
  const { tx, userId, now, zone } = context;
  const knownIds = new Set(medicationRows.map((row) => row.id));
  const liveIds = new Set(
    medicationRows.filter((row) => isMedication(row.record)).map((row) => row.id),
  );
  const { logs: storedLogs, dayCounts } = await findDoseLogs(
    tx,
    userId,
    batch.filter((log) => log !== null),
  );
  const marksByKey = new Map(storedLogs.map((log) => [getDoseKey(log), log.marks]));
  const countsByDate = new Map(dayCounts.map(({ date, logCount }) => [date, logCount]));
  const changedLogs = new Map<string, DoseLog>();

  const results = batch.map((incoming): RecordResult => {
    if (!incoming) return 'invalid';
    if (!knownIds.has(incoming.medicationId)) return 'unknown_medication';
    if (!liveIds.has(incoming.medicationId)) return 'accepted';
    if (isFutureLog(incoming, now, zone)) return 'future_dose';

    const key = getDoseKey(incoming);
    if (!marksByKey.has(key)) {
      const logCount = countsByDate.get(incoming.date) ?? 0;
      if (logCount >= MAX_LOGS_PER_DAY) return 'limit_reached';
      countsByDate.set(incoming.date, logCount + 1);
    }
    const marks = mergeMarks(marksByKey.get(key) ?? [], incoming.marks);
    if (!isDeepEqual(marks, marksByKey.get(key))) changedLogs.set(key, { ...incoming, marks });
    marksByKey.set(key, marks);
    return 'accepted';
  });

  await upsertDoseLogs(
    tx,
    [...changedLogs.values()].map((log) => ({
      ...log,
      userId,
      version: context.allocateVersion(),
    })),
  );
  return results;
}
