import { randomUUID } from 'node:crypto';
import type { Services } from '@salpim/api/common/services';
import { getOnlyRow } from '@salpim/api/db/rows';
import { users } from '@salpim/api/db/schema/users';
import { syncMedications } from '@salpim/api/modules/medications/sync.service';
import { INITIAL_SYNC_CURSOR } from '@salpim/contract/medications';
import { addDaysToDate, DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import type { DoseLog } from '@salpim/domain/medications/dose-log';
import {
  createLocalClock,
  listDates,
  toInstant,
  toLocalDate,
  toLocalDateTime,
  type TimeZone,
} from '@salpim/domain/medications/local-time';
import {
  createMedication,
  type Medication,
  type MedicationDetails,
} from '@salpim/domain/medications/medication';
import type { RecordBatch } from '@salpim/domain/medications/replica';
import { listDoses } from '@salpim/domain/medications/scheduler';
import { WEEKDAYS } from '@salpim/domain/opening-hours';
import { eq } from 'drizzle-orm';
import { TEST_ACCOUNTS } from '../test-accounts';

const HISTORY_DAYS = 24;
const MISSED_DAYS_AGO = [5, 17];
const SKIPPED_DAYS_AGO = 6;

// The preview runs in a browser on this machine, so the history follows this machine's zone.
const zone: TimeZone = (instant) => -new Date(instant).getTimezoneOffset();

function createSampleMedications(addedAt: number): Medication[] {
  const samples: (Partial<MedicationDetails> & {
    name: string;
    doseText: string;
    times: string[];
  })[] = [
    {
      name: '암로디핀',
      doseText: '5mg 1정',
      times: ['08:00'],
      memo: '혈압약',
      supply: { unitCount: 30, unitsPerDose: 1, countedAt: addedAt },
    },
    { name: '메트포르민', doseText: '식후 1정', times: ['08:00', '19:00'] },
    { name: '비타민 D', kind: 'functional_food', doseText: '1캡슐', times: ['08:00'] },
    {
      name: '살핌해열정500밀리그램(샘플)',
      doseText: '식후 1정',
      times: ['13:00', '19:00'],
      product: { id: '900000001', ingredients: ['아세트아미노펜'] },
    },
    { name: '아토르바스타틴', doseText: '자기 전 1정', times: ['22:00'] },
  ];
  const recurrence = {
    daysOfWeek: WEEKDAYS,
    startDate: toLocalDate(addedAt, zone),
    endDate: null,
  };
  return samples.map(({ doseText, times, ...details }, index) =>
    createMedication(
      randomUUID(),
      {
        details: { kind: 'medicine', memo: '', product: null, supply: null, ...details },
        schedule: { ...recurrence, doseText, times, active: true },
      },
      { editedAt: addedAt + index, effectiveAfter: toLocalDateTime(addedAt, zone) },
    ),
  );
}

function createSampleLogs(medications: Medication[], now: number): DoseLog[] {
  const clock = createLocalClock(now, zone);
  const getPastDate = (daysAgo: number) => addDaysToDate(clock.today, -daysAgo);
  const missedDates = MISSED_DAYS_AGO.map(getPastDate);
  return listDates(getPastDate(HISTORY_DAYS), clock.today)
    .flatMap((date) => listDoses(medications, date, { clock, getLogs: () => [] }))
    .filter(({ status }) => status === 'missed')
    .filter(({ date, time }) => !(missedDates.includes(date) && time === '19:00'))
    .map(({ medicationId, date, time, scheduledAt }) => {
      const isSkipped = date === getPastDate(SKIPPED_DAYS_AGO) && time === '13:00';
      const loggedAt = toInstant(scheduledAt, zone) + 6 * MINUTE_MS;
      return {
        medicationId,
        date,
        time,
        marks: [{ loggedAt, status: isSkipped ? 'skipped' : 'taken' }],
      };
    });
}

export async function seedMedications(services: Services): Promise<void> {
  const member = getOnlyRow(
    await services.db.select().from(users).where(eq(users.email, TEST_ACCOUNTS.member.email)),
  );
  const syncAt = (instant: number, batch: RecordBatch) =>
    syncMedications({ ...services, clock: { now: () => new Date(instant) } }, member.id, {
      ...batch,
      cursor: INITIAL_SYNC_CURSOR,
      utcOffsetMinutes: zone(instant),
    });

  const now = services.clock.now().getTime();
  const addedAt = now - HISTORY_DAYS * DAY_MS;
  const medications = createSampleMedications(addedAt);
  await syncAt(addedAt, { medications, doseLogs: [] });
  await syncAt(now, { medications: [], doseLogs: createSampleLogs(medications, now) });
}
