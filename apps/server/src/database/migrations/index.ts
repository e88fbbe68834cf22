import type { Migration } from 'kysely';
import { signInMigration } from './010-sign-in';
import { accountsMigration } from './020-accounts';
import { driversMigration } from './030-drivers';
import { actionLogMigration } from './040-action-log';
import { faresMigration } from './050-fares';
import { ridesMigration } from './051-rides';
import { dispatchMigration } from './052-dispatch';
import { trackingMigration } from './053-tracking';
import { paymentsMigration } from './070-payments';
import { localGatewayMigration } from './071-local-gateway';
import { safetyMigration } from './080-safety';
import { sharedSecretMigration } from './090-shared-secret';
import { historyMigration } from './091-history';
import { textOnceClosedMigration } from './092-text-once-closed';
import { dropoffChangedMigration } from './100-dropoff-changed';
import { rideOptionsMigration } from './110-ride-options';
import { trafficMigration } from './120-traffic';
import { placesMigration } from './130-places';
import { closuresMigration } from './135-closures';
import { fairPlayMigration } from './140-fair-play';
import { safetyAndLoadMigration } from './145-safety-and-load';
import { lateTapsMigration } from './150-late-taps';
import { statementsMigration } from './155-statements';
import { messagesMigration } from './160-messages';
import { serviceSettingsMigration } from './170-service-settings';
import { unconfirmedSignUpsMigration } from './171-unconfirmed-sign-ups';
import { operatorActionsMigration } from './180-operator-actions';
import { daysWorkMigration } from './185-days-work';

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
  '100-dropoff-changed': dropoffChangedMigration,
  '110-ride-options': rideOptionsMigration,
  '120-traffic': trafficMigration,
  '130-places': placesMigration,
  '140-fair-play': fairPlayMigration,
  '135-closures': closuresMigration,
  '145-safety-and-load': safetyAndLoadMigration,
  '150-late-taps': lateTapsMigration,
  '155-statements': statementsMigration,
  '160-messages': messagesMigration,
  '170-service-settings': serviceSettingsMigration,
  '171-unconfirmed-sign-ups': unconfirmedSignUpsMigration,
  '180-operator-actions': operatorActionsMigration,
  '185-days-work': daysWorkMigration,
};
