import { type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './google-map';
import type { MarkerProps } from './surface-props';

/** Google draws a marker from a snapshot. Taking one in every frame is costly, so that stops once it has drawn. */
const SNAPSHOT_MS = 800;
const ANCHORS = { standing: { x: 0.5, y: 1 }, centred: { x: 0.5, y: 0.5 } };

export function MapMarker({ at, heading, standing, layer, testID, children }: MarkerProps): ReactElement {
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      testID={testID}
      coordinate={toCoordinate(at)}
      rotation={heading}
      flat={heading !== undefined}
      anchor={standing ? ANCHORS.standing : ANCHORS.centred}
      zIndex={layer}
      tappable={false}
      tracksViewChanges={isFresh}
    >
      {children}
    </Marker>
  );
}
