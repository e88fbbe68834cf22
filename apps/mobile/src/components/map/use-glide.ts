import type { LatLng } from '@ride/contract';
import { useEffect, useState } from 'react';

import { Glide, type GlideFrame } from './glide';
import type { TrackingSource } from './map-props';

/** Thirty frames a second look smooth at a vehicle's speed on a map, and halve the work. */
const FRAME_MS = 33;

/** Renders the caller in every frame while the vehicle moves, and not at all while it stands. */
export function useGlide(
  source: TrackingSource,
  onCourse?: (points: readonly LatLng[]) => void,
): GlideFrame | null {
  const [frame, setFrame] = useState<GlideFrame | null>(null);

  useEffect(() => {
    let glide: Glide | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const draw = (): GlideFrame | null => {
      clearTimeout(timer);
      const next = glide?.frameAt(performance.now()) ?? null;
      setFrame(next);
      if (next?.isMoving) timer = setTimeout(draw, FRAME_MS);
      return next;
    };
    const listen = (): void => {
      const { fix, polyline } = source.read();
      if (fix && glide?.feed(fix, polyline, performance.now()) === false) return;
      glide = fix ? (glide ?? new Glide(fix, polyline, performance.now())) : undefined;
      const next = draw();
      onCourse?.(next && fix ? [next.pose, fix, ...next.near, ...next.far] : []);
    };

    listen();
    const unsubscribe = source.subscribe(listen);
    return () => {
      unsubscribe();
      clearTimeout(timer);
      onCourse?.([]);
    };
  }, [source, onCourse]);

  return frame;
}
