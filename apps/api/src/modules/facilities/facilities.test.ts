import { facilitySchema } from '@salpim/contract/facilities';
import { decodeSchedule } from '@salpim/domain/schedule-codec';
import { expect, test } from 'vitest';
import { createFacility } from '../../../test/facilities';
import { startServerForFile } from '../../../test/vitest-server';
import { facilityHours, facilityScreenings } from '../../db/schema/facilities';

const server = await startServerForFile();

async function getDetail(id: string) {
  return facilitySchema.parse((await server.guest.get(`/v1/facilities/${id}`)).body);
}

test('the detail names the source and date of each kind of data', async () => {
  const { id } = await createFacility(server, {
    ...decodeSchedule('0900-1800;=;=;=;=;=;=;?'),
    screenings: ['lung'],
  });

  expect((await getDetail(id)).sources).toEqual([
    { subject: 'facility', source: 'hira', date: '2026-03-01' },
    { subject: 'hours', source: 'hira', date: '2026-03-01' },
    { subject: 'screenings', source: 'district', date: '2026-03-01' },
  ]);
});

test("each day's hours come from the newest source that lists the day", async () => {
  const { id } = await createFacility(server, decodeSchedule(';0900-1800;=;=;=;=;0900-1300;'));
  await server.db.insert(facilityHours).values({
    facilityId: Number(id),
    source: 'nmc',
    sourceDate: '2026-04-01',
    schedule: decodeSchedule('?;1000-1900;=;=;=;=;?;?'),
    sundayOpen: false,
  });

  expect(await getDetail(id)).toMatchObject(decodeSchedule(';1000-1900;=;=;=;=;0900-1300;'));
});

test('screenings from every source are combined', async () => {
  const { id } = await createFacility(server, { screenings: ['lung'] });
  await server.db.insert(facilityScreenings).values({
    facilityId: Number(id),
    source: 'nhis',
    sourceDate: '2026-04-01',
    screenings: ['liver', 'lung'],
  });

  expect((await getDetail(id)).screenings).toEqual(['liver', 'lung']);
});

test('a closed facility keeps its detail', async () => {
  const closedAt = '2026-06-01T00:00:00.000Z';
  const { id } = await createFacility(server, { closedAt: new Date(closedAt) });

  expect(await getDetail(id)).toMatchObject({ closedAt });
});

test('a search omits a closed facility', async () => {
  await createFacility(server, { name: '폐업의원', closedAt: new Date() });

  expect((await server.guest.get('/v1/facilities?q=폐업의원')).body).toMatchObject({
    items: [],
    fartherItems: [],
  });
});

test('an unknown id gets 404', async () => {
  expect((await server.guest.get('/v1/facilities/999999999')).status).toBe(404);
});
