import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { parseAddress } from '@salpim/domain/address';
import type { Coordinates } from '@salpim/domain/facility';
import type { Database, Executor } from '../../../db/client';
import { createAreaIndex, type AreaIndex } from '../areas/area-index';
import { createAreaTree } from '../areas/area-tree';
import { generateStationEntries } from '../areas/stations';
import { createDirectoryEntry, sortDirectory, type DirectoryEntry } from '../directory';
import { listFacilityRecordsAfter, listStations } from '../facilities.repo';
import { getFacilityRevision } from '../facility-revision.service';
import { toFacility } from '../facility-views';
import { addToGroup } from '../maps';
import { createEntryFactory, parseSummary, type IndexEntry } from './index-entry';
import { createNameIndex, type NameIndex } from './name-index';
import { createTreeIndex, type SpatialIndex } from './spatial-index';
import type { Tag } from './tags';

/** An immutable view of one revision of the facility tables. */
export interface SearchIndex {
  revision: number;
  spatialIndexes: Map<Tag, SpatialIndex>;
  names: NameIndex;
  areas: AreaIndex;
  directory: DirectoryEntry[];
}

// Requests are served between batches, so the batch size bounds their wait during a rebuild.
const BATCH_SIZE = 1000;
const TIME_SLICE_MS = 10;
const STATION_ADDRESS_RADIUS_M = 2000;

async function* readFacilityBatches(tx: Executor, signal: AbortSignal) {
  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    signal.throwIfAborted();
    const records = await listFacilityRecordsAfter(tx, lastId, BATCH_SIZE);
    yield records;
    lastId = records[BATCH_SIZE - 1]?.facility.id;
  }
}

async function loadSnapshot(tx: Executor, signal: AbortSignal) {
  const snapshot = {
    revision: await getFacilityRevision(tx),
    stations: await listStations(tx),
    entriesByTag: new Map<Tag, IndexEntry[]>(),
    names: createNameIndex(),
    areaTree: createAreaTree(),
    directory: new Array<DirectoryEntry>(),
  };
  const createEntry = createEntryFactory();
  for await (const records of readFacilityBatches(tx, signal)) {
    for (const record of records) {
      const facility = toFacility(record);
      const entry = createEntry(facility);
      snapshot.names.addEntry(entry);
      if (facility.closedAt) continue;
      for (const tag of entry.tags) addToGroup(snapshot.entriesByTag, tag, entry);
      snapshot.areaTree.addPoint(entry, record.facility);
      if (entry.tags.has('general')) snapshot.directory.push(createDirectoryEntry(entry, facility));
    }
  }
  return snapshot;
}

async function collectInTimeSlices<Item>(generator: Iterable<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let sliceStartTime = performance.now();
  for (const item of generator) {
    items.push(item);
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
  return items;
}

function findNearestAddress(spatialIndex: SpatialIndex | undefined, center: Coordinates) {
  const circle = { center, radiusM: STATION_ADDRESS_RADIUS_M };
  const nearest = spatialIndex?.findNearest(circle, 1, () => true)[0];
  return parseAddress(nearest ? parseSummary(nearest.entry).address : '');
}

/** Builds an index from one database snapshot, yielding to the event loop between steps. */
export async function buildSearchIndex(db: Database, signal: AbortSignal): Promise<SearchIndex> {
  const snapshot = await db.transaction((tx) => loadSnapshot(tx, signal), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });

  const spatialIndexes = new Map<Tag, SpatialIndex>();
  for (const [tag, entries] of snapshot.entriesByTag) {
    spatialIndexes.set(tag, createTreeIndex(entries));
    await yieldToEventLoop();
  }

  const areas = await collectInTimeSlices(snapshot.areaTree.generateEntries());
  const stations = await collectInTimeSlices(
    generateStationEntries(snapshot.stations, (station) =>
      findNearestAddress(spatialIndexes.get('active'), station),
    ),
  );
  return {
    revision: snapshot.revision,
    spatialIndexes,
    names: snapshot.names,
    areas: createAreaIndex([...areas, ...stations]),
    directory: sortDirectory(snapshot.directory),
  };
}
