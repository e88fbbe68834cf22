import type { DriverProfile, DriverStatus, PhotoKind, VehicleColour, VehicleType } from '@ride/contract';
import type { Generated, Selectable } from 'kysely';

export interface DriverTables {
  driver_profiles: {
    userId: string;
    status: DriverStatus;
    vehicleType: VehicleType;
    /** Option ids, with spaces between. Null is the vehicle's standard option alone. */
    allowedOptions: string | null;
    /** Those of them that the driver has turned off. */
    skippedOptions: string | null;
    make: string;
    colour: VehicleColour | null;
    /** How many they have completed. */
    trips: Generated<number>;
    plate: string;
    /** The plate as it is compared. */
    plateKey: string;
    licenceNo: string;
    /** A keyed hash of the licence number as it is compared. */
    licenceHash: string;
    /** Its last day, as YYYY-MM-DD. A new application leaves it until an operator records another. */
    licenceExpiresOn: string | null;
    licencePhotoId: string;
    registrationPhotoId: string;
    selfiePhotoId: string;
    /** The name that they were last approved under, if it has changed since. */
    formerName: string | null;
    rejectReason: string | null;
    appliedAt: number;
    online: Generated<boolean>;
    offlineReason: DriverProfile['offlineReason'];
    lastLat: number | null;
    lastLng: number | null;
    lastSeenAt: number | null;
  };
  online_periods: { id: Generated<number>; driverId: string; startedAt: number; endedAt: number | null };
  photos: { id: string; userId: string; kind: PhotoKind; jpeg: Buffer; createdAt: number };
  /** All that stays of a suspended driver who deleted their account. */
  suspended_licences: { licenceHash: string };
}

export type DriverRow = Selectable<DriverTables['driver_profiles']>;
