import fc from 'fast-check';
import { createClusterIndex } from './clusters';

const places = fc.array(
  fc.record({
    lat: fc.integer({ min: 0, max: 100 }).map((step) => 37.5 + step / 5000),
    lng: fc.integer({ min: 0, max: 100 }).map((step) => 127 + step / 5000),
  }),
  { maxLength: 200, size: 'max' },
);
const zooms = fc.double({ min: 0, max: 22, noNaN: true });

test('every place is in exactly one cluster at any zoom', () => {
  fc.assert(
    fc.property(places, zooms, (items, zoom) => {
      const clusteredItems = createClusterIndex(items)
        .listClusters(zoom)
        .flatMap((cluster) => cluster.items);
      expect(clusteredItems).toHaveLength(items.length);
      expect(new Set(clusteredItems).size).toBe(items.length);
    }),
  );
});

test('places at one point stay one cluster with no expansion zoom', () => {
  const index = createClusterIndex(Array.from({ length: 34 }, () => ({ lat: 37.5, lng: 127 })));
  fc.assert(
    fc.property(zooms, (zoom) => {
      expect(index.listClusters(zoom)).toMatchObject([{ expansionZoom: null }]);
    }),
  );
});

test('a cluster of two buildings splits at its expansion zoom', () => {
  const index = createClusterIndex([
    { lat: 37.5, lng: 127 },
    { lat: 37.501, lng: 127 },
  ]);
  const [{ expansionZoom }] = index.listClusters(10);

  expect(index.listClusters(expansionZoom - 1)).toHaveLength(1);
  expect(index.listClusters(expansionZoom)).toHaveLength(2);
});
