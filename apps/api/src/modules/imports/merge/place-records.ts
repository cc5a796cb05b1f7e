import type { IsoDate } from '@salpim/domain/korea-time';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../../db/client';
import { facilities } from '../../../db/schema/facilities';
import type { AddNote } from '../import-report';
import type { ParsedTable } from '../parse-file';
import { classifyChange, type RowChange } from './bulk-write';
import { createPlaceMatcher, getDistrictKey, type MatchablePlace } from './place-matching';
import { isFullRelease, type MergeContext } from './releases';

export type StoredPlace = MatchablePlace & { id: number };

export async function loadPlaceIndex(tx: Executor) {
  const { id, sourceKey, kind, name, address, phone, lat, lng, closedAt } = facilities;
  const places = await tx
    .select({ id, sourceKey, kind, name, address, phone, lat, lng, closedAt })
    .from(facilities)
    .where(eq(facilities.source, 'hira'));
  const openPlaces = places.filter((place) => !place.closedAt);
  return {
    byKey: new Map(places.map((place) => [place.sourceKey, place])),
    openById: new Map(openPlaces.map((place) => [place.id, place])),
    matcher: createPlaceMatcher(openPlaces),
  };
}

export type PlaceIndex = Awaited<ReturnType<typeof loadPlaceIndex>>;

export function selectUniqueMatch(
  candidates: StoredPlace[],
  name: string,
  addNote: AddNote,
): StoredPlace | undefined {
  if (candidates.length === 1) return candidates[0];
  addNote(candidates.length === 0 ? 'no_match' : 'ambiguous_match', name);
  return undefined;
}

/** What one source says about one place. */
interface PlaceRecord {
  facilityId: number;
  source: string;
  sourceDate: IsoDate;
}

interface MatchedTable<Row extends PlaceRecord> {
  table: ParsedTable;
  source: Row['source'];
  /** Null where the table lists the place with nothing to store. */
  values: Map<StoredPlace, Omit<Row, keyof PlaceRecord> | null>;
}

const getAreaKey = (place: StoredPlace) => `${place.kind}:${getDistrictKey(place)}`;
const toRowKey = (source: string, facilityId: number) => `${source}:${facilityId}`;

/** A newer full list replaces its source's rows in the districts that it covers. */
function listWithdrawnRows<Row extends PlaceRecord>(
  places: PlaceIndex,
  storedRows: Row[],
  { table, source, values }: MatchedTable<Row>,
): Row[] {
  const { releaseDate } = table;
  if (!releaseDate) return [];
  const listedPlaces = [...values.keys()];
  const listedIds = new Set(listedPlaces.map((place) => place.id));
  const coveredAreas = new Set(listedPlaces.map(getAreaKey));
  const getRowArea = (row: Row) => {
    const place = places.openById.get(row.facilityId);
    return place ? getAreaKey(place) : '';
  };
  const storedItems = storedRows.filter(
    (row) => row.source === source && coveredAreas.has(getRowArea(row)),
  );
  const isListed = (row: Row) => listedIds.has(row.facilityId);
  if (!isFullRelease({ storedItems, listedCount: values.size, isListed, groupings: [getRowArea] }))
    return [];
  return storedItems.filter((row) => !isListed(row) && row.sourceDate < releaseDate);
}

/** Works out the rows to write. A table only ever changes the rows of its own source. */
export function planRecordChanges<Row extends PlaceRecord>(
  { watermarks, today }: MergeContext,
  places: PlaceIndex,
  storedRows: Row[],
  matchedTables: MatchedTable<Row>[],
): RowChange<PlaceRecord>[] {
  const storedByKey = new Map(storedRows.map((row) => [toRowKey(row.source, row.facilityId), row]));
  const changes = new Map<string, RowChange<PlaceRecord>>();

  for (const stored of matchedTables.flatMap((matched) =>
    listWithdrawnRows(places, storedRows, matched),
  )) {
    changes.set(toRowKey(stored.source, stored.facilityId), { stored, next: undefined });
  }
  for (const { table, source, values } of matchedTables) {
    for (const [place, value] of values) {
      if (!watermarks.admitRow(table, source, getAreaKey(place))) continue;
      const key = toRowKey(source, place.id);
      const stored = storedByKey.get(key);
      const next = value
        ? { ...value, facilityId: place.id, source, sourceDate: table.releaseDate ?? today }
        : undefined;
      const keepsDate =
        !table.releaseDate && classifyChange<PlaceRecord>({ stored, next }) === 'redated';
      changes.set(key, { stored, next: keepsDate ? stored : next });
    }
  }
  return [...changes.values()];
}
