import { getWeekday, type IsoDate } from '../korea-time';
import { compareStrings, isDeepEqual, toCanonicalJson } from '../collections';
import type { ClockTime, LocalDateTime } from './local-time';

export const MEDICATION_KINDS = ['medicine', 'functional_food'] as const;
export const MAX_REVISION_COUNT = 100;

export interface Recurrence {
  daysOfWeek: number[];
  startDate: IsoDate;
  endDate: IsoDate | null;
}

export interface Schedule extends Recurrence {
  doseText: string;
  /** In ascending order. */
  times: ClockTime[];
  /** False while the medicine is paused. */
  active: boolean;
}

export interface EditTime {
  /** Orders edits, in epoch milliseconds. */
  editedAt: number;
  /** The edit applies to doses after this minute. */
  effectiveAfter: LocalDateTime;
}

export interface Revision extends EditTime {
  schedule: Schedule;
}

export interface Supply {
  /** The number of units that were left at `countedAt`. */
  unitCount: number;
  unitsPerDose: number;
  countedAt: number;
}

export interface MedicationDetails {
  name: string;
  kind: (typeof MEDICATION_KINDS)[number];
  memo: string;
  product: { id: string; ingredients: string[] } | null;
  supply: Supply | null;
}

export interface Medication extends MedicationDetails {
  id: string;
  editedAt: number;
  /** Every schedule that the medicine has had, in edit order. Never empty. */
  revisions: Revision[];
}

/** A medicine, or the tombstone that its deletion leaves. */
export type MedicationRecord = Medication | { id: string; deletedAt: LocalDateTime };

export interface MedicationEdit {
  details: MedicationDetails;
  schedule: Schedule;
}

export function isMedication(record: MedicationRecord): record is Medication {
  return !('deletedAt' in record);
}

export function occursOn({ daysOfWeek, startDate, endDate }: Recurrence, date: IsoDate): boolean {
  return date >= startDate && date <= (endDate ?? date) && daysOfWeek.includes(getWeekday(date));
}

export function hasEnded({ endDate }: Recurrence, date: IsoDate): boolean {
  return endDate !== null && endDate < date;
}

export function getSchedule({ id, revisions }: Medication): Schedule {
  const revision = revisions.at(-1);
  if (!revision) throw new Error(`Medication ${id} has no revisions`);
  return revision.schedule;
}

export function getMedicationState(medication: Medication, today: IsoDate) {
  const schedule = getSchedule(medication);
  if (hasEnded(schedule, today)) return 'ended';
  return schedule.active ? 'active' : 'paused';
}

export function createMedication(id: string, edit: MedicationEdit, time: EditTime): Medication {
  const revisions = [{ ...time, schedule: edit.schedule }];
  return { ...edit.details, id, editedAt: time.editedAt, revisions };
}

export function editMedication(
  medication: Medication,
  { details, schedule }: MedicationEdit,
  time: EditTime,
): Medication {
  // An edit outranks the version that it was made on, even if the phone's clock is behind.
  const editedAt = Math.max(time.editedAt, medication.editedAt + 1);
  const revisions = isDeepEqual(schedule, getSchedule(medication))
    ? medication.revisions
    : [...medication.revisions, { ...time, editedAt, schedule }].slice(-MAX_REVISION_COUNT);
  return { ...details, id: medication.id, editedAt, revisions };
}

export function setActive(medication: Medication, active: boolean, time: EditTime): Medication {
  const schedule = { ...getSchedule(medication), active };
  return editMedication(medication, { details: medication, schedule }, time);
}

function compareEdits(first: { editedAt: number }, second: { editedAt: number }): number {
  return (
    first.editedAt - second.editedAt ||
    compareStrings(toCanonicalJson(first), toCanonicalJson(second))
  );
}

/**
 * Commutative, associative and idempotent. A deletion is final, the later details win, and the
 * revisions of both sides are kept, so that each past day has the schedule that it had.
 */
export function mergeMedications(
  first: MedicationRecord,
  second: MedicationRecord,
): MedicationRecord {
  if (!isMedication(first)) {
    return isMedication(second) || first.deletedAt < second.deletedAt ? first : second;
  }
  if (!isMedication(second)) return second;
  const { revisions: firstRevisions, ...firstDetails } = first;
  const { revisions: secondRevisions, ...secondDetails } = second;
  const revisions = [...firstRevisions, ...secondRevisions]
    .sort(compareEdits)
    .filter((revision, index, sorted) => revision.editedAt !== sorted[index + 1]?.editedAt)
    .slice(-MAX_REVISION_COUNT);
  const details = compareEdits(firstDetails, secondDetails) > 0 ? firstDetails : secondDetails;
  return { ...details, revisions };
}
