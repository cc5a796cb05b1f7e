import type { Coordinates } from '@salpim/domain/facility';
import Supercluster from 'supercluster';
import { TILE_SIZE } from './regions';

// At this zoom a marker covers about one building.
const MAX_ZOOM = 18;
const CLUSTER_RADIUS = 38;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

export interface Cluster<Item> extends Coordinates {
  /** One or more items, in their input order. */
  items: Item[];
  /** The zoom at which the cluster splits, or null when zooming cannot split it. */
  expansionZoom: number | null;
}

export function getClusterZoom(zoom: number): number {
  // Past its maximum zoom, supercluster would return overlapping single points.
  return Math.max(0, Math.min(Math.floor(zoom), MAX_ZOOM));
}

export function createClusterIndex<Item extends Coordinates>(items: Item[]) {
  const index = new Supercluster<{ itemIndex: number }, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    items.map(({ lat, lng }, itemIndex) => ({
      type: 'Feature',
      properties: { itemIndex },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );

  function listClusters(zoom: number): Cluster<Item>[] {
    return index.getClusters(WORLD_BOUNDS, getClusterZoom(zoom)).map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates as [number, number];
      if (!('cluster_id' in properties)) {
        const { itemIndex } = properties;
        return { lat, lng, items: items.slice(itemIndex, itemIndex + 1), expansionZoom: null };
      }
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const itemIndexes = new Set(leaves.map((leaf) => leaf.properties.itemIndex));
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        lat,
        lng,
        items: items.filter((_item, itemIndex) => itemIndexes.has(itemIndex)),
        expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
      };
    });
  }

  return { listClusters };
}
