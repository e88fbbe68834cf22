import { encodeLine, MeasuredLine, metresBetween, shifted } from '@ride/contract';

import { offsetOnScreen, viewpointAround } from '@/components/map/framing';
import { Glide } from '@/components/map/glide';

const at = (eastM: number, northM: number, heading = 0) => ({
  ...shifted({ lat: 53.5, lng: 13.2 }, northM, eastM),
  heading,
});
const corner = encodeLine([at(0, 0), at(0, 100), at(300, 100)]);

function framesOf(glide: Glide, fromMs: number, toMs: number) {
  return Array.from({ length: (toMs - fromMs) / 50 + 1 }, (_, i) => glide.frameAt(fromMs + i * 50));
}

test('between two fixes the vehicle drives round the corner, and the route shrinks ahead of it', () => {
  const glide = new Glide(at(0, 50), corner, 0);
  glide.feed(at(50, 108), corner, 3000);
  const frames = framesOf(glide, 3000, 8000);

  const road = MeasuredLine.fromPolyline(corner);
  const leftM = frames.map(({ near, far }) => new MeasuredLine([...near, ...far]).lengthM);
  frames.forEach(({ pose }, i) => {
    expect(road.locate(pose).offM).toBeLessThan(0.5);
    expect(leftM[i]).toBeLessThanOrEqual((leftM[i - 1] ?? Infinity) + 0.01);
  });
  expect(leftM.at(-1)).toBeCloseTo(250, -1);
  expect(frames.at(-1)).toMatchObject({ isMoving: false, pose: { heading: expect.closeTo(90, 0) } });
});

test('the vehicle never jumps: not for an early fix, a new route, or leaving the route', () => {
  const detour = encodeLine([at(60, 160), at(300, 160)]);
  const glide = new Glide(at(0, 0), corner, 0);
  const feeds = [
    [3000, at(0, 60), corner],
    [4000, at(0, 80), corner],
    [7000, at(40, 150), corner],
    [7500, at(40, 150), detour],
    [10_000, at(100, 160), detour],
  ] as const;
  const poses = feeds.flatMap(([ms, fix, line], i) => {
    glide.feed(fix, line, ms);
    return framesOf(glide, ms, feeds[i + 1]?.[0] ?? 15_000).map(({ pose }) => pose);
  });

  poses.slice(1).forEach((pose, i) => expect(metresBetween(poses[i], pose)).toBeLessThan(4));
  expect(metresBetween(poses.at(-1)!, at(100, 160))).toBeLessThan(1);
});

test('noise behind a waiting vehicle neither moves nor turns it', () => {
  const glide = new Glide(at(100, 100, 90), corner, 0);
  const before = glide.frameAt(0).pose;
  glide.feed(at(88, 105, 270), corner, 3000);
  expect(framesOf(glide, 3000, 7000).at(-1)!.pose).toEqual(before);
});

test('a frame keeps every point clear of the cards and the panel', () => {
  const points = [at(0, 0), at(900, 5000), at(-400, 2000)];
  const viewpoint = viewpointAround(points, { width: 390, height: 800 }, { top: 100, bottom: 400 });
  const heights = points.map((point) => 250 + offsetOnScreen(point, viewpoint).y);
  expect(Math.min(...heights)).toBeCloseTo(156);
  expect(Math.max(...heights)).toBeCloseTo(360);
});
