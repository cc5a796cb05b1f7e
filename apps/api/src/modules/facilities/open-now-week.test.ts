import { getOpenState } from '@salpim/domain/opening-hours';
import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { expect, test } from 'vitest';
import { createFacilities } from '../../../test/facilities';
import { startServerForFile } from '../../../test/vitest-server';

const HALF_HOUR_MS = 1_800_000;
const HALF_HOURS_PER_WEEK = 336;

// Tuesday to Thursday of this week are the Chuseok holidays.
const WEEK_START = Date.parse('2027-09-12T00:00:00+09:00');

const createHours = (weekdays: number[], open: string, close: string) =>
  weekdays.map((weekday) => ({ weekday, open, close }));

const server = await startServerForFile();

test('at every half hour of a week, Open now agrees with the list row and the detail', async () => {
  server.clock.setTime(new Date(WEEK_START));
  await createFacilities(server, [
    {
      name: 'lunch break',
      hours: [...createHours([1, 5], '09:00', '13:00'), ...createHours([1, 5], '14:00', '18:00')],
    },
    { name: 'overnight', hours: createHours([6], '22:00', '02:30') },
    { name: 'always open', hours: createHours([0, 1, 2, 3, 4, 5, 6], '00:00', '24:00') },
    {
      name: 'closed on holidays',
      hours: createHours([1, 2, 3], '09:00', '18:00'),
      holidayHours: [],
    },
    {
      name: 'holiday hours',
      hours: createHours([3], '09:00', '18:00'),
      holidayHours: [{ open: '10:00', close: '12:00' }],
    },
    { name: 'unlisted' },
  ]);
  const getBody = async (path: string) => (await server.guest.get(path)).body;
  const holidays = new Set((await getBody('/v1/holidays')).items.map(({ date }) => date));
  const rows = (await getBody('/v1/facilities')).items;
  const details = await Promise.all(rows.map(({ id }) => getBody(`/v1/facilities/${id}`)));
  const openCounts = {};

  for (let index = 0; index < HALF_HOURS_PER_WEEK; index++) {
    const instant = new Date(WEEK_START + index * HALF_HOUR_MS);
    const listOpenNames = (facilities) =>
      facilities
        .filter(
          ({ encodedSchedule }) =>
            'closesAt' in getOpenState(decodeSchedule(encodedSchedule), instant, holidays),
        )
        .map(({ name }) => name);
    server.clock.setTime(instant);

    const names = (await getBody('/v1/facilities?openNow=true')).items.map(({ name }) => name);

    expect(listOpenNames(rows), instant.toISOString()).toEqual(names);
    expect(listOpenNames(details), instant.toISOString()).toEqual(names);
    for (const name of names) openCounts[name] = (openCounts[name] ?? 0) + 1;
  }
  expect(openCounts).toEqual({
    'lunch break': 32,
    overnight: 9,
    'always open': 336,
    'closed on holidays': 18,
    'holiday hours': 12,
  });
});
