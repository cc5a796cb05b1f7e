import { clearSession, getSession, saveSession } from '../../../store/session';
import {
  advanceTo,
  buildLogs,
  buildMedication,
  closeApp,
  createMedicationId,
  flushPromises,
  installApp,
  listAlertTimesUntil,
  listDayDoses,
  listDayStatuses,
  listStoredMedications,
  returnToForeground,
  runAction,
  saveMedicine,
  startApp,
  toSeoulInstant,
} from '../../../test/medication-phone';
import { clearMedicationData, flushMedicationChanges } from '../local-data';
import { takeDoses, undoDoses } from './actions';

const TODAY = '2027-03-01';

beforeEach(installApp);

function signIn(id: string, deletionRequestedAt: string | null = null) {
  return runAction(
    saveSession({ accessToken: id, refreshToken: id, user: { id, deletionRequestedAt } }),
  );
}

/** Accepts every record, with `getOverrides` merged into each reply. Returns the request bodies. */
function stubServer(getOverrides = (_request) => ({})) {
  const requests = [];
  globalThis.fetch = async (_url, init) => {
    const request = JSON.parse(init.body);
    requests.push(request);
    const body = {
      results: {
        medications: request.medications.map(() => 'accepted'),
        doseLogs: request.doseLogs.map(() => 'accepted'),
      },
      medications: [],
      doseLogs: [],
      cursor: request.cursor,
      hasMore: false,
      streak: { startDate: TODAY, firstSeenDates: {}, lastAwardDate: null },
      pointsEarned: 0,
      serverTime: Date.now(),
      ...(await getOverrides(request)),
    };
    return { ok: true, status: 200, json: async () => body };
  };
  return requests;
}

const stubLostReplies = () =>
  stubServer(() => Promise.reject(new TypeError('Network request failed')));

function stubDelayedReplies() {
  let releaseReplies;
  const overrides = new Promise((resolve) => (releaseReplies = resolve));
  return { requests: stubServer(() => overrides), releaseReplies };
}

async function expireSession() {
  const error = { code: 'unauthenticated', message: 'Please sign in.' };
  globalThis.fetch = async () => ({ ok: false, status: 401, json: async () => ({ error }) });
  await returnToForeground();
}

describe('the outbox', () => {
  test('sends a guest’s records on signing in', async () => {
    const requests = stubServer();
    await saveMedicine();
    await runAction(takeDoses(listDayDoses(TODAY)));

    await signIn('first');

    expect(requests).toMatchObject([
      { medications: [{ name: 'Aspirin' }], doseLogs: [{ time: '08:00' }] },
    ]);
  });

  test('sends only what changed', async () => {
    stubServer();
    await signIn('first');
    await saveMedicine({ times: ['08:00', '20:00'] });
    await runAction(takeDoses(listDayDoses(TODAY).slice(0, 1)));
    const requests = stubServer();

    await runAction(takeDoses(listDayDoses(TODAY).slice(1)));

    expect(requests).toMatchObject([{ medications: [], doseLogs: [{ time: '20:00' }] }]);
  });

  test('sends a record again after a lost reply and a restart', async () => {
    stubLostReplies();
    await signIn('first');
    await saveMedicine();
    expect(await flushMedicationChanges()).toBe(false);
    closeApp();
    const requests = stubServer();

    await startApp();

    expect(requests).toMatchObject([{ medications: [{ name: 'Aspirin' }] }]);
    expect(await flushMedicationChanges()).toBe(true);
  });

  test('retries a failed sync after a minute', async () => {
    await signIn('first');
    await saveMedicine();
    const requests = stubServer();

    await runAction(jest.advanceTimersByTimeAsync(60_000));

    expect(requests).toHaveLength(1);
  });

  test('sends an undo made while the check-off was in flight', async () => {
    await saveMedicine();
    await runAction(takeDoses(listDayDoses(TODAY)));
    const { requests, releaseReplies } = stubDelayedReplies();
    await signIn('first');

    await runAction(undoDoses(listDayDoses(TODAY)));
    releaseReplies({});
    await flushPromises();

    expect(requests.flatMap(({ doseLogs }) => doseLogs)).toMatchObject([
      { marks: [{ status: 'taken' }] },
      { marks: [{ status: 'undone' }] },
    ]);
  });

  test('sends the records behind a full batch of refused ones, and keeps those', async () => {
    await saveMedicine();
    await runAction(takeDoses(buildLogs(buildMedication(), '2025-06-01', TODAY)));
    const requests = stubServer(({ medications, doseLogs }) => ({
      results: {
        medications: medications.map(() => 'accepted'),
        doseLogs: doseLogs.map(({ date }) => (date === TODAY ? 'accepted' : 'invalid')),
      },
    }));

    await signIn('first');

    expect(requests.flatMap(({ doseLogs }) => doseLogs.map(({ date }) => date))).toContain(TODAY);
    expect(await flushMedicationChanges()).toBe(false);
  });
});

