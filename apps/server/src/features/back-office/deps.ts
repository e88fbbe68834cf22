import type { DriversDeps } from '../drivers/deps';
import type { PaymentsDeps } from '../payments/deps';
import type { RidesDeps } from '../rides/deps';
import type { Access } from '../sign-in/access';

export interface BackOfficeDeps extends DriversDeps, PaymentsDeps, RidesDeps {
  access: Access;
}
