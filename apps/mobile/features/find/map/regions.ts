import type { Coordinates } from '@salpim/domain/facility';
import type { MapRegion } from '../../../device/map';

export const TILE_SIZE = 256;

const METERS_PER_LATITUDE_DEGREE = 111_195;
const CIRCLE_MARGIN_FACTOR = 1.15;
const MOVED_SPAN_RATIO = 0.12;

export interface MapSize {
  width: number;
  height: number;
}

/** Returns the length of a degree of longitude relative to a degree of latitude. */
function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getCircleRegion({ lat, lng }: Coordinates, radiusM: number): MapRegion {
  const latSpan = (2 * radiusM * CIRCLE_MARGIN_FACTOR) / METERS_PER_LATITUDE_DEGREE;
  return { lat, lng, latSpan, lngSpan: latSpan / getLongitudeScale(lat) };
}

export function getZoomRegion({ lat, lng }: Coordinates, zoom: number, size: MapSize): MapRegion {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    lat,
    lng,
    latSpan: degreesPerPoint * size.height * getLongitudeScale(lat),
    lngSpan: degreesPerPoint * size.width,
  };
}

/** Returns the fractional Web Mercator zoom level at which `region` fills the map's width. */
export function getZoom(region: MapRegion, size: MapSize): number {
  return Math.log2((360 * size.width) / (TILE_SIZE * region.lngSpan));
}

/** Compares positions, because Apple Maps does not report whether a move was a gesture. */
export function hasMovedFrom(region: MapRegion, center: Coordinates): boolean {
  const offset = Math.hypot(
    (region.lat - center.lat) / region.latSpan,
    (region.lng - center.lng) / region.lngSpan,
  );
  return offset > MOVED_SPAN_RATIO;
}

export function isInsideRegion({ lat, lng }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latSpan / 2 &&
    Math.abs(lng - region.lng) <= region.lngSpan / 2
  );
}
