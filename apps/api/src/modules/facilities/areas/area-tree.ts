import { parseAddress } from '@salpim/domain/address';
import { getDistanceM } from '@salpim/domain/distance';
import type { Coordinates } from '@salpim/domain/facility';
import { getOrCreate } from '../maps';
import type { AreaEntry } from './area-entry';
import { describeAreaName, formatAreaPath, listDistrictPath, type AreaName } from './area-names';

interface AreaNode {
  points: Coordinates[];
  children: Map<string, AreaNode>;
}

interface PostalLocation {
  address: string;
  neighborhood: string | null;
}

function getMedian(values: number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)] ?? NaN;
}

/**
 * Returns the point nearest the median. The median ignores misplaced rows, and the nearest point
 * lies inside the area even when the area is a ring, as Gyeonggi is.
 */
function findCentralPoint(points: Coordinates[]): Coordinates {
  const median = {
    lat: getMedian(points.map((point) => point.lat)),
    lng: getMedian(points.map((point) => point.lng)),
  };
  const { lat, lng } = points.reduce((nearest, point) =>
    getDistanceM(median, point) < getDistanceM(median, nearest) ? point : nearest,
  );
  return { lat, lng };
}

function* generateEntries(nodes: Map<string, AreaNode>, parents: AreaName[]): Generator<AreaEntry> {
  for (const [officialName, { points, children }] of nodes) {
    const areaName = describeAreaName(officialName);
    const path = [...parents, areaName];
    yield {
      type: 'area',
      name: path.map((part) => part.officialName).join(' '),
      label: areaName.label,
      detail: formatAreaPath(parents),
      keys: areaName.keys,
      parentKeys: parents.flatMap((parent) => parent.keys),
      weight: points.length,
      hasSubareas: children.size > 0,
      ...findCentralPoint(points),
    };
    yield* generateEntries(children, path);
  }
}

/** Collects the hierarchy of regions, districts and neighbourhoods from facility addresses. */
export function createAreaTree() {
  const rootNodes = new Map<string, AreaNode>();

  return {
    addPoint(point: Coordinates, location: PostalLocation): void {
      const address = parseAddress(location.address);
      const path = listDistrictPath(address);
      const neighborhood = location.neighborhood || address.neighborhood;
      if (neighborhood) path.push(neighborhood);

      let nodes = rootNodes;
      for (const name of path) {
        const node = getOrCreate(nodes, name, (): AreaNode => ({
          points: [],
          children: new Map(),
        }));
        node.points.push(point);
        nodes = node.children;
      }
    },
    generateEntries: () => generateEntries(rootNodes, []),
  };
}
