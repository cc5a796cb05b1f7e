import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFacilities, createFacility } from '../../../test/facilities';
import { createUser } from '../../../test/users';
import { startServerForFile } from '../../../test/vitest-server';
import { auditEntries } from '../../db/schema/audit';
import { facilityHours } from '../../db/schema/facilities';

const server = await startServerForFile();
const operator = await createUser(server, { role: 'operator' });

const editFacility = (id: string, changes: object) =>
  operator.patch(`/v1/staff/facilities/${id}`, { version: 0, ...changes });

test('edited hours, phone and screenings reach the search', async () => {
  const { id } = await createFacility(server);
  const schedule = decodeSchedule('0900-1300;=;=;=;=;=;=;?');

  await editFacility(id, { phone: '02 000 9999', screenings: ['breast'], schedule });
  await server.services.facilityCatalog.refresh();

  const { body } = await server.guest.get('/v1/facilities?sundayOpen=true&screening=breast');
  expect(body.items).toMatchObject([{ id, phone: '02-000-9999' }]);
});

test('null restores the imported value and leaves the other overrides', async () => {
  const { id, phone } = await createFacility(server, { screenings: ['lung'] });
  await editFacility(id, { phone: '02-000-9999', screenings: [] });

  const { body } = await editFacility(id, { version: 1, phone: null });

  expect(body).toMatchObject({
    phone,
    screenings: [],
    overriddenFields: ['screenings'],
    version: 2,
  });
});

test('an imported note is dropped only where its hours were changed', async () => {
  const { id } = await createFacility(server, decodeSchedule(';0900-1800;=;=;=;=;=;'));
  await server.db
    .update(facilityHours)
    .set({ sundayNote: '휴진', holidayNote: '전부 휴진', lunchNote: '없음' })
    .where(eq(facilityHours.facilityId, Number(id)));

  const { body } = await editFacility(id, { schedule: decodeSchedule('0900-1800;=;=;=;=;=;=;') });

  expect(body).toMatchObject({ sundayNote: null, holidayNote: '전부 휴진', lunchNote: '없음' });
});

test('of two concurrent edits one is saved and audited, and the other gets 409', async () => {
  const { id } = await createFacility(server);

  const responses = await Promise.all(
    ['02-000-1111', '02-000-2222'].map((phone) => editFacility(id, { phone })),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(await server.db.$count(auditEntries, eq(auditEntries.targetId, id))).toBe(1);
});

test.each([
  ['phone', { phone: '200-1234' }],
  ['schedule.hours', { schedule: decodeSchedule(';0900-1400,1300-1800;;;;;;?') }],
  ['schedule.hours.0.close', { schedule: decodeSchedule(';0900-0900;;;;;;?') }],
  ['schedule.hours.0.close', { schedule: decodeSchedule(';0900-2430;;;;;;?') }],
  ['schedule.holidayHours', { schedule: decodeSchedule(';;;;;;;2000-0200,2100-2200') }],
  [
    'schedule.unknownWeekdays',
    { schedule: { ...decodeSchedule('0900-1300;;;;;;;?'), unknownWeekdays: [0] } },
  ],
])('an invalid %s is refused', async (field, changes) => {
  const { id } = await createFacility(server);

  const { body } = await editFacility(id, changes);

  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('an editor cannot edit a facility', async () => {
  const { id } = await createFacility(server);
  const editor = await createUser(server, { role: 'editor' });

  expect((await editor.patch(`/v1/staff/facilities/${id}`, { version: 0 })).status).toBe(403);
});

const [edited, closed, pharmacy] = await createFacilities(server, [
  { name: '물빛의원', lat: 38 },
  { name: '물빛병원', closedAt: new Date() },
  { name: '물빛약국', kind: 'pharmacy', lat: 35 },
]);
await editFacility(edited.id, { phone: '02-000-9999' });

test.each([
  ['q=물빛&overridden=true', edited],
  ['q=물빛&closed=true&kind=hospital', closed],
  ['q=물빛&kind=pharmacy', pharmacy],
  [`q=${closed.id}`, closed],
])('the staff list filters by %s', async (query, { id }) => {
  expect((await operator.get(`/v1/staff/facilities?${query}`)).body.items).toMatchObject([{ id }]);
});

test('the staff list pages by id', async () => {
  const firstPage = await operator.get('/v1/staff/facilities?q=물빛&limit=2');

  const { body } = await operator.get(
    `/v1/staff/facilities?q=물빛&cursor=${firstPage.body.nextCursor}`,
  );

  expect(body).toEqual({ items: [expect.objectContaining({ id: pharmacy.id })] });
});
