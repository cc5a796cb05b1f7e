import { and, eq, isNull, like } from 'drizzle-orm';
import { facilities, stations } from '../../../db/schema/facilities';
import { leaflets } from '../../../db/schema/leaflets';
import type { WriteCounts } from '../import-report';
import { hasLayout } from '../parse-file';
import type { MergeContext } from './releases';

/** Sample places are closed rather than deleted, because sample doctors refer to them. */
export async function retireSamples({ tx, tables, now }: MergeContext): Promise<WriteCounts> {
  const results = [];
  if (hasLayout(tables, 'places')) {
    results.push(
      await tx
        .update(facilities)
        .set({ closedAt: now, updatedAt: now })
        .where(and(eq(facilities.source, 'sample'), isNull(facilities.closedAt))),
    );
  }
  if (hasLayout(tables, 'places', 'stations'))
    results.push(await tx.delete(stations).where(like(stations.sourceKey, 'sample:%')));
  if (hasLayout(tables, 'leaflets'))
    results.push(await tx.delete(leaflets).where(eq(leaflets.source, 'sample')));

  const removed = results.reduce((sum, { rowCount }) => sum + (rowCount ?? 0), 0);
  return { added: 0, changed: 0, unchanged: 0, redated: 0, removed };
}
