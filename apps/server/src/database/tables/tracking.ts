import type { Generated } from 'kysely';

export interface PingRow {
  rideId: string;
  driverId: string;
  /** When the fix was taken. */
  at: number;
  lat: number;
  lng: number;
  heading: number;
  accuracyM: number;
}

export interface TrackingTables {
  location_pings: PingRow & { id: Generated<number> };
}
