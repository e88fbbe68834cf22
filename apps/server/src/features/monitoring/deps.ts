import type { Core } from '../../core/core';
import type { MailSender } from '../../runtime/mailer';
import type { RideOptions } from '../ride-options/ride-options';

export interface MonitoringDeps extends Pick<
  Core,
  'city' | 'clock' | 'config' | 'db' | 'log' | 'metrics' | 'recovery'
> {
  mail: MailSender;
  rideOptions: RideOptions;
}
