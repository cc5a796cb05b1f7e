import { leaflets } from '../../../db/schema/leaflets';
import type { WriteCounts } from '../import-report';
import { selectTables } from '../parse-file';
import { writeChanges, type RowChange } from './bulk-write';
import type { MergeContext } from './releases';

/** A leaflet that a newer file omits stays, because people may still have the medicine. */
export async function mergeLeaflets({ tx, tables, today }: MergeContext): Promise<WriteCounts> {
  const storedById = new Map((await tx.select().from(leaflets)).map((row) => [row.id, row]));
  const changes = new Map<string, RowChange<typeof leaflets.$inferSelect>>();
  for (const table of selectTables(tables, 'leaflets')) {
    for (const [id, { revisionDate, ...values }] of table.records) {
      const stored = storedById.get(id);
      const previous = changes.get(id)?.next ?? stored;
      const sourceDate = revisionDate ?? previous?.sourceDate ?? table.releaseDate ?? today;
      if (previous && sourceDate < previous.sourceDate) table.addNote('outdated', values.name);
      else changes.set(id, { stored, next: { ...values, source: 'mfds', sourceDate } });
    }
  }
  return writeChanges(tx, leaflets, ['id'], [...changes.values()]);
}
