import type { facilities } from '../../../db/schema/facilities';
import { ImportError, REFUSALS } from '../import-error';
import type { TableOf } from '../parse-file';
import { createPlaceMatcher, getDistrictKey, getRegion } from './place-matching';
import { isFullRelease, type MergeContext } from './releases';

/** A new place has no id yet. */
export type Place = Omit<typeof facilities.$inferSelect, 'id'> & { id?: number };

/** The state of HIRA's places as the run proceeds, by source key. */
export type PlaceMap = Map<string, Place>;

/** Returns the stored places that the table lists under another key, each with that key. */
function findRekeyedPlaces(places: PlaceMap, table: TableOf<'places'>): Map<Place, string> {
  const rekeyed = new Map<Place, string>();
  const newRecords = [...table.records].filter(([key]) => !places.has(key));
  if (newRecords.length === 0) return rekeyed;

  const matcher = createPlaceMatcher(
    [...places.values()].filter((place) => !table.records.has(place.sourceKey)),
  );
  for (const [key, { coordinates, values }] of newRecords) {
    const nearby = coordinates ? matcher.listNearby(values.name, coordinates) : [];
    const [place, ...others] =
      nearby.length > 1 ? nearby.filter(({ address }) => address === values.address) : nearby;
    if (place?.kind === values.kind && others.length === 0 && !rekeyed.has(place))
      rekeyed.set(place, key);
  }
  return rekeyed;
}

/** HIRA's keys can change between releases. A place keeps its id by taking over the new key. */
function rekeyPlaces(places: PlaceMap, table: TableOf<'places'>): void {
  let unorderedCount = 0;
  for (const [place, sourceKey] of findRekeyedPlaces(places, table)) {
    // Within one release, two keys are two places.
    if (table.releaseDate === null || table.releaseDate === place.sourceDate) {
      unorderedCount += 1;
      continue;
    }
    places.delete(place.sourceKey);
    places.set(sourceKey, { ...place, sourceKey });
    table.addNote('rekeyed', place.name);
  }
  if (unorderedCount > table.records.size / 2)
    throw new ImportError(REFUSALS.unorderedRelease, table.name);
}

function upsertPlaces(
  { now, today }: MergeContext,
  places: PlaceMap,
  { records, releaseDate, addNote }: TableOf<'places'>,
): void {
  for (const [sourceKey, { coordinates, values }] of records) {
    const previous = places.get(sourceKey);
    const point = coordinates ?? (previous?.address === values.address ? previous : undefined);
    if (!point) {
      addNote('no_coordinates', values.name);
      continue;
    }
    // Spelled out, because V8 is slow to merge several spreads into 100,000 objects.
    const place: Place = {
      id: previous?.id,
      source: 'hira',
      sourceKey,
      sourceDate: releaseDate ?? previous?.sourceDate ?? today,
      kind: values.kind,
      category: values.category,
      typeName: values.typeName,
      name: values.name,
      address: values.address,
      neighborhood: values.neighborhood,
      phone: values.phone,
      website: values.website,
      lat: point.lat,
      lng: point.lng,
      specialties: previous?.specialties ?? [],
      specialistSpecialties: previous?.specialistSpecialties ?? [],
      departments: previous?.departments ?? [],
      bedCount: previous?.bedCount ?? null,
      hasEmergencyRoom: previous?.hasEmergencyRoom ?? false,
      emergencyPhone: previous?.emergencyPhone ?? null,
      closedAt: previous?.closedAt ?? null,
      updatedAt: previous?.updatedAt ?? now,
    };
    if (place.closedAt && releaseDate) {
      place.closedAt = null;
      addNote('reopened', place.name);
    }
    places.set(sourceKey, place);
  }
}

function closeUnlistedPlaces(
  { now }: MergeContext,
  places: PlaceMap,
  { records, releaseDate, addNote }: TableOf<'places'>,
): void {
  const listedKinds = new Set([...records.values()].map((record) => record.values.kind));
  const openPlaces = [...places.values()].filter(
    (place) => !place.closedAt && listedKinds.has(place.kind),
  );
  const isListed = (place: Place) => records.has(place.sourceKey);
  const unlistedPlaces = openPlaces.filter((place) => !isListed(place));
  if (unlistedPlaces.length === 0) return;

  const isFull = isFullRelease({
    storedItems: openPlaces,
    listedCount: records.size,
    isListed,
    groupings: [getDistrictKey, (place) => place.typeName ?? ''],
  });
  for (const place of unlistedPlaces) {
    if (isFull && releaseDate && releaseDate > place.sourceDate)
      places.set(place.sourceKey, { ...place, closedAt: now });
    else addNote('partial_release');
  }
}

export function applyPlaceList(
  context: MergeContext,
  places: PlaceMap,
  table: TableOf<'places'>,
): void {
  const records = new Map(
    [...table.records].filter(([, { values }]) =>
      context.watermarks.admitRow(table, values.kind, getRegion(values)),
    ),
  );
  // A release that is mostly outdated is superseded as a whole, also where its successor is silent.
  if (records.size < table.records.size / 2) {
    records.forEach(() => table.addNote('outdated'));
    return;
  }
  const admittedTable = { ...table, records };
  rekeyPlaces(places, admittedTable);
  closeUnlistedPlaces(context, places, admittedTable);
  upsertPlaces(context, places, admittedTable);
}
