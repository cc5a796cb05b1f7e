import { randomUUID } from 'node:crypto';
import { facilities, facilityHours, facilityScreenings } from '../src/db/schema/facilities';
import { bumpFacilityRevision } from '../src/modules/facilities/facility-revision.service';
import type { TestServer } from './server';

const SOURCE_DATE = '2026-03-01';

const DEFAULT_FACILITY = {
  source: 'hira',
  sourceDate: SOURCE_DATE,
  kind: 'hospital',
  category: 'clinic',
  name: '시청앞의원',
  address: '서울특별시 중구 세종대로 110 (태평로1가)',
  neighborhood: '태평로1가',
  phone: '02-000-0001',
  lat: 37.5665,
  lng: 126.978,
};

async function insertFacility(tx, updatedAt: Date, definition) {
  const {
    hours,
    unknownWeekdays = [],
    holidayHours = null,
    sundayOpen,
    screenings,
    ...columns
  } = definition;
  const [facility] = await tx
    .insert(facilities)
    .values({ ...DEFAULT_FACILITY, sourceKey: randomUUID(), updatedAt, ...columns })
    .returning();
  const origin = { facilityId: facility.id, sourceDate: SOURCE_DATE };
  if (hours) {
    await tx.insert(facilityHours).values({
      ...origin,
      source: 'hira',
      schedule: { hours, unknownWeekdays, holidayHours },
      sundayOpen: sundayOpen ?? hours.some((row) => row.weekday === 0),
    });
  }
  if (screenings)
    await tx.insert(facilityScreenings).values({ ...origin, source: 'district', screenings });
  return { ...facility, id: String(facility.id) };
}

/** Inserts facilities, at Seoul City Hall by default, and waits until searches can see them. */
export async function createFacilities(server: TestServer, definitions: object[]) {
  const created = [];
  await server.db.transaction(async (tx) => {
    for (const definition of definitions)
      created.push(await insertFacility(tx, server.clock.now(), definition));
    await bumpFacilityRevision(tx);
  });
  await server.services.facilityCatalog.refresh();
  return created;
}

export async function createFacility(server: TestServer, definition = {}) {
  const [facility] = await createFacilities(server, [definition]);
  return facility;
}
