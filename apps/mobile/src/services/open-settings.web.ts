import { toast } from '@/components/common/toasts';
import { say } from '@/locales/words';

/** A page can't open the browser's settings, so it says where they are. */
export async function openLocationSettings(): Promise<void> {
  toast(say('common.locationHelp'), 'info');
}
