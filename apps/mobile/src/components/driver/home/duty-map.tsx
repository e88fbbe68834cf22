import type { Offer, VehicleType } from '@ride/contract';
import type { ReactElement } from 'react';

import { outlineOf } from '@/components/map/area-circle';
import { CityMap } from '@/components/map/city-map';
import type { MapPadding } from '@/components/map/map-props';
import { useCity } from '@/hooks/use-account';
import { usePosition } from '@/stores/position';

import { ownVehicle } from '../own-vehicle';
import { useUnservedAreas } from './use-unserved-areas';

interface Props {
  /** Undefined for someone who has no vehicle yet, who is drawn as a dot. */
  vehicleType: VehicleType | undefined;
  offer: Offer | null;
  padding: MapPadding;
  cameraKey: number;
}

/** A separate component, so that a fix re-renders nothing else. */
export function DutyMap({ vehicleType, offer, padding, cameraKey }: Props): ReactElement {
  const city = useCity();
  const fix = usePosition((state) => state.fix);
  const { lat, lng } = fix ?? city.centre;
  const { areas, nearest } = useUnservedAreas();
  const idleCamera = nearest ? { frame: outlineOf(nearest, 4) } : { centre: { lat, lng } };
  return (
    <CityMap
      camera={
        offer ? { key: offer.id, frame: [offer.pickup, offer.dropoff] } : { key: cameraKey, ...idleCamera }
      }
      padding={padding}
      areas={offer ? undefined : areas}
      ownPosition={vehicleType ? null : fix}
      tracked={vehicleType && { vehicleType, source: ownVehicle }}
      pickup={offer?.pickup}
      dropoff={offer?.dropoff}
      lines={
        offer
          ? [{ polyline: offer.toPickup.polyline, quiet: true }, { polyline: offer.trip.polyline }]
          : undefined
      }
    />
  );
}
