import { metresBetween, shifted } from '@ride/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PointGrid } from '../../src/shared/point-grid';

const centres = fc.constantFrom(
  { lat: 53.56, lng: 13.26 },
  { lat: -33.9, lng: -70.6 },
  { lat: 0.01, lng: -0.01 },
);
const offset = fc.tuple(fc.integer({ min: -6000, max: 6000 }), fc.integer({ min: -6000, max: 6000 }));
const moves = fc.array(fc.tuple(offset, fc.option(offset)), { maxLength: 600, size: 'max' });

test('the grid finds what measuring every point finds, after moves and removals', () => {
  const check = fc.property(centres, moves, fc.integer({ min: 100, max: 8000 }), (centre, paths, radiusM) => {
    const grid = new PointGrid(centre);
    const points = paths.flatMap(([from, to]) => {
      const point = shifted(centre, ...from);
      grid.place(point);
      if (to) grid.place(Object.assign(point, shifted(centre, ...to)));
      else grid.remove(point);
      return to ? [point] : [];
    });
    const distances = points.map((point) => metresBetween(centre, point)).sort((a, b) => a - b);
    const within = (metres: number) => distances.filter((distance) => distance <= metres).length;
    const count = grid.count(centre, radiusM);
    expect(count).toBeGreaterThanOrEqual(within(radiusM * 0.999));
    expect(count).toBeLessThanOrEqual(within(radiusM * 1.001));

    const nearest = grid.nearest(centre, 10, radiusM, () => true);
    expect(nearest).toHaveLength(Math.min(10, count));
    nearest.forEach((point, i) =>
      expect(metresBetween(centre, point)).toBeLessThanOrEqual(distances[i] * 1.002),
    );
  });
  fc.assert(check, { seed: 7, numRuns: 60 });
});
