import { toast } from '@/components/common/toasts';
import { say } from '@/locales/words';

/** Desktop browsers have no share sheet, so the link is copied. Where that is refused, it is still on screen. */
export async function shareLink(url: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(url);
    toast(say('trip.share.copied'));
  } catch {
    toast(say('trip.share.copyByHand'), 'info');
  }
}
