import type { Connections } from './cluster/connections';
import type { ClusterDeps } from './cluster/deps';
import type { Core } from './core/core';
import type { Feature } from './core/feature';
import type { AccountsDeps } from './features/accounts/deps';
import type { CityDeps } from './features/city/deps';
import type { ClosuresDeps } from './features/closures/deps';
import type { DriversDeps } from './features/drivers/deps';
import type { FaresDeps } from './features/fares/deps';
import type { OperatorPlacesDeps } from './features/operator-places/deps';
import type { PaymentsDeps } from './features/payments/deps';
import type { RidesDeps } from './features/rides/deps';
import type { Access } from './features/sign-in/access';
import type { SignInDeps } from './features/sign-in/deps';
import type { TrackingDeps } from './features/tracking/deps';
import type { TrafficDeps } from './features/traffic/deps';

/** The whole server, for what starts and stops it. Features see only their own `Deps`, and may not import this. */
// prettier-ignore
export interface Context extends
  Core,
  Connections,
  ClusterDeps,
  CityDeps,
  SignInDeps,
  AccountsDeps,
  OperatorPlacesDeps,
  ClosuresDeps,
  DriversDeps,
  PaymentsDeps,
  TrackingDeps,
  TrafficDeps,
  FaresDeps,
  RidesDeps {
  access: Access;
  features: readonly Feature<Context>[];
}
