import type { LatLng } from '@ride/contract';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';

import { VehicleTopView } from '@/components/svg/vehicle-top-view';

import { MapMarker } from './map-marker';
import type { NearbyVehicle, TrackedVehicle } from './map-props';
import { markerLayers } from './pins';
import { RouteStroke, StillLine } from './route-strokes';
import { useGlide } from './use-glide';
import { useTracking } from './use-tracking';

interface TrackedProps extends TrackedVehicle {
  onCourse(points: readonly LatLng[]): void;
}

/** The only part of a screen that a location event renders. */
export const TrackedMarker = memo(function TrackedMarker({
  vehicleType,
  source,
  onCourse,
}: TrackedProps): ReactElement | null {
  const frame = useGlide(source, onCourse);
  const routeBeforeFirstFix = useTracking(source, ({ fix, polyline }) => (fix ? null : polyline));
  if (!frame) return routeBeforeFirstFix ? <StillLine polyline={routeBeforeFirstFix} /> : null;
  return (
    <>
      <RouteStroke points={frame.far} />
      <RouteStroke points={frame.near} />
      <MapMarker
        key={vehicleType}
        at={frame.pose}
        heading={frame.pose.heading}
        layer={markerLayers.tracked}
        testID="tracked-vehicle"
      >
        <VehicleTopView vehicleType={vehicleType} size={48} />
      </MapMarker>
    </>
  );
});

export const NearbyMarker = memo(function NearbyMarker({
  vehicleType,
  lat,
  lng,
  heading,
}: NearbyVehicle): ReactElement | null {
  const [store] = useState(() => createStore(() => ({ fix: { lat, lng, heading }, polyline: null })));
  useEffect(() => store.setState({ fix: { lat, lng, heading } }), [store, lat, lng, heading]);
  const frame = useGlide(useMemo(() => ({ subscribe: store.subscribe, read: store.getState }), [store]));
  return (
    frame && (
      <MapMarker
        key={vehicleType}
        at={frame.pose}
        heading={frame.pose.heading}
        layer={markerLayers.nearby}
        testID="nearby-vehicle"
      >
        <VehicleTopView vehicleType={vehicleType} size={36} />
      </MapMarker>
    )
  );
});
