import { type DriverProfile, Refusal, takenOptionIds } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { DriverRow } from '../../database/tables/drivers';
import type { Tx } from '../../database/transact';
import { lockUser } from '../accounts/users';

type OptionColumns = Pick<DriverRow, 'vehicleType' | 'allowedOptions' | 'skippedOptions'>;

export function allowedOptionsOf(row: OptionColumns): string[] {
  return (row.allowedOptions ?? row.vehicleType).split(' ');
}

export function takenOptionsOf(row: OptionColumns): string[] {
  return takenOptionIds(allowedOptionsOf(row), row.skippedOptions?.split(' ') ?? []);
}

export function toDriverProfile(row: DriverRow): DriverProfile {
  return {
    status: row.status,
    vehicleType: row.vehicleType,
    allowedOptionIds: allowedOptionsOf(row),
    takenOptionIds: takenOptionsOf(row),
    make: row.make,
    plate: row.plate,
    colour: row.colour,
    licenceNo: row.licenceNo,
    licenceExpiresOn: row.licenceExpiresOn,
    photos: { licence: row.licencePhotoId, registration: row.registrationPhotoId, selfie: row.selfiePhotoId },
    rejectReason: row.rejectReason,
    online: row.online,
    offlineReason: row.offlineReason,
    appliedAt: row.appliedAt,
  };
}

const selectDriver = precompiled((db, { userId }: Placeholders<{ userId: string }>) =>
  db.selectFrom('driver_profiles').selectAll().where('userId', '=', userId),
);

export async function findDriver(db: Db, userId: string): Promise<DriverRow | undefined> {
  return (await selectDriver(db, { userId })).at(0);
}

export async function findDriverProfile(db: Db, userId: string): Promise<DriverProfile | null> {
  const row = await findDriver(db, userId);
  return row ? toDriverProfile(row) : null;
}

const addTrip = precompiled((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .updateTable('driver_profiles')
    .set((row) => ({ trips: row('trips', '+', 1) }))
    .where('userId', '=', userId),
);

export async function countTrip(db: Db, userId: string): Promise<void> {
  await addTrip(db, { userId });
}

export async function lockDriver(tx: Tx, userId: string): Promise<DriverRow> {
  await lockUser(tx.db, userId);
  const driver = await findDriver(tx.db, userId);
  if (!driver) throw new Refusal('not_a_driver');
  return driver;
}
