import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import { getDevice } from '../../../device/device';
import { usePreferences } from '../../../store/preferences';
import {
  AndroidImportance,
  notificationCenter,
  pressAction,
} from '../../../test/fake-expo-notifications';
import {
  advanceTo,
  closeApp,
  flushPromises,
  installApp,
  listAlertTimesUntil,
  listDayDoses,
  listDayStatuses,
  returnToForeground,
  runAction,
  saveMedicine,
  startApp,
} from '../../../test/medication-phone';
import { skipDoses, takeDoses, undoDoses } from '../data/actions';
import { requestReminderPermission } from './refresh-reminders';

const TODAY = '2027-03-01';

async function respondToAlert(alert, action: string) {
  pressAction(alert, action);
  await flushPromises();
}

function installAppOn(platform: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  canScheduleExactAlarms.mockResolvedValue(true);
  return installApp();
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => installAppOn(platform));

  test('"Taken" on a grouped alert saves 7 taken and keeps 1 skipped', async () => {
    for (let index = 0; index < 8; index++) await saveMedicine({}, index);
    const [alert] = advanceTo(`${TODAY}T08:01`);
    await runAction(skipDoses(listDayDoses(TODAY).slice(7)));

    await respondToAlert(alert, 'taken');
    await startApp();

    expect(listDayStatuses(TODAY)).toEqual([...Array(7).fill('taken'), 'skipped']);
  });

  test('"Skip" logs a skip and removes the notification', async () => {
    await saveMedicine();

    await respondToAlert(advanceTo(`${TODAY}T08:01`)[0], 'skip');

    expect(listDayStatuses(TODAY)).toEqual(['skipped']);
    expect(notificationCenter.presentedIds.size).toBe(0);
  });

  test('a cold start from "Taken" logs once, and later starts log nothing', async () => {
    await saveMedicine();
    closeApp();
    pressAction(advanceTo(`${TODAY}T08:01`)[0], 'taken');
    const launchResponse = notificationCenter.lastResponse;

    await startApp();
    expect(listDayStatuses(TODAY)).toEqual(['taken']);
    await runAction(undoDoses(listDayDoses(TODAY)));
    await startApp();
    notificationCenter.lastResponse = launchResponse;
    await startApp();

    expect(listDayStatuses(TODAY)).toEqual(['due']);
  });

  test('"Taken" on last night’s alert logs last night’s dose as late', async () => {
    await saveMedicine({ times: ['23:30'] });

    await respondToAlert(advanceTo('2027-03-02T07:00')[0], 'taken');

    expect([TODAY, '2027-03-02'].flatMap(listDayStatuses)).toEqual(['late', 'upcoming']);
  });

  test('"Snooze" rings again 10 minutes later, across a restart', async () => {
    await saveMedicine();

    await respondToAlert(advanceTo(`${TODAY}T08:01`)[0], 'snooze');
    await startApp();

    expect(listAlertTimesUntil(`${TODAY}T23:59`)).toEqual([`${TODAY}T08:11`]);
  });

  test('taking a snoozed dose cancels the snooze', async () => {
    await saveMedicine();
    await respondToAlert(advanceTo(`${TODAY}T08:01`)[0], 'snooze');

    await runAction(takeDoses(listDayDoses(TODAY)));

    expect(advanceTo(`${TODAY}T23:59`)).toEqual([]);
  });

  test('granting permission sets the reminders of a medicine saved before', async () => {
    notificationCenter.permission.granted = false;
    await saveMedicine();

    await requestReminderPermission();

    expect(listAlertTimesUntil(`${TODAY}T09:00`)).toEqual([`${TODAY}T08:00`]);
  });

  test('a refusal that cannot be asked again reads as denied', async () => {
    notificationCenter.permission = { granted: false, canAskAgain: false };

    expect(await getDevice().notifier.permissionState()).toBe('denied');
  });

  test('a test reminder rings although the plan is refreshed first', async () => {
    await getDevice().notifier.sendTestReminder();
    await returnToForeground();

    expect(advanceTo(`${TODAY}T07:01`)).toMatchObject([{ title: 'Test reminder' }]);
  });

  test('pending alerts follow a change of language', async () => {
    await saveMedicine();

    usePreferences.setState({ language: 'ko' });
    await flushPromises();

    expect(advanceTo(`${TODAY}T09:00`)).toMatchObject([{ title: '오전 8:00 약 드실 시간이에요' }]);
  });
});

describe('Android settings', () => {
  beforeEach(() => installAppOn('android'));

  test('the channel has high importance', () => {
    expect([...notificationCenter.channels.values()]).toMatchObject([
      { importance: AndroidImportance.HIGH },
    ]);
  });

  test('a channel that the user turned off reads as denied', async () => {
    notificationCenter.channels.get('reminders').importance = AndroidImportance.NONE;

    expect(await getDevice().notifier.permissionState()).toBe('denied');
  });

  test('without exact alarms, settings open at the alarms page', async () => {
    canScheduleExactAlarms.mockResolvedValue(false);

    await getDevice().notifier.openSettings();

    expect(await getDevice().notifier.permissionState()).toBe('inexact');
    expect(openSettings).toHaveBeenLastCalledWith('alarms');
  });

  test('granting exact alarms sets every pending alarm again', async () => {
    canScheduleExactAlarms.mockResolvedValue(false);
    await saveMedicine({ times: ['08:00', '20:00'] });
    notificationCenter.scheduleCallCount = 0;

    canScheduleExactAlarms.mockResolvedValue(true);
    await returnToForeground();

    expect(notificationCenter.scheduleCallCount).toBe(2);
  });
});
