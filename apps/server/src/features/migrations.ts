import type { Migration } from 'kysely';
import { sharedSecretMigration } from '../cluster/shared-secret';
import { signInMigration } from '../sign-in/migration';
import { accountsMigration } from './accounts/migration';
import { actionLogMigration } from './action-log/migration';
import { dispatchMigration } from './dispatch/migration';
import { faresMigration } from './fares/migration';
import { historyMigration } from './history-migration';
import { ridesMigration } from './rides/migration';
import { trackingMigration } from './tracking/migration';
import { driversMigration } from './drivers/migration';
import { localGatewayMigration } from './payments/local-gateway/migration';
import { paymentsMigration } from './payments/migration';
import { safetyMigration, textOnceClosedMigration } from './safety/migration';

/** Run in the order of their names. One that has been released never changes: add another. */
export const migrations: Record<string, Migration> = {
  '010-sign-in': signInMigration,
  '020-accounts': accountsMigration,
  '030-drivers': driversMigration,
  '040-action-log': actionLogMigration,
  '050-fares': faresMigration,
  '051-rides': ridesMigration,
  '052-dispatch': dispatchMigration,
  '053-tracking': trackingMigration,
  '070-payments': paymentsMigration,
  '071-local-gateway': localGatewayMigration,
  '080-safety': safetyMigration,
  '090-shared-secret': sharedSecretMigration,
  '091-history': historyMigration,
  '092-text-once-closed': textOnceClosedMigration,
};
