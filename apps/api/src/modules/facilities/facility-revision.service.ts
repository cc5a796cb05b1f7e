import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { facilityRevision } from '../../db/schema/facilities';

/** Call at the end of every transaction that changes what facility search returns. */
export async function bumpFacilityRevision(tx: Executor): Promise<void> {
  await tx
    .insert(facilityRevision)
    .values({ revision: 1 })
    .onConflictDoUpdate({
      target: facilityRevision.id,
      set: { revision: sql`${facilityRevision.revision} + 1` },
    });
}

export async function getFacilityRevision(db: Executor): Promise<number> {
  const [row] = await db.select().from(facilityRevision);
  return row?.revision ?? 0;
}
