import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState } from 'react-native';

import { t } from '@/locales/i18n';
import { alertUser } from '@/services/alert-user';
import { notifier } from '@/services/notifier';
import { useLive } from '@/stores/live';

import { ring } from './ringer';

/** Rings for as long as an offer is open, and not a moment longer. Returns a function that stops. */
export function startOfferAlert(): () => void {
  let stopRinging: (() => void) | undefined;
  function silence(): void {
    stopRinging?.();
    stopRinging = undefined;
  }
  // Taking the notification away also ends its sound on Android.
  const dismiss = (): void => void notifier.dismiss('offer').catch(() => undefined);

  const unsubscribe = useLive.subscribe(({ offer }, before) => {
    if (offer?.id === before.offer?.id) return;
    silence();
    if (!offer) return dismiss();
    alertUser({ kind: 'offer', title: t('common.news.offer'), body: offer.pickup.address });
    // A haptic replaces any vibration that is running, so it goes first.
    void notificationAsync(NotificationFeedbackType.Warning)
      .catch(() => undefined)
      .then(() => useLive.getState().offer?.id === offer.id && (stopRinging ??= ring()));
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || !useLive.getState().offer) return;
    silence();
    dismiss();
    stopRinging = ring();
  });
  return () => {
    unsubscribe();
    appState.remove();
    silence();
  };
}
