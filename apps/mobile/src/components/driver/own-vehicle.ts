import type { TrackingSource } from '@/components/map/map-props';
import { drivenRide } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { usePosition } from '@/stores/position';

/** A vehicle that stops keeps pointing the way it came. */
let heading = 0;

/** The driver's own vehicle, drawn from this phone's position rather than the server's copy of it. */
export const ownVehicle: TrackingSource = {
  subscribe(listener) {
    const stops = [usePosition.subscribe(listener), useLive.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  },
  read() {
    const { fix } = usePosition.getState();
    const live = useLive.getState();
    const ride = drivenRide(live);
    heading = fix?.heading ?? heading;
    const underWay = ride && ride.status !== 'driver_arrived' && live.route?.rideId === ride.id;
    return {
      fix: fix && { lat: fix.lat, lng: fix.lng, heading },
      polyline: (underWay && live.route?.polyline) || null,
    };
  },
};
