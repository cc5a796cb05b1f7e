import { stations } from '../../../db/schema/facilities';
import type { WriteCounts } from '../import-report';
import { selectTables } from '../parse-file';
import { writeChanges } from './bulk-write';
import type { MergeContext } from './releases';

export async function mergeStations({
  tx,
  tables,
  watermarks,
}: MergeContext): Promise<WriteCounts> {
  const storedByKey = new Map(
    (await tx.select().from(stations)).map((row) => [row.sourceKey, row]),
  );
  const listed = new Map(
    selectTables(tables, 'stations').flatMap((table) =>
      [...table.records].filter(([key]) => watermarks.admitRow(table, 'seoul', key)),
    ),
  );
  const changes = [...listed].map(([key, next]) => ({ stored: storedByKey.get(key), next }));
  return writeChanges(tx, stations, ['sourceKey'], changes);
}
