import type { FacilityResult } from '@salpim/contract/facilities';
import { getBoundingBox, type BoundingBox } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import type { HoursFilter } from '../hours-filter';
import { toDistanceM, toSquaredChord, toUnitVector } from './chord';
import type { QueryPlan } from './query-plan';

interface NearestQuery {
  center: Coordinates;
  limit: number;
  /** Unlimited by default. */
  radiusM?: number;
  bbox?: BoundingBox;
  checkHours?: HoursFilter;
}

export interface Neighbor {
  row: number;
  squaredChord: number;
}

const WORLD_BOX: BoundingBox = [-180, -90, 180, 90];
const INITIAL_RADIUS_M = 300;
// Half the Earth's circumference, rounded up.
const MAX_RADIUS_M = 20_020_000;
const MAX_GROWTH_FACTOR = 3;
const GROWTH_MARGIN = 1.2;

function intersectBoxes(first: BoundingBox, second: BoundingBox): BoundingBox {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

/** Scans growing circles until one holds more than `limit` matches or has the full radius. */
function scanGrowingCircles({ table, spatialIndex, isMatch }: QueryPlan, query: NearestQuery) {
  const { center, limit, checkHours, bbox = WORLD_BOX } = query;
  const origin = toUnitVector(center);
  const maxRadiusM = Math.min(query.radiusM ?? Infinity, MAX_RADIUS_M);
  const matches: Neighbor[] = [];
  const unlistedSquaredChords: number[] = [];
  let radiusM = Math.min(INITIAL_RADIUS_M, maxRadiusM);
  let scannedSquaredChord = -1;

  for (;;) {
    const maxSquaredChord = toSquaredChord(radiusM);
    const box = intersectBoxes(getBoundingBox(center, radiusM), bbox);
    for (const row of spatialIndex.listRowsInBox(box)) {
      const squaredChord = table.getSquaredChord(row, origin);
      const isInNewRing = squaredChord > scannedSquaredChord && squaredChord <= maxSquaredChord;
      if (!isInNewRing || !isMatch(row)) continue;
      const status = checkHours ? checkHours(table.getHours(row)) : 'open';
      if (status === 'open') matches.push({ row, squaredChord });
      if (status === 'unlisted') unlistedSquaredChords.push(squaredChord);
    }
    if (matches.length > limit || radiusM === maxRadiusM) return { matches, unlistedSquaredChords };

    // At an even density, the number of matches grows with the square of the radius.
    const growthFactor = GROWTH_MARGIN * Math.sqrt(limit / matches.length);
    radiusM = Math.min(radiusM * Math.min(growthFactor, MAX_GROWTH_FACTOR), maxRadiusM);
    scannedSquaredChord = maxSquaredChord;
  }
}

/** Finds the `limit` nearest matches, by distance and then id. */
export function findNearest(plan: QueryPlan, query: NearestQuery) {
  const { matches, unlistedSquaredChords } = scanGrowingCircles(plan, query);
  const isTruncated = matches.length > query.limit;
  // A native numeric sort finds the cut-off, so that the slower comparator sees only the results.
  const sortedChords = new Float64Array(matches.map((match) => match.squaredChord)).sort();
  const maxSquaredChord = isTruncated ? (sortedChords[query.limit - 1] as number) : Infinity;
  const neighbors = matches
    .filter((match) => match.squaredChord <= maxSquaredChord)
    .sort(
      (first, second) =>
        first.squaredChord - second.squaredChord ||
        plan.table.getId(first.row) - plan.table.getId(second.row),
    );
  return {
    neighbors: neighbors.slice(0, query.limit),
    isTruncated,
    // Past the last result of a truncated list, a facility is omitted whatever its hours.
    unlistedHoursCount: unlistedSquaredChords.filter((chord) => chord <= maxSquaredChord).length,
  };
}

export function getRoundedDistanceM({ squaredChord }: Neighbor): number {
  return Math.round(toDistanceM(squaredChord));
}

export function listNearestFacilities(plan: QueryPlan, query: NearestQuery): FacilityResult[] {
  return findNearest(plan, query).neighbors.map((neighbor) => ({
    ...plan.table.getSummary(neighbor.row),
    distanceM: getRoundedDistanceM(neighbor),
  }));
}
