import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFacility } from '../../../test/facilities';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { auditEntries } from '../../db/schema/audit';
import { loadGazetteHolidays } from './holidays.service';

const server = await startServerForFile();
server.clock.setTime('2026-03-02T00:30:00+09:00');
const operator = await createUser(server, { role: 'operator' });

const addHoliday = (date: string, name = '임시공휴일') =>
  operator.post('/v1/staff/holidays', { date, name });

async function listDates() {
  return (await server.guest.get('/v1/holidays')).body.items.map((holiday) => holiday.date);
}

test('the public list starts at yesterday and includes substitute holidays', async () => {
  expect((await listDates()).slice(0, 2)).toEqual(['2026-03-01', '2026-03-02']);
});

test("an operator's holiday applies to searches", async () => {
  const { id } = await createFacility(server, decodeSchedule('0900-1000;=;=;=;=;=;=;1100-1200'));

  await addHoliday('2026-03-10');
  await server.services.facilityCatalog.refresh();

  expect(
    (await server.guest.get('/v1/facilities?openAt=2026-03-10T02:00:00Z')).body.items,
  ).toMatchObject([{ id }]);
});

test('a removed holiday stays removed when the gazette is loaded again', async () => {
  await operator.delete('/v1/staff/holidays/2026-05-05');

  await loadGazetteHolidays(server.db);

  expect(await listDates()).not.toContain('2026-05-05');
});

test('a removed holiday can be added again', async () => {
  await operator.delete('/v1/staff/holidays/2026-06-06');

  await addHoliday('2026-06-06', '복원한 날');

  const { body } = await operator.get('/v1/staff/holidays?q=복원');
  expect(body.items).toEqual([{ date: '2026-06-06', name: '복원한 날', source: 'operator' }]);
});

test('adding an existing holiday gets 409', async () => {
  expect((await addHoliday('2026-12-25')).status).toBe(409);
});

test('a second removal gets 409 and is not audited', async () => {
  await operator.delete('/v1/staff/holidays/2026-10-09');

  const { status } = await operator.delete('/v1/staff/holidays/2026-10-09');

  expect(status).toBe(409);
  expect(await server.db.$count(auditEntries, eq(auditEntries.targetId, '2026-10-09'))).toBe(1);
});
