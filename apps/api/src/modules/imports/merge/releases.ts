import { groupItems } from '@salpim/domain/collections';
import type { IsoDate } from '@salpim/domain/korea-time';
import type { Executor } from '../../../db/client';
import { importWatermarks } from '../../../db/schema/imports';
import type { ParsedTable } from '../parse-file';
import { writeChanges } from './bulk-write';

const MIN_FULL_SHARE = 0.9;
const MIN_GROUP_SIZE = 20;
const MIN_GROUP_SHARE = 0.5;

/** Tracks the newest release of each layout in each area, so that an older file changes nothing. */
export async function loadWatermarks(tx: Executor) {
  const stored = new Map((await tx.select().from(importWatermarks)).map((row) => [row.scope, row]));
  const current = new Map(stored);

  function advanceWatermark(scope: string, releaseDate: IsoDate): IsoDate {
    const newestDate = current.get(scope)?.releaseDate ?? '';
    if (releaseDate <= newestDate) return newestDate;
    current.set(scope, { scope, releaseDate });
    return releaseDate;
  }

  return {
    /**
     * Returns false, and notes the row, when a newer file of the same `series` has covered `area`.
     * A row whose `area` is unknown is compared with the newest file of any area.
     */
    admitRow(
      { layout, releaseDate, addNote }: ParsedTable,
      series: string,
      area: string | null,
    ): boolean {
      if (!releaseDate) return true;
      const nationalDate = advanceWatermark(`${layout}:${series}`, releaseDate);
      const newestDate = area
        ? advanceWatermark(`${layout}:${series}:${area}`, releaseDate)
        : nationalDate;
      if (releaseDate < newestDate) addNote('outdated', `${releaseDate} < ${newestDate}`);
      return releaseDate >= newestDate;
    },

    async saveDates(): Promise<void> {
      const changes = [...current].map(([scope, next]) => ({ stored: stored.get(scope), next }));
      await writeChanges(tx, importWatermarks, ['scope'], changes);
    },
  };
}

export interface MergeContext {
  tx: Executor;
  now: Date;
  /** The source date of what an undated file adds or changes. */
  today: IsoDate;
  tables: ParsedTable[];
  watermarks: Awaited<ReturnType<typeof loadWatermarks>>;
}

interface Coverage<Item> {
  storedItems: Item[];
  listedCount: number;
  isListed: (item: Item) => boolean;
  groupings: ((item: Item) => string)[];
}

/**
 * A file is full when it is nearly as long as the stored list and omits no sizeable group. The
 * groups expose a file that was filtered, or cut off between two rows.
 */
export function isFullRelease<Item>({
  storedItems,
  listedCount,
  isListed,
  groupings,
}: Coverage<Item>): boolean {
  if (listedCount < storedItems.length * MIN_FULL_SHARE) return false;
  return groupings
    .flatMap((getKey) => [...groupItems(storedItems, getKey).values()])
    .every(
      (group) =>
        group.length < MIN_GROUP_SIZE ||
        group.filter(isListed).length >= group.length * MIN_GROUP_SHARE,
    );
}
