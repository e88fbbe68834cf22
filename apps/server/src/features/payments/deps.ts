import type { Core } from '../../core/core';
import type { Tx } from '../../database/transact';
import type { RideOptions } from '../ride-options/ride-options';
import type { ServiceSettings } from '../service/service-settings';
import type { PaymentGateway } from './gateway';
import type { GatewayCalls } from './gateway-calls';

export interface PaymentsDeps extends Pick<
  Core,
  'city' | 'clock' | 'config' | 'db' | 'log' | 'metrics' | 'random' | 'site'
> {
  /** Null means cash only. */
  gateway: PaymentGateway | null;
  gatewayCalls: GatewayCalls;
  rideOptions: RideOptions;
  service: ServiceSettings;
  /** In the transaction that books the gateway's refusal. */
  onRefundFailed: (tx: Tx, rideId: string) => Promise<void>;
}
