import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';

/** A page can't open the browser's settings, so it says where they are. */
export async function openLocationSettings(): Promise<void> {
  toast(t('common.locationHelp'), 'info');
}
