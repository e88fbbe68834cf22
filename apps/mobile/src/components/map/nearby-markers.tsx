import { metresBetween, type NearbyVehicle } from '@ride/contract';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';

import { VehicleTopView } from '@/components/svg/vehicle-top-view';

import { MapMarker } from './map-marker';
import { markerLayers } from './pins';
import { useGlide } from './use-glide';

interface MarkerAssignment {
  vehicles: readonly NearbyVehicle[];
  keys: number[];
  nextKey: number;
}

const SAME_VEHICLE_M = 200;

/** Nearby drivers are anonymous, so a vehicle takes over the nearest marker of its type from the last list. */
function assignMarkers(before: MarkerAssignment, vehicles: readonly NearbyVehicle[]): MarkerAssignment {
  const free = new Map(before.keys.map((key, index) => [key, before.vehicles[index]]));
  let { nextKey } = before;
  const keys = vehicles.map((vehicle) => {
    const [match] = [...free]
      .map(([key, seen]) => ({ key, seen, metres: metresBetween(seen, vehicle) }))
      .filter(({ seen, metres }) => seen.vehicleType === vehicle.vehicleType && metres < SAME_VEHICLE_M)
      .sort((a, b) => a.metres - b.metres);
    if (!match) return nextKey++;
    free.delete(match.key);
    return match.key;
  });
  return { vehicles, keys, nextKey };
}

const NearbyMarker = memo(function NearbyMarker({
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
        at={frame.pose}
        heading={frame.pose.heading}
        layer={markerLayers.nearby}
        testID="nearby-vehicle"
      >
        <VehicleTopView vehicleType={vehicleType} size={40} />
      </MapMarker>
    )
  );
});

export function NearbyMarkers({ vehicles }: { vehicles: readonly NearbyVehicle[] }): ReactElement[] {
  const [assignment, setAssignment] = useState(() =>
    assignMarkers({ vehicles: [], keys: [], nextKey: 0 }, vehicles),
  );
  if (assignment.vehicles !== vehicles) setAssignment(assignMarkers(assignment, vehicles));
  // In a steady order: iOS rebuilds a marker that changes place, and may never take its snapshot again.
  return assignment.vehicles
    .map((vehicle, index) => ({ vehicle, key: assignment.keys[index] }))
    .sort((a, b) => a.key - b.key)
    .map(({ vehicle, key }) => <NearbyMarker key={key} {...vehicle} />);
}
