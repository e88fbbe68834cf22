import type { DriverProfile } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { precompiled } from '../../database/precompiled';
import type { DriverRow } from './tables';

export function toDriverProfile(row: DriverRow): DriverProfile {
  return {
    status: row.status,
    vehicleType: row.vehicleType,
    make: row.make,
    plate: row.plate,
    licenceNo: row.licenceNo,
    photos: { licence: row.licencePhotoId, registration: row.registrationPhotoId, selfie: row.selfiePhotoId },
    rejectReason: row.rejectReason,
    online: row.online,
    offlineReason: row.offlineReason,
    appliedAt: row.appliedAt,
  };
}

const selectDriver = precompiled((db, { userId }: { userId: string }) =>
  db.selectFrom('driver_profiles').selectAll().where('userId', '=', userId),
);

export async function findDriver(db: Db, userId: string): Promise<DriverRow | undefined> {
  return (await selectDriver(db, { userId })).at(0);
}

export async function findDriverProfile(db: Db, userId: string): Promise<DriverProfile | null> {
  const row = await findDriver(db, userId);
  return row ? toDriverProfile(row) : null;
}
