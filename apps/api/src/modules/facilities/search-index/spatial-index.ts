import { getBoundingBox, getDistanceM, isInsideBox } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { EntryPredicate, IndexEntry, Neighbor } from './index-entry';

export interface Circle {
  center: Coordinates;
  /** May be Infinity. */
  radiusM: number;
}

export interface SpatialIndex {
  size: number;
  /** Returns the `limit` nearest matches in `circle`, by distance and then id. */
  findNearest(circle: Circle, limit: number, isMatch: EntryPredicate): Neighbor[];
  countWithin(circle: Circle, isMatch: EntryPredicate): number;
}

const NODE_SIZE = 32;
// Covers floating-point differences between the tree's bounds and `getDistanceM`.
const TOLERANCE_M = 0.001;
// Facilities in one building share a point, so the last result usually has ties.
const TIE_MARGIN = 12;

function getSearchBox({ center, radiusM }: Circle) {
  return getBoundingBox(center, radiusM + TOLERANCE_M);
}

function isInsideCircle(entry: IndexEntry, { center, radiusM }: Circle): boolean {
  return getDistanceM(center, entry) <= radiusM;
}

function sortByDistance(entries: IndexEntry[], { center, radiusM }: Circle): Neighbor[] {
  return entries
    .map((entry) => ({ entry, distanceM: getDistanceM(center, entry) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(
      (first, second) => first.distanceM - second.distanceM || first.entry.id - second.entry.id,
    );
}

/** Scans every entry on each query. It costs nothing to build, which suits a short list. */
export function createLinearIndex(entries: IndexEntry[]): SpatialIndex {
  function findAll(circle: Circle, isMatch: EntryPredicate): Neighbor[] {
    const box = getSearchBox(circle);
    return sortByDistance(
      entries.filter((entry) => isInsideBox(entry, box) && isMatch(entry)),
      circle,
    );
  }
  return {
    size: entries.length,
    findNearest: (circle, limit, isMatch) => findAll(circle, isMatch).slice(0, limit),
    countWithin: (circle, isMatch) => findAll(circle, isMatch).length,
  };
}

export function createTreeIndex(entries: IndexEntry[]): SpatialIndex {
  const tree = new KDBush(entries.length, NODE_SIZE);
  for (const { lng, lat } of entries) tree.add(lng, lat);
  tree.finish();
  const getEntry = (index: number) => entries[index] as IndexEntry;

  function findNearest(circle: Circle, limit: number, isMatch: EntryPredicate): Neighbor[] {
    const { lng, lat } = circle.center;
    const radiusKm = (circle.radiusM + TOLERANCE_M) / 1000;
    const box = getSearchBox(circle);
    // `around` stops at the first accepted point beyond the radius. Accepting every point outside
    // the box keeps a selective predicate from traversing the whole tree.
    const isAccepted = (index: number) =>
      isMatch(getEntry(index)) || !isInsideBox(getEntry(index), box);

    // `around` orders ties arbitrarily, so fetch until every tie of the last result is included.
    for (let fetchCount = limit + TIE_MARGIN; ; fetchCount *= 2) {
      const indexes = around(tree, lng, lat, fetchCount, radiusKm, isAccepted);
      const neighbors = sortByDistance(indexes.map(getEntry), circle);
      const lastKept = neighbors[limit - 1];
      const lastFetched = neighbors[fetchCount - 1];
      if (!lastKept || !lastFetched || lastFetched.distanceM > lastKept.distanceM + TOLERANCE_M) {
        return neighbors.slice(0, limit);
      }
    }
  }

  function countWithin(circle: Circle, isMatch: EntryPredicate): number {
    let matchCount = 0;
    for (const index of tree.range(...getSearchBox(circle))) {
      const entry = getEntry(index);
      if (isMatch(entry) && isInsideCircle(entry, circle)) matchCount++;
    }
    return matchCount;
  }

  return { size: entries.length, findNearest, countWithin };
}
