import type { Database, Executor } from '../../../db/client';
import { createAreaTree } from '../areas/area-tree';
import { createDirectoryEntry, type DirectoryEntry } from '../directory';
import { listFacilityRecordsAfter, listStations } from '../facilities.repo';
import { getFacilityRevision } from '../facility-revision.service';
import { toFacility } from '../facility-views';
import { createEntryFactory, type IndexEntry } from './index-entry';

// Requests are served between batches, so the batch size bounds their wait during a rebuild.
const BATCH_SIZE = 500;

async function* readRecordBatches(tx: Executor, signal: AbortSignal) {
  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    signal.throwIfAborted();
    const records = await listFacilityRecordsAfter(tx, lastId, BATCH_SIZE);
    yield records;
    lastId = records[BATCH_SIZE - 1]?.facility.id;
  }
}

async function readTables(tx: Executor, signal: AbortSignal) {
  const createEntry = createEntryFactory();
  const entries: IndexEntry[] = [];
  const directory: DirectoryEntry[] = [];
  const areaTree = createAreaTree();
  for await (const records of readRecordBatches(tx, signal)) {
    for (const record of records) {
      const facility = toFacility(record);
      const entry = createEntry(facility);
      entries.push(entry);
      if (entry.tags.has('active')) areaTree.addPoint(entry, record.facility);
      if (entry.tags.has('general')) directory.push(createDirectoryEntry(entry, facility));
    }
  }
  const revision = await getFacilityRevision(tx);
  return { revision, entries, directory, areaTree, stations: await listStations(tx) };
}

/** Reads every facility, in id order, from one database snapshot. */
export function loadEntries(db: Database, signal: AbortSignal) {
  return db.transaction((tx) => readTables(tx, signal), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
