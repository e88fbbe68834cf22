import type { LatLng, NearbyVehicle, UnservedArea, VehicleType } from '@ride/contract';

import type { Walk } from '@/utils/walks';

export type MapCamera = {
  /** A new key applies the camera again, also after the user has panned away. */
  key?: string | number;
} & (
  | { centre: LatLng; /** On MapLibre's scale; 15 shows a few blocks. */ zoom?: number }
  | { frame: readonly LatLng[]; /** Leaves the lines out of the frame. */ isCloseUp?: boolean }
);

/** How much of each edge lies under cards and panels. The camera and the credit keep clear of it. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapLine {
  polyline: string;
  /** A quiet line is thinner and grey, as for the way to an offer's pickup. */
  quiet?: boolean;
}

export interface VehicleFix extends LatLng {
  heading: number;
}

/** Read outside React's props, so that a location event re-renders no screen. */
export interface TrackingSource {
  subscribe(listener: () => void): () => void;
  /** The newest fix, and the whole encoded line of the leg being driven. May build a new object each call. */
  read(): { fix: VehicleFix | null; polyline: string | null };
}

export interface TrackedVehicle {
  vehicleType: VehicleType;
  /** Must keep its identity between renders. */
  source: TrackingSource;
}

export interface CityMapProps {
  /** Followed as it changes until the user pans. A frame also takes in the tracked vehicle and its route. */
  camera: MapCamera;
  padding?: MapPadding;
  ownPosition?: LatLng | null;
  pickup?: LatLng | null;
  dropoff?: LatLng | null;
  lines?: readonly MapLine[];
  walks?: readonly Walk[];
  nearby?: readonly NearbyVehicle[];
  areas?: readonly UnservedArea[];
  pulseAt?: LatLng | null;
  tracked?: TrackedVehicle | null;
  /** Draws a fixed pin on the centre of the uncovered area, for choosing a point by moving the map. */
  centrePin?: 'pickup' | 'dropoff';
  /** False for a picture inside a scrolling page. */
  interactive?: boolean;
  onUserPan?: () => void;
  /** Each time that the map begins to move, whoever moves it. */
  onMoveStart?: () => void;
  /** The centre of the uncovered area, each time that the map comes to rest. */
  onCentreChange?: (centre: LatLng) => void;
}
