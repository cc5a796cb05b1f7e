import { SCREENINGS, type Screening } from '@salpim/domain/facility';
import { facilityScreenings } from '../../../db/schema/facilities';
import type { WriteCounts } from '../import-report';
import { selectTables, type TableOf } from '../parse-file';
import { writeChanges } from './bulk-write';
import {
  planRecordChanges,
  selectUniqueMatch,
  type PlaceIndex,
  type StoredPlace,
} from './place-records';
import type { MergeContext } from './releases';

/** A centre that is listed on several rows offers the screenings of all of them. */
function matchScreenings(table: TableOf<'screenings'>, places: PlaceIndex) {
  const values = new Map<StoredPlace, { screenings: Screening[] } | null>();
  for (const record of table.records) {
    const place = selectUniqueMatch(
      places.matcher.listInDistrict(record),
      record.name,
      table.addNote,
    );
    if (!place) continue;
    const listed = [...record.screenings, ...(values.get(place)?.screenings ?? [])];
    const screenings = SCREENINGS.filter((screening) => listed.includes(screening));
    values.set(place, screenings.length > 0 ? { screenings } : null);
  }
  return { table, source: table.source, values };
}

export async function mergeScreenings(
  context: MergeContext,
  places: PlaceIndex,
): Promise<WriteCounts> {
  const matchedTables = selectTables(context.tables, 'screenings').map((table) =>
    matchScreenings(table, places),
  );
  const storedRows = await context.tx.select().from(facilityScreenings);
  const changes = planRecordChanges(context, places, storedRows, matchedTables);
  return writeChanges(context.tx, facilityScreenings, ['facilityId', 'source'], changes);
}
