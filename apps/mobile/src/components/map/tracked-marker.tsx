import type { LatLng } from '@ride/contract';
import { memo, type ReactElement } from 'react';

import { VehicleTopView } from '@/components/svg/vehicle-top-view';

import { MapMarker } from './map-marker';
import type { TrackedVehicle } from './map-props';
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
