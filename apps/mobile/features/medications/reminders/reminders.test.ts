import { notificationCenter } from '../../../test/fake-expo-notifications';
import {
  advanceTo,
  closeApp,
  createMedicationId,
  FOUR_TIMES,
  installApp,
  listAlertTimesUntil,
  listDayDoses,
  listDayStatuses,
  returnToForeground,
  runAction,
  saveMedicine,
  setTimeZone,
  startApp,
} from '../../../test/medication-phone';
import { createRecordingNotifier } from '../../../test/recording-notifier';
import {
  deleteMedication,
  savePhoneSettings,
  setMedicationActive,
  takeDoses,
  undoDoses,
} from '../data/actions';

const TODAY = '2027-03-01';
const MEDICATION_ID = createMedicationId(0);

beforeEach(installApp);

async function saveEightMedicines(fields) {
  for (let index = 0; index < 8; index++)
    await saveMedicine({ name: `Medicine ${index}`, ...fields }, index);
}

describe('editing', () => {
  test('calls cancel and then schedule', async () => {
    const notifier = createRecordingNotifier();
    await startApp(notifier);
    await saveMedicine();
    notifier.calls.length = 0;

    await saveMedicine({ times: ['09:00'] });

    expect(notifier.calls).toMatchObject([
      { method: 'cancel', argument: MEDICATION_ID },
      { method: 'schedule', argument: { medicationId: MEDICATION_ID, time: '09:00' } },
    ]);
  });

  test('a 16:00 dose moved to 17:50 at 15:00 has one row and one alert', async () => {
    await saveMedicine({ times: ['16:00'] });
    advanceTo(`${TODAY}T15:00`);

    await saveMedicine({ times: ['17:50'] });

    expect(listDayDoses(TODAY)).toMatchObject([{ time: '17:50' }]);
    expect(listAlertTimesUntil(`${TODAY}T23:59`)).toEqual([`${TODAY}T17:50`]);
  });

  test('a taken 08:00 dose moved to 09:00 is not due again until tomorrow', async () => {
    await saveMedicine();
    advanceTo(`${TODAY}T08:05`);
    await runAction(takeDoses(listDayDoses(TODAY)));

    await saveMedicine({ times: ['09:00'] });

    expect(listDayStatuses(TODAY)).toEqual(['taken']);
    expect(listAlertTimesUntil('2027-03-02T23:59')).toEqual(['2027-03-02T09:00']);
  });

  test('a 90-day course 50 times does not raise the pending count', async () => {
    await saveMedicine({ endDate: '2027-05-29' });

    for (let minute = 10; minute < 60; minute++) {
      await saveMedicine({ endDate: '2027-05-29', times: [`08:${minute}`] });
    }

    expect(notificationCenter.peakPendingCount).toBe(60);
  });

  test.each([
    ['pausing', () => setMedicationActive(MEDICATION_ID, false)],
    ['deleting', () => deleteMedication(MEDICATION_ID)],
    ['turning off "ring on this phone"', () => savePhoneSettings({ shouldRing: false })],
  ])('%s cancels the alerts', async (_name, startAction) => {
    await saveMedicine();

    await runAction(startAction());

    expect(advanceTo('2027-03-10T00:00')).toEqual([]);
  });
});

describe('taking a dose early', () => {
  test('"Take all" at 07:50 logs 8 doses and silences only today’s 08:00', async () => {
    await saveEightMedicines();
    advanceTo(`${TODAY}T07:50`);

    await runAction(takeDoses(listDayDoses(TODAY)));
    expect(listDayStatuses(TODAY)).toEqual(Array(8).fill('taken'));
    closeApp();

    expect(advanceTo(`${TODAY}T23:59`)).toEqual([]);
    expect(advanceTo('2027-03-31T23:59')).toHaveLength(30);
  });

  test('an undo restores the dose and its alert', async () => {
    await saveMedicine({ times: ['20:00'] });
    advanceTo(`${TODAY}T19:30`);
    await runAction(takeDoses(listDayDoses(TODAY)));

    await runAction(undoDoses(listDayDoses(TODAY)));

    expect(listAlertTimesUntil(`${TODAY}T20:01`)).toEqual([`${TODAY}T20:00`]);
    expect(listDayStatuses(TODAY)).toEqual(['due']);
  });
});

