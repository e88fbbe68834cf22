import type { MailSender } from '../../runtime/mailer';
import type { DriversDeps } from '../drivers/deps';
import type { PaymentsDeps } from '../payments/deps';
import type { RidesDeps } from '../rides/deps';
import type { ServiceDeps } from '../service/deps';
import type { Access } from '../sign-in/access';

export interface BackOfficeDeps extends ServiceDeps, DriversDeps, PaymentsDeps, RidesDeps {
  access: Access;
  mail: MailSender;
}