test('medicines on every page of a download are stored and ring', async () => {
  stubServer(({ cursor: { medications: pageIndex } }) => ({
    medications: [
      buildMedication({ id: createMedicationId(pageIndex), times: [`1${pageIndex}:00`] }),
    ],
    cursor: { medications: pageIndex + 1, doseLogs: 0 },
    hasMore: pageIndex === 0,
  }));

  await signIn('first');

  expect(listAlertTimesUntil(`${TODAY}T23:00`)).toEqual([`${TODAY}T10:00`, `${TODAY}T11:00`]);
});

test('a reply that arrives after signing out restores nothing', async () => {
  const { releaseReplies } = stubDelayedReplies();
  await signIn('first');
  await clearSession('signed-out');
  await clearMedicationData();

  releaseReplies({ medications: [buildMedication()] });
  await flushPromises();

  expect(listStoredMedications()).toEqual([]);
});

describe('with a synced medicine', () => {
  beforeEach(async () => {
    stubServer();
    await signIn('first');
    await saveMedicine();
  });

  test('reminders ring after an offline start', async () => {
    stubLostReplies();

    await startApp();

    expect(advanceTo('2027-03-07T23:00')).toHaveLength(7);
  });

  test('a medicine that the server has lost is sent again with its next dose', async () => {
    let hasMedication = false;
    stubServer(({ medications, doseLogs }) => {
      hasMedication ||= medications.length > 0;
      const logResult = hasMedication ? 'accepted' : 'unknown_medication';
      return {
        results: {
          medications: medications.map(() => 'accepted'),
          doseLogs: doseLogs.map(() => logResult),
        },
      };
    });

    await runAction(takeDoses(listDayDoses(TODAY)));

    expect(await flushMedicationChanges()).toBe(true);
  });

  test('clearing local data cancels the alerts', async () => {
    await runAction(clearMedicationData());

    expect(advanceTo('2027-03-10T00:00')).toEqual([]);
  });

  test('a medicine added while deletion is pending survives the next clearing', async () => {
    await signIn('first', '2027-03-01T00:00:00Z');
    await runAction(clearMedicationData());
    await saveMedicine();

    await runAction(clearMedicationData());

    expect(advanceTo('2027-03-07T23:00')).toHaveLength(7);
  });

  test('reminders ring after the session expires', async () => {
    await expireSession();
    await startApp();

    expect(getSession()).toBeNull();
    expect(advanceTo('2027-03-07T23:00')).toHaveLength(7);
  });

  test('another account that signs in after the expiry receives none of the records', async () => {
    await expireSession();
    await runAction(takeDoses(listDayDoses(TODAY)));
    const requests = stubServer();

    await signIn('second');

    expect(requests).toMatchObject([{ userId: 'second', medications: [], doseLogs: [] }]);
    expect(listStoredMedications()).toEqual([]);
    expect(advanceTo('2027-03-07T23:00')).toEqual([]);
  });

  test('unsent records reach their own account after another has used the phone', async () => {
    await expireSession();
    await runAction(takeDoses(listDayDoses(TODAY)));
    stubServer();
    await signIn('second');
    await clearSession('signed-out');
    await clearMedicationData();
    const requests = stubServer();

    await signIn('first');

    expect(requests[0]).toMatchObject({ userId: 'first', doseLogs: [{ date: TODAY }] });
  });

  test('a dose logged while the clock was days ahead is due again once it is corrected', async () => {
    const serverTime = Date.now();
    stubServer(({ doseLogs }) => ({
      serverTime,
      results: { medications: [], doseLogs: doseLogs.map(() => 'future_dose') },
    }));
    jest.setSystemTime(toSeoulInstant('2027-03-05T08:00'));
    await runAction(takeDoses(listDayDoses('2027-03-05')));
    expect(listDayStatuses('2027-03-05')).toEqual(['taken']);

    jest.setSystemTime(serverTime);
    await returnToForeground();

    expect(listDayStatuses('2027-03-05')).toEqual(['upcoming']);
  });

  test('setting the clock back does not make a missed dose on time', async () => {
    advanceTo('2027-03-02T07:00');
    await returnToForeground();
    jest.setSystemTime(toSeoulInstant(`${TODAY}T08:00`));

    await runAction(takeDoses(listDayDoses(TODAY)));

    expect(listDayStatuses(TODAY)).toEqual(['late']);
  });
});
