import { isInsideBox, type BoundingBox } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import KDBush from 'kdbush';
import type { FacilityTable } from './facility-table';

/** A subset of the rows of a `FacilityTable`. */
export interface SpatialIndex {
  rowCount: number;
  listRowsInBox(box: BoundingBox): number[];
}

/** Returns the indexes of `points` in an order that keeps nearby points together. */
export function getSpatialOrder(points: Coordinates[]): number[] {
  const tree = new KDBush(points.length);
  for (const { lng, lat } of points) tree.add(lng, lat);
  return tree.finish().range(-Infinity, -Infinity, Infinity, Infinity);
}

export function createTreeIndex(table: FacilityTable, rows: number[]): SpatialIndex {
  const tree = new KDBush(rows.length);
  for (const row of rows) tree.add(table.getLng(row), table.getLat(row));
  tree.finish();
  const rowsByTreeId = Uint32Array.from(rows);
  return {
    rowCount: rows.length,
    listRowsInBox(box) {
      // Mapped in place, because a search can list tens of thousands of rows.
      const results = tree.range(...box);
      for (let index = 0; index < results.length; index++) {
        results[index] = rowsByTreeId[results[index] as number] as number;
      }
      return results;
    },
  };
}

/** Scans every row on each query. It costs nothing to build, which suits a short list. */
export function createLinearIndex(table: FacilityTable, rows: number[]): SpatialIndex {
  return {
    rowCount: rows.length,
    listRowsInBox: (box) =>
      rows.filter((row) => isInsideBox({ lat: table.getLat(row), lng: table.getLng(row) }, box)),
  };
}
