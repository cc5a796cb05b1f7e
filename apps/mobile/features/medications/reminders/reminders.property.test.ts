import { addDaysToDate, MINUTE_MS } from '@salpim/domain/korea-time';
import { listDates, toLocalDateTime } from '@salpim/domain/medications/local-time';
import { WEEKDAYS } from '@salpim/domain/opening-hours';
import fc from 'fast-check';
import { notificationCenter } from '../../../test/fake-expo-notifications';
import {
  advanceTo,
  closeApp,
  createMedicationId,
  FOUR_TIMES,
  getSeoulOffset,
  installApp,
  listDayDoses,
  returnToForeground,
  runAction,
  saveMedicine,
} from '../../../test/medication-phone';
import { deleteMedication, skipDoses, takeDoses, undoDoses } from '../data/actions';

const DOSE_ACTIONS = { take: takeDoses, skip: skipDoses, undo: undoDoses };
const CLOSED_MINUTES = 40 * 24 * 60;

const timeArbitrary = fc.oneof(
  fc.constantFrom('00:00', '23:59', ...FOUR_TIMES),
  fc.nat(1439).map((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16)),
);

const scheduleArbitrary = fc
  .record({
    times: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 6 }),
    daysOfWeek: fc.oneof(fc.constant(WEEKDAYS), fc.subarray(WEEKDAYS, { minLength: 1 })),
    startOffset: fc.oneof(fc.constant(0), fc.integer({ min: -5, max: 20 })),
    courseDays: fc.option(fc.nat(60), { freq: 2 }),
    active: fc.constantFrom(true, true, true, false),
  })
  .map(({ times, startOffset, courseDays, ...schedule }) => {
    const startDate = addDaysToDate('2027-03-01', startOffset);
    const endDate = courseDays === null ? null : addDaysToDate(startDate, courseDays);
    return { ...schedule, times: [...times].sort(), startDate, endDate };
  });

const stepArbitrary = fc.record({
  type: fc.constantFrom('save', 'save', 'save', 'take', 'take', 'skip', 'undo', 'delete'),
  index: fc.nat(5),
  schedule: scheduleArbitrary,
  waitMinutes: fc.nat(900),
});

const getLocalTime = (minutesAhead = 0) =>
  toLocalDateTime(Date.now() + minutesAhead * MINUTE_MS, getSeoulOffset);

async function applyStep({ type, index, schedule }) {
  await returnToForeground();
  if (type === 'save') return saveMedicine(schedule, index);
  if (type === 'delete') return runAction(deleteMedication(createMedicationId(index)));
  const doses = listDayDoses(getLocalTime().slice(0, 10)).slice(index, index + 3);
  return runAction(DOSE_ACTIONS[type](doses));
}

function expectAlertsToMatchDoses(minuteCount: number, beforeWaiting = () => {}) {
  const [start, end] = [getLocalTime(), getLocalTime(minuteCount)];
  const doses = listDates(start.slice(0, 10), end.slice(0, 10))
    .flatMap(listDayDoses)
    .filter(({ status }) => status === 'upcoming')
    .map(({ scheduledAt, medicationId }) => `${scheduledAt} ${medicationId}`);
  beforeWaiting();

  const alerts = advanceTo(end);

  const alertedDoses = alerts.flatMap(({ dateTime, data }) =>
    data.doses.medicationIds.map((id) => `${dateTime} ${id}`),
  );
  const horizon =
    alerts.find(({ body }) => body.startsWith('Open Salpim to keep'))?.dateTime ?? end;
  const isWithinHorizon = (entry: string) => entry.slice(0, 16) <= horizon;
  expect(alertedDoses.filter(isWithinHorizon).sort()).toEqual(doses.filter(isWithinHorizon).sort());
  expect(alertedDoses.filter((entry) => !doses.includes(entry))).toEqual([]);
  expect(new Set(alerts.map(({ dateTime }) => dateTime)).size).toBe(alerts.length);
}

test('for any schedules and edits, the alerts are exactly the doses due within the horizon', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(scheduleArbitrary, { minLength: 1, maxLength: 12 }),
      fc.array(stepArbitrary, { maxLength: 10 }),
      async (schedules, steps) => {
        await installApp();
        await Promise.all(schedules.map(saveMedicine));
        for (const step of steps) {
          await applyStep(step);
          expectAlertsToMatchDoses(step.waitMinutes);
        }
        await returnToForeground();

        expectAlertsToMatchDoses(CLOSED_MINUTES, closeApp);
        expect(notificationCenter.peakPendingCount).toBeLessThanOrEqual(60);
      },
    ),
    { numRuns: 60 },
  );
});
