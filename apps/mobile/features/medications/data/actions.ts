import { MINUTE_MS } from '@salpim/domain/korea-time';
import { addMark, getDoseKey, undoMarks, type DoseId } from '@salpim/domain/medications/dose-log';
import { removeMedicationLogs } from '@salpim/domain/medications/dose-log-months';
import {
  createLocalClock,
  joinDateTime,
  toLocalDateTime,
} from '@salpim/domain/medications/local-time';
import {
  createMedication,
  editMedication,
  getSchedule,
  isMedication,
  setActive,
  type EditTime,
  type MedicationEdit,
} from '@salpim/domain/medications/medication';
import { SNOOZE_MINUTES } from '@salpim/domain/medications/reminders';
import { applyLocalRecords, updateMarks } from '@salpim/domain/medications/replica';
import { i18next } from '../../../lib/i18n';
import { phoneTimeZone } from '../../../lib/time-zone';
import { showToast } from '../../../store/toast';
import type { MedicationData, PhoneSettings } from './storage';
import { updateMedicationData } from './store';

/** Resolves false, after telling the user, when the change could not be stored. */
async function saveChange(getChanges: (data: MedicationData) => Partial<MedicationData>) {
  try {
    await updateMedicationData(getChanges);
    return true;
  } catch {
    showToast(i18next.t('saveFailed', { ns: 'medications' }));
    return false;
  }
}

/** Edits are ordered by the server's clock where it is known, since phones' clocks can disagree. */
function getEditTime({ account }: MedicationData): EditTime {
  const now = Date.now();
  return {
    editedAt: Math.max(now + (account?.clockOffsetMs ?? 0), account?.serverTime ?? 0),
    effectiveAfter: toLocalDateTime(now, phoneTimeZone),
  };
}

/** Adds the medicine if `id` is new. An edit never pauses or resumes. */
export function saveMedication(id: string, edit: MedicationEdit): Promise<boolean> {
  return saveChange((data) => {
    const stored = data.medications[id]?.record;
    if (stored && !isMedication(stored)) return {};
    const time = getEditTime(data);
    if (!stored)
      return applyLocalRecords(data, { medications: [createMedication(id, edit, time)] });
    const schedule = { ...edit.schedule, active: getSchedule(stored).active };
    const record = editMedication(stored, { ...edit, schedule }, time);
    return applyLocalRecords(data, { medications: [record] });
  });
}

export function setMedicationActive(id: string, active: boolean): Promise<boolean> {
  return saveChange((data) => {
    const stored = data.medications[id]?.record;
    if (!stored || !isMedication(stored)) return {};
    return applyLocalRecords(data, { medications: [setActive(stored, active, getEditTime(data))] });
  });
}

export function deleteMedication(id: string): Promise<boolean> {
  return saveChange((data) => {
    const tombstone = { id, deletedAt: getEditTime(data).effectiveAfter };
    const { medications, doseLogs } = applyLocalRecords(data, { medications: [tombstone] });
    // An account's logs go when the server confirms the deletion; unsent ones still count for points.
    return { medications, doseLogs: data.account ? doseLogs : removeMedicationLogs(doseLogs, id) };
  });
}

/** A dose that is already missed is logged as taken late. */
export function takeDoses(doses: DoseId[]): Promise<boolean> {
  return saveChange((data) => {
    const now = Date.now();
    // Setting the clock back to before the last sync does not make a missed dose on time.
    const latestKnownTime = Math.max(now, data.account?.serverTime ?? 0);
    const { missedCutoff } = createLocalClock(latestKnownTime, phoneTimeZone);
    return updateMarks(data, doses, (marks, { date, time }) =>
      addMark(marks, joinDateTime(date, time) <= missedCutoff ? 'late' : 'taken', now),
    );
  });
}

export function skipDoses(doses: DoseId[]): Promise<boolean> {
  return saveChange((data) =>
    updateMarks(data, doses, (marks) => addMark(marks, 'skipped', Date.now())),
  );
}

export function undoDoses(doses: DoseId[]): Promise<boolean> {
  return saveChange((data) => updateMarks(data, doses, undoMarks));
}

export function snoozeDoses(doses: DoseId[]): Promise<boolean> {
  return saveChange(({ snoozes }) => {
    const now = Date.now();
    const ringsAt = now + SNOOZE_MINUTES * MINUTE_MS;
    const doseKeys = new Set(doses.map(getDoseKey));
    return {
      snoozes: [
        ...snoozes.filter((snooze) => snooze.ringsAt > now && !doseKeys.has(getDoseKey(snooze))),
        ...doses.map(({ medicationId, date, time }) => ({ medicationId, date, time, ringsAt })),
      ],
    };
  });
}

export function savePhoneSettings(changes: Partial<PhoneSettings>): Promise<boolean> {
  return saveChange(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
