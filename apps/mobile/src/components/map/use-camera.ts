import { decodeLine, type LatLng } from '@ride/contract';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { isNearlySame, STREET_ZOOM, viewpointAround, ZOOM_RANGE } from './framing';
import type { CityMapProps, MapPadding } from './map-props';
import type { MapSize, SurfaceHandle, Viewpoint } from './surface-props';

type Scene = Pick<CityMapProps, 'camera' | 'lines' | 'onUserPan'> & { size: MapSize; padding: MapPadding };

interface CameraControl {
  start: Viewpoint;
  onReady(surface: SurfaceHandle): void;
  onGesture(): void;
  /** Takes the tracked vehicle and its way ahead into the frame, without a render. */
  onCourse(points: readonly LatLng[]): void;
}

const CLOSE_UP_ZOOM = 17;
const MOVE_MS = 600;
const FOLLOW_MS = 1400;
const NOWHERE: Viewpoint = { centre: { lat: 0, lng: 0 }, zoom: ZOOM_RANGE.least };

function viewpointOf(
  { camera, lines = [], size, padding }: Scene,
  course: readonly LatLng[],
): Viewpoint | undefined {
  if ('centre' in camera) return { centre: camera.centre, zoom: camera.zoom ?? STREET_ZOOM };
  if (camera.isCloseUp) return viewpointAround(camera.frame, size, padding, CLOSE_UP_ZOOM);
  const points = [...camera.frame, ...lines.flatMap(({ polyline }) => decodeLine(polyline)), ...course];
  return points.length > 0 ? viewpointAround(points, size, padding) : undefined;
}

/** Keeps the map on what the screen asks for, until the user takes over. */
export function useCamera(scene: Scene): CameraControl {
  const isStill = useReducedMotion();
  const [start] = useState(() => viewpointOf(scene, []) ?? NOWHERE);
  const latest = useRef(scene);
  const surface = useRef<SurfaceHandle>(null);
  const course = useRef<readonly LatLng[]>([]);
  const shown = useRef(start);
  const hasPanned = useRef(false);

  useLayoutEffect(() => {
    latest.current = scene;
  });

  const aim = useCallback(
    (durationMs: number, evenIfClose = true) => {
      const viewpoint = surface.current && !hasPanned.current && viewpointOf(latest.current, course.current);
      if (!viewpoint || (!evenIfClose && isNearlySame(viewpoint, shown.current))) return;
      shown.current = viewpoint;
      surface.current?.moveTo(viewpoint, isStill ? 0 : durationMs);
    },
    [isStill],
  );

  useEffect(() => {
    hasPanned.current = false;
  }, [scene.camera.key]);

  // Screens pass fresh objects on every render, so it is their content that counts.
  const sceneKey = JSON.stringify([scene.camera, scene.lines, scene.size, scene.padding]);
  useEffect(() => aim(MOVE_MS), [aim, sceneKey]);

  return {
    start,
    onReady: useCallback(
      (handle) => {
        surface.current = handle;
        aim(0);
      },
      [aim],
    ),
    onGesture: useCallback(() => {
      if (hasPanned.current) return;
      hasPanned.current = true;
      latest.current.onUserPan?.();
    }, []),
    onCourse: useCallback(
      (points) => {
        course.current = points;
        aim(FOLLOW_MS, false);
      },
      [aim],
    ),
  };
}
