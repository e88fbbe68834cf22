import './route-map.css';

import type { LatLng } from '@ride/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { messages } from '../locales';
import type { Dot } from './map-dots';
import type { RouteCanvas } from './route-canvas';

export interface RouteMapProps {
  polyline?: string | null;
  pickup?: LatLng | null;
  dropoff?: LatLng | null;
  position?: LatLng | null;
  /** The way that the vehicle took, as an encoded line. */
  trail?: string;
  sos?: LatLng | null;
  /** Encoded lines, drawn in red. */
  closedStreets?: readonly string[];
  /** Framed when they first show, and then left to move. */
  dots?: readonly Dot[];
  /** The map jumps here at first, and whenever this is another object. */
  centre?: LatLng;
  /** Lets the user choose points: by a click, or with Enter for the middle of the map. */
  onPick?(point: LatLng): void;
}

/** A route, its ends and the vehicle, kept in view until the user moves the map. */
export function RouteMap(props: RouteMapProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [canvas, setCanvas] = useState<RouteCanvas | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let opened: RouteCanvas | undefined;
    let isGone = false;
    import('./route-canvas')
      .then(({ openRouteCanvas }) => {
        if (isGone || !container.current) return;
        opened = openRouteCanvas(container.current);
        setCanvas(opened);
      })
      .catch(() => setFailed(true));
    return () => {
      isGone = true;
      opened?.close();
    };
  }, []);

  useEffect(() => canvas?.show(props), [canvas, props]);

  if (failed) return <p className="route-map-missing quiet">{messages.noMap}</p>;
  return (
    <div ref={container} className="route-map" data-picking={props.onPick && ''} data-testid="route-map" />
  );
}
