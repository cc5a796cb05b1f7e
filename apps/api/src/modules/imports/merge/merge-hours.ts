import { facilityHours } from '../../../db/schema/facilities';
import type { HoursValues } from '../hours/schedule';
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

function matchHiraHours(table: TableOf<'details'>, places: PlaceIndex) {
  const values = new Map<StoredPlace, HoursValues | null>();
  for (const [key, { hours }] of table.records) {
    const place = places.byKey.get(key);
    if (place) values.set(place, hours);
    else table.addNote('unknown_key', key);
  }
  return { table, source: 'hira' as const, values };
}

function matchNmcHours(table: TableOf<'nmcHours'>, places: PlaceIndex) {
  const values = new Map<StoredPlace, HoursValues | null>();
  for (const { name, coordinates, hours } of table.records) {
    const place = selectUniqueMatch(
      places.matcher.listNearby(name, coordinates),
      name,
      table.addNote,
    );
    if (!place) continue;
    if (values.has(place)) table.addNote('duplicate_row', name);
    else values.set(place, hours);
  }
  return { table, source: 'nmc' as const, values };
}

export async function mergeHours(context: MergeContext, places: PlaceIndex): Promise<WriteCounts> {
  const matchedTables = [
    ...selectTables(context.tables, 'details').map((table) => matchHiraHours(table, places)),
    ...selectTables(context.tables, 'nmcHours').map((table) => matchNmcHours(table, places)),
  ];
  const storedRows = await context.tx.select().from(facilityHours);
  const changes = planRecordChanges(context, places, storedRows, matchedTables);
  return writeChanges(context.tx, facilityHours, ['facilityId', 'source'], changes);
}
