// The chord between two points of the unit sphere grows with their great-circle distance, so
// comparing squared chords orders facilities exactly and needs no trigonometry for each one.
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';

export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

export function toUnitVector({ lat, lng }: Coordinates): UnitVector {
  const latCosine = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: latCosine * Math.cos(lng * RADIANS_PER_DEGREE),
    y: latCosine * Math.sin(lng * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

export function toSquaredChord(distanceM: number): number {
  const angle = distanceM / EARTH_RADIUS_M;
  return angle < Math.PI ? (2 * Math.sin(angle / 2)) ** 2 : Infinity;
}

export function toDistanceM(squaredChord: number): number {
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(squaredChord) / 2));
}
