import { DEFAULT_CENTER } from '@salpim/domain/distance';
import type { MapRegion } from '@salpim/mobile/device/map';
import { control, gridLayer, Map as LeafletMap, tileLayer } from 'leaflet';

/** A URL template such as https://tiles.example/{z}/{x}/{y}.png. */
export const TILE_URL = process.env.EXPO_PUBLIC_MAP_TILE_URL;

const MAX_ZOOM = 19;

export function createMap(container: HTMLElement): LeafletMap {
  const map = new LeafletMap(container, {
    center: DEFAULT_CENTER,
    zoom: 13,
    minZoom: 6,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    inertia: false,
    attributionControl: Boolean(TILE_URL),
    // The end of a zoom animation throws if the map was removed meanwhile.
    zoomAnimation: false,
    // A hidden screen has no size, so resizes are passed on by the caller.
    trackResize: false,
  });
  const ground = TILE_URL
    ? tileLayer(TILE_URL, {
        maxZoom: MAX_ZOOM,
        attribution: process.env.EXPO_PUBLIC_MAP_ATTRIBUTION,
      })
    : gridLayer({ className: 'salpim-map-grid' });
  ground.addTo(map);
  control.scale({ imperial: false }).addTo(map);
  return map;
}

export function fitRegion(map: LeafletMap, { lat, lng, latSpan, lngSpan }: MapRegion): void {
  map.fitBounds([
    [lat - latSpan / 2, lng - lngSpan / 2],
    [lat + latSpan / 2, lng + lngSpan / 2],
  ]);
}

export function getVisibleRegion(map: LeafletMap): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = map.getCenter().wrap();
  return {
    lat,
    lng,
    latSpan: bounds.getNorth() - bounds.getSouth(),
    lngSpan: bounds.getEast() - bounds.getWest(),
  };
}
