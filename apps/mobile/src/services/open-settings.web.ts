import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';

import type { Permission } from './open-settings';

/** A page can't open the browser's settings, so it says where they are. */
export async function openPermissionSettings(permission: Permission): Promise<void> {
  toast(t(permission === 'location' ? 'common.locationHelp' : 'alerts.refused.browserHelp'), 'info');
}
