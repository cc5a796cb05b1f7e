import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DEFAULT_CENTER,
  getBoundingBox,
  getDistanceM,
  getEnclosingRadiusM,
  isInsideBox,
} from './distance';

const createDegreesArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
});

test('Seoul and Busan city halls are 325 km apart', () => {
  expect(getDistanceM(DEFAULT_CENTER, { lat: 35.1798, lng: 129.075 }) / 1000).toBeCloseTo(325, 0);
});

test("a circle's bounding box contains every point of the circle", () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (center, point) => {
      expect(isInsideBox(point, getBoundingBox(center, getDistanceM(center, point) + 1))).toBe(
        true,
      );
    }),
  );
});

test("a box's enclosing radius reaches every point of the box", () => {
  const pointsArbitrary = fc.array(pointArbitrary, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(pointArbitrary, pointsArbitrary, (center, points) => {
      const [south, lat, north] = Float64Array.from(points, (point) => point.lat).sort();
      const [west, lng, east] = Float64Array.from(points, (point) => point.lng).sort();

      expect(getEnclosingRadiusM(center, [west, south, east, north])).toBeGreaterThan(
        getDistanceM(center, { lat, lng }),
      );
    }),
  );
});
