import { createLocalClock, listDates, toInstant } from '../src/medications/local-time';
import { createMedication, editMedication, getSchedule } from '../src/medications/medication';
import {
  applyLocalRecords,
  createSchedulerContext,
  EMPTY_REPLICA,
} from '../src/medications/replica';
import { WEEKDAYS } from '../src/opening-hours';

export const FOUR_TIMES = ['08:00', '12:00', '18:00', '22:00'];

export const getSeoulOffset = () => 540;
export const toSeoulInstant = (dateTime: string) => toInstant(dateTime, getSeoulOffset);

export const createMedicationId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export function buildEdit({
  name = 'Aspirin',
  kind = 'medicine',
  memo = '',
  product = null,
  supply = null,
  ...schedule
} = {}) {
  return {
    details: { name, kind, memo, product, supply },
    schedule: {
      doseText: '',
      times: ['08:00'],
      daysOfWeek: WEEKDAYS,
      startDate: '2020-01-01',
      endDate: null,
      active: true,
      ...schedule,
    },
  };
}

const toEditTime = (dateTime: string) => ({
  editedAt: toSeoulInstant(dateTime),
  effectiveAfter: dateTime,
});

export function buildMedication({
  id = createMedicationId(0),
  addedAt = '2027-03-01T00:00',
  ...fields
} = {}) {
  return createMedication(id, buildEdit(fields), toEditTime(addedAt));
}

export function buildEditedMedication(medication, dateTime: string, fields) {
  const { name, kind, memo, product, supply } = medication;
  const edit = buildEdit({
    name,
    kind,
    memo,
    product,
    supply,
    ...getSchedule(medication),
    ...fields,
  });
  return editMedication(medication, edit, toEditTime(dateTime));
}

export function buildLog(
  { id },
  scheduledAt: string,
  { status = 'taken', loggedAt = scheduledAt } = {},
) {
  const [date, time] = scheduledAt.split('T');
  return { medicationId: id, date, time, marks: [{ loggedAt: toSeoulInstant(loggedAt), status }] };
}

/** Logs every dose of the current schedule as taken on time. */
export function buildLogs(medication, firstDate: string, lastDate: string) {
  return listDates(firstDate, lastDate).flatMap((date) =>
    getSchedule(medication).times.map((time) => buildLog(medication, `${date}T${time}`)),
  );
}

/** Eight medicines at four shared times: 32 doses a day. */
export function buildEightMedications(addedAt: string) {
  return Array.from({ length: 8 }, (_, index) =>
    buildMedication({
      id: createMedicationId(index),
      name: `Medicine ${index + 1}`,
      doseText: '1 tablet',
      times: FOUR_TIMES,
      addedAt,
    }),
  );
}

export function buildContext(dateTime: string, doseLogs = []) {
  return createSchedulerContext(
    applyLocalRecords(EMPTY_REPLICA, { doseLogs }).doseLogs,
    createLocalClock(toSeoulInstant(dateTime), getSeoulOffset),
  );
}

/** Returns the entries that a guest's phone stores for these records. */
export function buildStorageEntries(records): [string, string][] {
  const { medications, doseLogs } = applyLocalRecords(EMPTY_REPLICA, records);
  return Object.entries({ medication: medications, doses: doseLogs }).flatMap(([kind, values]) =>
    Object.entries(values).map(([name, value]) => [
      `salpim.medications.v1:${kind}:${name}`,
      JSON.stringify(value),
    ]),
  );
}
