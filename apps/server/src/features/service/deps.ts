import type { ServiceSettings } from './service-settings';

export interface ServiceDeps {
  service: ServiceSettings;
}
