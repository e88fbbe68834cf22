import { comparableCode, type DriverApplication } from '@ride/contract';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import type { DriverRow } from '../../database/tables/drivers';
import { keyedHash } from '../../shared/keyed-hash';

/** Stores an application, in place of any earlier one. The demo and tests store theirs as approved. */
export function enrolDriver(
  ctx: Pick<Core, 'clock' | 'secret'>,
  db: Db,
  userId: string,
  application: DriverApplication,
  {
    status,
    optionIds,
    appliedAt = ctx.clock.now(),
  }: Pick<DriverRow, 'status'> & { appliedAt?: number; optionIds?: string[] },
): Promise<DriverRow> {
  const { vehicleType, make, plate, licenceNo, photos } = application;
  const fields = {
    status,
    vehicleType,
    // What the last vehicle was allowed says nothing of this one.
    allowedOptions: optionIds?.join(' ') ?? null,
    skippedOptions: null,
    make,
    colour: application.colour ?? null,
    plate,
    plateKey: comparableCode(plate),
    licenceNo,
    licenceHash: keyedHash(ctx, 'licence', comparableCode(licenceNo)),
    licencePhotoId: photos.licence,
    registrationPhotoId: photos.registration,
    selfiePhotoId: photos.selfie,
    rejectReason: null,
    appliedAt,
    online: false,
    offlineReason: null,
  };
  return db
    .insertInto('driver_profiles')
    .values({ userId, ...fields })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow();
}
