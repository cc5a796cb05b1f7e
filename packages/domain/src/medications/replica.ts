import { compareStrings, isDeepEqual } from '../collections';
import { getDoseKey, mergeMarks, type DoseId, type DoseLog, type Mark } from './dose-log';
import {
  iterateUnsentLogs,
  readDayLogs,
  readLog,
  removeMedicationLogs,
  writeLogs,
  type DoseLogMonths,
} from './dose-log-months';
import type { LocalClock } from './local-time';
import {
  isMedication,
  mergeMedications,
  type Medication,
  type MedicationRecord,
} from './medication';
import type { SchedulerContext } from './scheduler';

export const SYNC_BATCH_SIZE = { medications: 10, doseLogs: 200 };

interface StoredMedication {
  record: MedicationRecord;
  isUnsent: boolean;
}

/** One phone's copy of the records. Those flagged as unsent are its outbox. */
export interface Replica {
  medications: Record<string, StoredMedication>;
  doseLogs: DoseLogMonths;
}

export interface RecordBatch {
  medications: MedicationRecord[];
  doseLogs: DoseLog[];
}

export const EMPTY_REPLICA: Replica = { medications: {}, doseLogs: {} };

/** Lists the medicines that are not deleted, in the order in which they were added. */
export function listMedications(medications: Replica['medications']): Medication[] {
  const getAddedAt = ({ revisions }: Medication) => revisions[0]?.editedAt ?? 0;
  return Object.values(medications)
    .map(({ record }) => record)
    .filter(isMedication)
    .sort(
      (first, second) =>
        getAddedAt(first) - getAddedAt(second) || compareStrings(first.id, second.id),
    );
}

export function createSchedulerContext(months: DoseLogMonths, clock: LocalClock): SchedulerContext {
  return { clock, getLogs: (medicationId, date) => readDayLogs(months, medicationId, date) };
}

/**
 * A record from the server stays in the outbox only if the phone's copy holds something more. A
 * local record enters the outbox if it changes the phone's copy.
 */
function mergeBatch(replica: Replica, batch: RecordBatch, source: 'phone' | 'server'): Replica {
  const getIsUnsent = (wasUnsent: boolean, stored: unknown, incoming: unknown, merged: unknown) =>
    source === 'server'
      ? wasUnsent && !isDeepEqual(merged, incoming)
      : wasUnsent || !isDeepEqual(merged, stored);

  const medications = { ...replica.medications };
  for (const incoming of batch.medications) {
    const stored = medications[incoming.id];
    const record = mergeMedications(stored?.record ?? incoming, incoming);
    const isUnsent = getIsUnsent(stored?.isUnsent ?? false, stored?.record, incoming, record);
    medications[incoming.id] = { record, isUnsent };
  }
  const logs = batch.doseLogs.map((incoming) => {
    const stored = readLog(replica.doseLogs, incoming);
    const marks = mergeMarks(stored.marks, incoming.marks);
    const isUnsent = getIsUnsent(stored.isUnsent, stored.marks, incoming.marks, marks);
    return { ...stored, marks, isUnsent };
  });
  return {
    medications: batch.medications.length > 0 ? medications : replica.medications,
    doseLogs: writeLogs(replica.doseLogs, logs),
  };
}

export function applyLocalRecords(replica: Replica, batch: Partial<RecordBatch>): Replica {
  return mergeBatch(replica, { medications: [], doseLogs: [], ...batch }, 'phone');
}

/** Merges records that the server holds: those that it accepted, or those that it sent. */
export function applyServerRecords(replica: Replica, batch: RecordBatch): Replica {
  const merged = mergeBatch(replica, batch, 'server');
  const doseLogs = batch.medications
    .filter((record) => !isMedication(record))
    .reduce((months, { id }) => removeMedicationLogs(months, id), merged.doseLogs);
  return { ...merged, doseLogs };
}

/** Puts a medicine that the server once accepted back in the outbox. */
export function requeueMedication(replica: Replica, medicationId: string): Replica {
  const stored = replica.medications[medicationId];
  if (!stored || stored.isUnsent) return replica;
  const medications = { ...replica.medications, [medicationId]: { ...stored, isUnsent: true } };
  return { ...replica, medications };
}

export function updateMarks(
  replica: Replica,
  doses: DoseId[],
  getMarks: (marks: Mark[], dose: DoseId) => Mark[],
): Replica {
  const doseLogs = doses.map((dose) => {
    const log = readLog(replica.doseLogs, dose);
    return { ...log, marks: getMarks(log.marks, dose) };
  });
  return applyLocalRecords(replica, { doseLogs });
}

/** Returns the next unsent records, leaving out the medication ids and dose keys in `skippedKeys`. */
export function readOutbox(
  replica: Replica,
  skippedKeys: ReadonlySet<string> = new Set(),
  batchSize = SYNC_BATCH_SIZE,
): RecordBatch {
  const medications = Object.values(replica.medications)
    .filter(({ record, isUnsent }) => isUnsent && !skippedKeys.has(record.id))
    .map(({ record }) => record);
  // The server refuses the logs of a medicine that it has not seen, so medicines go first.
  if (medications.length > batchSize.medications) {
    return { medications: medications.slice(0, batchSize.medications), doseLogs: [] };
  }
  const doseLogs: DoseLog[] = [];
  for (const log of iterateUnsentLogs(replica.doseLogs)) {
    if (doseLogs.length === batchSize.doseLogs) break;
    if (!skippedKeys.has(getDoseKey(log))) doseLogs.push(log);
  }
  return { medications, doseLogs };
}

export function isBatchEmpty({ medications, doseLogs }: RecordBatch): boolean {
  return medications.length === 0 && doseLogs.length === 0;
}
