import type { ImportProgress, ImportSummary } from '@salpim/contract/imports-staff';
import { getKoreaDate } from '@salpim/domain/korea-time';
import type { LocalizedText } from '@salpim/domain/language';
import { sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client';
import { bumpFacilityRevision } from '../facilities/facility-revision.service';
import type { SourceFile } from './files/source-file';
import {
  createImportReport,
  DATASET_LABELS,
  hasWrites,
  type Dataset,
  type WriteCounts,
} from './import-report';
import { mergeHours } from './merge/merge-hours';
import { mergeLeaflets } from './merge/merge-leaflets';
import { mergePlaces } from './merge/merge-places';
import { mergeScreenings } from './merge/merge-screenings';
import { mergeStations } from './merge/merge-stations';
import { loadPlaceIndex, type PlaceIndex } from './merge/place-records';
import { loadWatermarks, type MergeContext } from './merge/releases';
import { retireSamples } from './merge/retire-samples';
import { hasLayout, parseFile, type ParsedTable } from './parse-file';

interface ImportOptions {
  now: Date;
  isDryRun?: boolean;
  onProgress?: (progress: ImportProgress) => Promise<void> | void;
  /** Runs last in the import's transaction, so that its writes commit with the data. */
  onComplete?: (tx: Executor, summary: ImportSummary) => Promise<void>;
}

interface MergeStep {
  dataset: Dataset;
  layouts: ParsedTable['layout'][];
  merge: (context: MergeContext) => Promise<WriteCounts>;
}

/** In dependency order: hours and screenings attach to the places written before them. */
function createMergeSteps(): MergeStep[] {
  let placeIndex: Promise<PlaceIndex> | undefined;
  const getPlaceIndex = ({ tx }: MergeContext) => (placeIndex ??= loadPlaceIndex(tx));
  return [
    { dataset: 'samples', layouts: ['places', 'stations', 'leaflets'], merge: retireSamples },
    {
      dataset: 'places',
      layouts: ['places', 'beds', 'specialties', 'details'],
      merge: mergePlaces,
    },
    {
      dataset: 'hours',
      layouts: ['details', 'nmcHours'],
      merge: async (context) => mergeHours(context, await getPlaceIndex(context)),
    },
    {
      dataset: 'screenings',
      layouts: ['screenings'],
      merge: async (context) => mergeScreenings(context, await getPlaceIndex(context)),
    },
    { dataset: 'stations', layouts: ['stations'], merge: mergeStations },
    { dataset: 'leaflets', layouts: ['leaflets'], merge: mergeLeaflets },
  ];
}

/** Parses every file, then applies them all in one transaction. Throws ImportError on bad input. */
export async function importSourceFiles(
  db: Database,
  files: SourceFile[],
  { now, isDryRun, onProgress, onComplete }: ImportOptions,
): Promise<ImportSummary> {
  const today = getKoreaDate(now);
  const report = createImportReport();
  const mergeSteps = createMergeSteps();
  const stepCount = files.length + mergeSteps.length;
  const reportStep = (index: number, label: LocalizedText) =>
    onProgress?.({ step: index + 1, stepCount, label });

  const tables: ParsedTable[] = [];
  for (const [index, file] of files.entries()) {
    await reportStep(index, { ko: `읽는 중: ${file.name}`, en: `Reading ${file.name}` });
    tables.push(...(await parseFile(file, report, today)));
  }

  await db.transaction(async (tx) => {
    // Concurrent imports wait here, so each one merges into the other's committed result.
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('salpim:import'))`);
    if (isDryRun) await tx.execute(sql`SAVEPOINT dry_run`);
    const context = { tx, now, today, tables, watermarks: await loadWatermarks(tx) };

    let affectsSearch = false;
    for (const [index, { dataset, layouts, merge }] of mergeSteps.entries()) {
      if (!hasLayout(tables, ...layouts)) continue;
      const { ko, en } = DATASET_LABELS[dataset];
      await reportStep(files.length + index, {
        ko: `처리 중: ${ko}`,
        en: `Processing ${en.toLowerCase()}`,
      });
      const counts = await merge(context);
      report.addChanges(dataset, counts);
      affectsSearch ||= dataset !== 'leaflets' && hasWrites(counts);
    }
    await context.watermarks.saveDates();

    if (isDryRun) await tx.execute(sql`ROLLBACK TO SAVEPOINT dry_run`);
    else if (affectsSearch) await bumpFacilityRevision(tx);
    await onComplete?.(tx, report.summary);
  });
  return report.summary;
}
