import type { AccountTables } from './accounts';
import type { ActionLogTables } from './action-log';
import type { ClosureTables } from './closures';
import type { SharedSecretTables } from './cluster';
import type { DriverTables } from './drivers';
import type { LocalGatewayTables } from './local-gateway';
import type { OperatorPlaceTables } from './operator-places';
import type { MessageTables } from './messages';
import type { PaymentTables } from './payments';
import type { RideOptionTables } from './ride-options';
import type { RideTables } from './rides';
import type { SafetyTables } from './safety';
import type { ServiceTables } from './service';
import type { SignInTables } from './sign-in';
import type { StandingTables } from './standing';
import type { TotalsTables } from './totals';
import type { TrackingTables } from './tracking';
import type { TrafficTables } from './traffic';

/** Each file of this folder declares the tables of the feature that it is named after, which alone writes them. */
// prettier-ignore
export type Tables = SignInTables
  & SharedSecretTables
  & ServiceTables
  & AccountTables
  & OperatorPlaceTables
  & ClosureTables
  & DriverTables
  & RideOptionTables
  & RideTables
  & MessageTables
  & TrackingTables
  & TrafficTables
  & TotalsTables
  & PaymentTables
  & StandingTables
  & LocalGatewayTables
  & SafetyTables
  & ActionLogTables;
