import { describe, expect, test } from 'vitest';
import {
  buildContext,
  buildEditedMedication,
  buildLog,
  buildMedication,
} from '../../test/medications';
import { getAdherence } from './adherence';
import { listDoses, listNextDoses } from './scheduler';

function describeDay(medication, date, now, logs = []) {
  return listDoses([medication], date, buildContext(now, logs)).map(
    ({ time, status }) => `${time} ${status}`,
  );
}

describe('a schedule', () => {
  test.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['10:59', 'due'],
    ['11:00', 'missed'],
  ])('at %s an unlogged 08:00 dose is %s', (time, status) => {
    expect(describeDay(buildMedication(), '2027-03-02', `2027-03-02T${time}`)).toEqual([
      `08:00 ${status}`,
    ]);
  });

  test('no dose falls before the medicine was added', () => {
    const medication = buildMedication({ addedAt: '2027-03-02T15:00', times: ['08:00', '20:00'] });

    expect(describeDay(medication, '2027-03-01', '2027-03-02T15:00')).toEqual([]);
    expect(describeDay(medication, '2027-03-02', '2027-03-02T15:00')).toEqual(['20:00 upcoming']);
  });

  test.each([
    ['before the start date', '2027-03-01', 0],
    ['on the start date', '2027-03-03', 1],
    ['on an unselected weekday', '2027-03-04', 0],
    ['on the end date', '2027-03-10', 1],
    ['after the end date', '2027-03-15', 0],
  ])('%s (%s) a Monday and Wednesday course has %i doses', (_name, date, doseCount) => {
    const course = buildMedication({
      daysOfWeek: [1, 3],
      startDate: '2027-03-03',
      endDate: '2027-03-10',
    });

    expect(describeDay(course, date, '2027-03-20T12:00')).toHaveLength(doseCount);
  });

  test('a pause leaves no missed doses after resuming', () => {
    const paused = buildEditedMedication(buildMedication(), '2027-03-02T12:00', { active: false });
    const resumed = buildEditedMedication(paused, '2027-03-04T12:00', { active: true });
    const countDoses = (day) => describeDay(resumed, `2027-03-0${day}`, '2027-03-06T00:00').length;

    expect([2, 3, 4, 5].map(countDoses)).toEqual([1, 0, 0, 1]);
  });
});

describe('an edit', () => {
  test('leaves the times and dose text of past days', () => {
    const original = buildMedication({ doseText: '5 mg' });
    const edited = buildEditedMedication(original, '2027-03-05T12:00', {
      times: ['21:00'],
      doseText: '10 mg',
    });

    expect(listDoses([edited], '2027-03-04', buildContext('2027-03-06T12:00'))).toMatchObject([
      { time: '08:00', doseText: '5 mg' },
    ]);
  });

  test.each([
    {
      before: ['08:00'],
      taken: '08:00',
      editedAt: '08:30',
      after: ['09:00'],
      expected: ['08:00 taken'],
    },
    {
      before: ['08:00'],
      taken: '08:00',
      editedAt: '07:55',
      after: ['09:00'],
      expected: ['08:00 taken'],
    },
    {
      before: ['08:00'],
      taken: null,
      editedAt: '08:30',
      after: ['09:00'],
      expected: ['09:00 upcoming'],
    },
    {
      before: ['08:00'],
      taken: null,
      editedAt: '15:00',
      after: ['16:00'],
      expected: ['08:00 missed', '16:00 upcoming'],
    },
    {
      before: ['08:00'],
      taken: '08:00',
      editedAt: '08:30',
      after: ['08:00', '20:00'],
      expected: ['08:00 taken', '20:00 upcoming'],
    },
    {
      before: ['20:00'],
      taken: '20:00',
      editedAt: '20:30',
      after: ['08:00', '21:00'],
      expected: ['20:00 taken'],
    },
    {
      before: ['08:00', '20:00'],
      taken: '08:00',
      editedAt: '08:30',
      after: ['09:00', '21:00'],
      expected: ['08:00 taken', '21:00 upcoming'],
    },
  ])(
    'from $before to $after at $editedAt, with $taken taken',
    ({ before, taken, editedAt, after, expected }) => {
      const now = `2027-03-02T${editedAt}`;
      const edited = buildEditedMedication(buildMedication({ times: before }), now, {
        times: after,
      });
      const logs = taken ? [buildLog(edited, `2027-03-02T${taken}`)] : [];

      expect(describeDay(edited, '2027-03-02', now, logs)).toEqual(expected);
    },
  );

  test.each(['10:00', '08:00'])(
    'of a taken dose to 09:00 and then %s adds no dose',
    (finalTime) => {
      const first = buildEditedMedication(buildMedication(), '2027-03-02T08:30', {
        times: ['09:00'],
      });
      const second = buildEditedMedication(first, '2027-03-02T09:30', { times: [finalTime] });
      const logs = [buildLog(second, '2027-03-02T08:00')];

      expect(describeDay(second, '2027-03-02', '2027-03-02T09:30', logs)).toEqual(['08:00 taken']);
    },
  );

  test('does not repeat a dose that an offline phone took at the old time', () => {
    const edited = buildEditedMedication(buildMedication(), '2027-03-02T12:00', {
      times: ['09:00'],
    });
    const logs = [buildLog(edited, '2027-03-04T08:00')];

    expect(describeDay(edited, '2027-03-04', '2027-03-04T08:30', logs)).toEqual(['08:00 taken']);
  });

  test('made with the clock years ahead applies once the clock is corrected', () => {
    const edited = buildEditedMedication(buildMedication(), '2030-01-01T12:00', {
      times: ['09:00'],
    });

    expect(describeDay(edited, '2027-03-04', '2027-03-04T07:00')).toEqual(['09:00 upcoming']);
  });

  test('made with the clock years behind adds no doses before the medicine was added', () => {
    const edited = buildEditedMedication(buildMedication(), '2021-01-01T12:00', {
      times: ['09:00'],
    });

    expect(describeDay(edited, '2027-02-28', '2027-03-04T07:00')).toEqual([]);
  });
});

describe('the next dose', () => {
  test.each([
    ['is last night’s while it is still due', { times: ['23:00'] }, '2027-03-02T23:00'],
    ['can be a week away', { times: ['00:10'], daysOfWeek: [2] }, '2027-03-09T00:10'],
    ['can be months away', { startDate: '2027-09-01' }, '2027-09-01T08:00'],
  ])('%s', (_name, fields, scheduledAt) => {
    const doses = listNextDoses([buildMedication(fields)], buildContext('2027-03-03T00:30'));

    expect(doses).toMatchObject([{ scheduledAt }]);
  });
});

test('adherence counts a late dose as taken and leaves out pending doses', () => {
  const medication = buildMedication({ times: ['06:00', '07:00', '08:00', '20:00'] });
  const context = buildContext('2027-03-02T12:00', [
    buildLog(medication, '2027-03-02T06:00'),
    buildLog(medication, '2027-03-02T07:00', { status: 'late' }),
  ]);

  expect(getAdherence(listDoses([medication], '2027-03-02', context))).toEqual({
    level: 'pending',
    takenCount: 2,
    settledCount: 3,
    percent: 66,
  });
});
