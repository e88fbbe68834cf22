import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';

/** Desktop browsers have no share sheet, so the link is copied. Where that is refused, it is still on screen. */
export async function shareLink(url: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(url);
    toast(t('trip.share.copied'));
  } catch {
    toast(t('trip.share.copyByHand'), 'info');
  }
}

export async function shareReceipt(message: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(message);
    toast(t('bill.copied'));
  } catch {
    toast(t('bill.notCopied'), 'error');
  }
}
