import type { SharedSecretTables } from '../cluster/shared-secret';
import type { SignInTables } from '../sign-in/tables';
import type { AccountTables } from './accounts/tables';
import type { ActionLogTables } from './action-log/tables';
import type { DispatchTables } from './dispatch/tables';
import type { FareTables } from './fares/tables';
import type { RideTables } from './rides/tables';
import type { TrackingTables } from './tracking/tables';
import type { DriverTables } from './drivers/tables';
import type { PaymentTables } from './payments/tables';
import type { SafetyTables } from './safety/tables';

// prettier-ignore
export type Tables = SignInTables
  & SharedSecretTables
  & AccountTables
  & DriverTables
  & FareTables
  & RideTables
  & DispatchTables
  & TrackingTables
  & PaymentTables
  & SafetyTables
  & ActionLogTables;