describe('with the app closed', () => {
  test('a course neither rings nor is missed after its end date', async () => {
    await saveMedicine({ endDate: '2027-03-10' });
    closeApp();

    const alertTimes = listAlertTimesUntil('2027-03-20T00:00');
    await startApp();

    expect(alertTimes).toHaveLength(10);
    expect(alertTimes.at(-1)).toBe('2027-03-10T08:00');
    expect(listDayDoses('2027-03-11')).toEqual([]);
  });

  test('8 medicines at 4 shared times ring in all 120 slots of 30 days', async () => {
    await saveEightMedicines({ times: FOUR_TIMES });
    closeApp();

    const alerts = advanceTo('2027-03-31T07:00');

    expect(alerts.map(({ data }) => data.doses.medicationIds.length)).toEqual(Array(120).fill(8));
    expect(notificationCenter.peakPendingCount).toBe(4);
  });

  test('the last alert that fits the budget asks for the app, which then tops up', async () => {
    await saveMedicine({ times: FOUR_TIMES, endDate: '2027-05-29' });
    closeApp();

    const alerts = advanceTo('2027-03-15T23:00');
    await startApp();

    expect(alerts.findIndex(({ body }) => body.startsWith('Open Salpim to keep'))).toBe(59);
    expect(advanceTo('2027-03-16T23:00')).toHaveLength(4);
  });

  test('a refill reminder rings a week and a day before the supply runs out', async () => {
    await saveMedicine({ supply: { unitCount: 10, unitsPerDose: 1, countedAt: Date.now() } });
    closeApp();

    const refillAlerts = advanceTo('2027-03-20T00:00').filter(({ title }) =>
      title.includes('running low'),
    );

    expect(refillAlerts.map(({ dateTime }) => dateTime)).toEqual([
      '2027-03-04T10:00',
      '2027-03-10T10:00',
    ]);
  });
});

describe.each([
  ['an ongoing medicine', null],
  ['a course', '2027-11-30'],
])('%s', (_name, endDate) => {
  test.each([
    ['2027-03-28', ['01:30', '03:30', '08:00']],
    ['2027-10-31', ['01:30', '02:30', '08:00']],
  ])('rings once for each dose when Berlin’s clocks change on %s', async (date, expectedTimes) => {
    setTimeZone('Europe/Berlin');
    advanceTo(`${date}T00:00`);

    await saveMedicine({ times: ['01:30', '02:30', '08:00'], endDate });

    expect(listAlertTimesUntil(`${date}T23:59`)).toEqual(
      expectedTimes.map((time) => `${date}T${time}`),
    );
  });

  test('neither doubles nor drops a dose after a flight west', async () => {
    await saveMedicine({ endDate });
    advanceTo('2027-03-02T08:00');
    await runAction(takeDoses(listDayDoses('2027-03-02')));

    setTimeZone('America/Los_Angeles');
    await returnToForeground();

    expect(listAlertTimesUntil('2027-03-04T12:00')).toEqual([
      '2027-03-03T08:00',
      '2027-03-04T08:00',
    ]);
  });
});

test('hidden names appear in no pending notification', async () => {
  await saveMedicine({
    name: 'Sertraline',
    supply: { unitCount: 10, unitsPerDose: 1, countedAt: Date.now() },
  });
  const serializePending = () => JSON.stringify([...notificationCenter.pending.values()]);
  expect(serializePending()).toContain('Sertraline');

  await runAction(savePhoneSettings({ shouldHideNames: true }));

  expect(notificationCenter.pending.size).toBe(3);
  expect(serializePending()).not.toContain('Sertraline');
});
