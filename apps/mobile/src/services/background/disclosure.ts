import { askToConfirm } from '@/components/common/confirm-dialog';
import { t } from '@/locales/i18n';
import { deviceStorage } from '@/services/device-storage';

import { hasBackgroundLocation } from './location-updates';

const storageKey = 'location-disclosure';

/** Google Play wants a driver's yes, in the app, before their location is sent from the background. Asked once. */
export async function acceptsBackgroundLocation(): Promise<boolean> {
  if (!hasBackgroundLocation || (await deviceStorage.getItem(storageKey).catch(() => null))) return true;
  const accepted = await askToConfirm({
    title: t('alerts.disclosure.title'),
    body: t('alerts.disclosure.body'),
    confirm: t('alerts.disclosure.accept'),
    decline: t('alerts.disclosure.decline'),
  });
  if (accepted) deviceStorage.setItem(storageKey, 'accepted').catch(() => undefined);
  return accepted;
}
