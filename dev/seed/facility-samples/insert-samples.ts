import type { Executor } from '@salpim/api/db/client';
import { facilities, facilityHours, facilityScreenings } from '@salpim/api/db/schema/facilities';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { SampleFacility } from './sample-facility';

/** Sends `rows` as one JSON parameter, which is much faster than a parameter for each value. */
async function insertRows(db: Executor, table: PgTable, rows: object[]): Promise<void> {
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value])),
  );
  await db.execute(
    sql`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(records)})`,
  );
}

async function reserveFacilityIds(db: Executor, idCount: number): Promise<number[]> {
  const { rows } = await db.execute<{ id: number }>(
    sql`SELECT nextval(pg_get_serial_sequence('facilities', 'id'))::integer AS id
        FROM generate_series(1, ${idCount})`,
  );
  return rows.map((row) => row.id);
}

export async function insertSampleFacilities(
  db: Executor,
  samples: SampleFacility[],
  now: Date,
): Promise<void> {
  const ids = await reserveFacilityIds(db, samples.length);
  const origin = { source: 'sample', sourceDate: getKoreaDate(now) };
  const facilityRows: object[] = [];
  const hoursRows: object[] = [];
  const screeningRows: object[] = [];
  for (const [index, { columns, hours, screenings }] of samples.entries()) {
    const id = ids[index];
    facilityRows.push({ id, sourceKey: `sample:${id}`, updatedAt: now, ...origin, ...columns });
    if (hours) hoursRows.push({ facilityId: id, ...origin, ...hours });
    if (screenings.length > 0) screeningRows.push({ facilityId: id, ...origin, screenings });
  }
  await insertRows(db, facilities, facilityRows);
  await insertRows(db, facilityHours, hoursRows);
  await insertRows(db, facilityScreenings, screeningRows);
}
