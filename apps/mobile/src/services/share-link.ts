import { Share } from 'react-native';

import { say } from '@/locales/words';

/** Hands a trip's link to the system's share sheet. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: say('trip.share.message', { url }) });
}
