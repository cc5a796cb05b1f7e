import { parseAddress } from '@salpim/domain/address';
import type { Coordinates } from '@salpim/domain/facility';
import type { Database } from '../../../db/client';
import { createAreaIndex, type AreaIndex } from '../areas/area-index';
import { generateStationEntries } from '../areas/stations';
import { sortDirectory, type DirectoryEntry } from '../directory';
import { addToGroup } from '../maps';
import { FacilityTable } from './facility-table';
import type { IndexEntry } from './index-entry';
import { loadEntries } from './load-entries';
import { createNameIndex } from './name-index';
import { listNearestFacilities } from './nearest';
import { planQuery, type FacilityIndex } from './query-plan';
import { createTreeIndex, getSpatialOrder, type SpatialIndex } from './spatial-index';
import type { Tag } from './tags';
import { processInTimeSlices } from './time-slices';

/** An immutable view of one revision of the facility tables. */
export interface SearchIndex extends FacilityIndex {
  revision: number;
  areas: AreaIndex;
  directory: DirectoryEntry[];
}

const STATION_ADDRESS_RADIUS_M = 2000;

/** Table rows are in spatial order. The name index lists them in the order of `entries`. */
async function indexFacilities(entries: IndexEntry[]): Promise<FacilityIndex> {
  const table = new FacilityTable(
    entries.reduce((sum, entry) => sum + entry.summaryJson.length, 0),
  );
  const rowsInEntryOrder = new Uint32Array(entries.length);
  const rowsByTag = new Map<Tag, number[]>();
  await processInTimeSlices(getSpatialOrder(entries), (entryIndex) => {
    const row = table.appendRow(entries[entryIndex] as IndexEntry);
    rowsInEntryOrder[entryIndex] = row;
    for (const tag of table.getTags(row)) addToGroup(rowsByTag, tag, row);
  });

  const names = createNameIndex();
  await processInTimeSlices(rowsInEntryOrder, (row) => names.addRow(row, table.getNameKeys(row)));

  const spatialIndexes = new Map<Tag, SpatialIndex>();
  await processInTimeSlices(rowsByTag, ([tag, rows]) =>
    spatialIndexes.set(tag, createTreeIndex(table, rows)),
  );
  return { table, names, spatialIndexes };
}

function findNearestAddress(index: FacilityIndex, center: Coordinates) {
  const plan = planQuery(index, { tags: ['active'] });
  const [nearest] = listNearestFacilities(plan, {
    center,
    radiusM: STATION_ADDRESS_RADIUS_M,
    limit: 1,
  });
  return parseAddress(nearest?.address ?? '');
}

/** Builds an index without blocking the event loop for long. Rejects once `signal` aborts. */
export async function buildSearchIndex(db: Database, signal: AbortSignal): Promise<SearchIndex> {
  const { revision, entries, directory, areaTree, stations } = await loadEntries(db, signal);
  const facilityIndex = await indexFacilities(entries);

  const areas = createAreaIndex();
  await processInTimeSlices(areaTree.generateEntries(), areas.addArea);
  await processInTimeSlices(
    generateStationEntries(stations, (station) => findNearestAddress(facilityIndex, station)),
    areas.addArea,
  );
  return { ...facilityIndex, revision, areas, directory: sortDirectory(directory) };
}
