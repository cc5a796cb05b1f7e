import { facilities } from '@salpim/api/db/schema/facilities';
import { startServerForFile } from '@salpim/api/test/vitest-server';
import { SCREENINGS } from '@salpim/domain/facility';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { expect, test } from 'vitest';
import { seedFacilities } from './facilities';

const server = await startServerForFile();
await seedFacilities(server.services);
await server.services.facilityCatalog.refresh();

test.each([
  'kind=pharmacy',
  'kind=pharmacy&sundayOpen=true',
  'kind=hospital&sundayOpen=true',
  'general=true',
  'emergency=true',
  `screening=${SCREENINGS}`,
  ...SPECIALTIES.slice(0, 12).map((specialty) => `specialty=${specialty}&specialist=true`),
])('%s has results near the default centre at 03:00 on a holiday', async (filter) => {
  const { body } = await server.guest.get(`/v1/facilities?${filter}&openAt=2026-05-04T18:00:00Z`);

  expect(body.items[0]).toMatchObject({ isSample: true });
});

test('every sample phone number has the unassigned exchange 000', async () => {
  const rows = await server.db.select().from(facilities);
  const phones = rows.flatMap((row) => [row.phone, row.emergencyPhone ?? row.phone]);

  expect(new Set(phones.map((phone) => phone.split('-')[1]))).toEqual(new Set(['000']));
});

test('a database that has facilities gets no more samples', async () => {
  const initialCount = await server.db.$count(facilities);

  await seedFacilities(server.services);

  expect(await server.db.$count(facilities)).toBe(initialCount);
});
