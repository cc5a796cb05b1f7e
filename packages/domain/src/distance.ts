import type { Coordinates } from './facility';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Seoul City Hall. */
export const DEFAULT_CENTER: Coordinates = { lat: 37.5665, lng: 126.978 };

export type BoundingBox = [west: number, south: number, east: number, north: number];

/** Returns the great-circle distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a box that contains the circle. It spans every longitude where the circle wraps. */
export function getBoundingBox({ lat, lng }: Coordinates, radiusM: number): BoundingBox {
  const angle = radiusM / EARTH_RADIUS_M;
  const south = Math.max(-90, lat - angle / RADIANS_PER_DEGREE);
  const north = Math.min(90, lat + angle / RADIANS_PER_DEGREE);
  if (south === -90 || north === 90) return [-180, south, 180, north];

  const lngDelta =
    Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  if (Math.abs(lng) + lngDelta > 180) return [-180, south, 180, north];
  return [lng - lngDelta, south, lng + lngDelta, north];
}

export function getBoxCenter([west, south, east, north]: BoundingBox): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function isInsideBox({ lat, lng }: Coordinates, box: BoundingBox): boolean {
  return lng >= box[0] && lat >= box[1] && lng <= box[2] && lat <= box[3];
}

/** Returns a radius around `center` that contains the whole box. */
export function getEnclosingRadiusM(center: Coordinates, box: BoundingBox): number {
  const [west, south, east, north] = box;
  // The farthest point is a corner only within 90 degrees of longitude.
  if (center.lng - west > 90 || east - center.lng > 90) return Infinity;
  const corners = [west, east].flatMap((lng) => [south, north].map((lat) => ({ lat, lng })));
  // The extra metre keeps a point on the farthest corner inside despite rounding.
  return Math.max(...corners.map((corner) => getDistanceM(center, corner))) + 1;
}
