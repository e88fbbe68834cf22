import { Share } from 'react-native';

import { t } from '@/locales/i18n';

/** Hands a trip's link to the system's share sheet. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: t('trip.share.message', { url }) });
}

export async function shareReceipt(message: string): Promise<void> {
  await Share.share({ message });
}
