import { normalizePhone } from '@salpim/domain/phone';
import { eq } from 'drizzle-orm';
import { facilities } from '../../../db/schema/facilities';
import type { WriteCounts } from '../import-report';
import { selectTables, type ParsedTable } from '../parse-file';
import { classifyChange, writeChanges, type RowChange } from './bulk-write';
import { applyPlaceList, type Place, type PlaceMap } from './place-list';
import { getRegion } from './place-matching';
import type { MergeContext } from './releases';

// Dental and nursing hospitals also report emergency beds, but take no emergencies.
const EMERGENCY_TYPE_PATTERN = /^(상급종합(병원)?|종합병원|병원|보건의료원)$/;

function applyAttributes<Value>(
  { watermarks }: MergeContext,
  places: PlaceMap,
  table: ParsedTable,
  records: Map<string, Value>,
  getAttributes: (value: Value, place: Place) => Partial<Place>,
): void {
  for (const [key, value] of records) {
    const place = places.get(key);
    if (!place) table.addNote('unknown_key', key);
    else if (watermarks.admitRow(table, place.kind, getRegion(place)))
      places.set(key, Object.assign({ ...place }, getAttributes(value, place)));
  }
}

function applyTables(context: MergeContext, places: PlaceMap): void {
  for (const table of selectTables(context.tables, 'places'))
    applyPlaceList(context, places, table);
  for (const table of selectTables(context.tables, 'beds')) {
    applyAttributes(
      context,
      places,
      table,
      table.records,
      ({ bedCount, hasEmergencyBeds }, place) => ({
        bedCount,
        hasEmergencyRoom: hasEmergencyBeds && EMERGENCY_TYPE_PATTERN.test(place.typeName ?? ''),
      }),
    );
  }
  for (const table of selectTables(context.tables, 'specialties')) {
    applyAttributes(context, places, table, table.records, (attributes) => attributes);
  }
  for (const table of selectTables(context.tables, 'details')) {
    // mergeHours reports this table's unmatched and outdated rows.
    const unreportedTable = { ...table, addNote: () => undefined };
    applyAttributes(
      context,
      places,
      unreportedTable,
      table.records,
      ({ emergencyPhoneText }, place) => ({
        emergencyPhone: place.hasEmergencyRoom
          ? normalizePhone(emergencyPhoneText, place.address)
          : null,
      }),
    );
  }
}

/** Applies HIRA's tables to a copy of the stored places, then writes the difference. */
export async function mergePlaces(context: MergeContext): Promise<WriteCounts> {
  const storedPlaces: Place[] = await context.tx
    .select()
    .from(facilities)
    .where(eq(facilities.source, 'hira'));
  const storedById = new Map(storedPlaces.map((place) => [place.id, place]));
  const places: PlaceMap = new Map(storedPlaces.map((place) => [place.sourceKey, place]));
  applyTables(context, places);

  const changes: RowChange<Place>[] = [];
  for (const next of places.values()) {
    const change = { stored: storedById.get(next.id), next };
    if (change.stored === next) continue;
    if (classifyChange(change) !== 'unchanged') next.updatedAt = context.now;
    changes.push(change);
  }
  const counts = await writeChanges(context.tx, facilities, ['id'], changes);
  const closedCount = changes.filter(
    ({ stored, next }) => next?.closedAt && !stored?.closedAt,
  ).length;
  return { ...counts, changed: counts.changed - closedCount, removed: closedCount };
}
