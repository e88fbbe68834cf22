import * as Notifications from 'expo-notifications';

import { t } from '@/locales/i18n';

import type { PushMessage } from './push-service';

export interface Notifier {
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
}

const channelId = 'rides';

// With the app open, a banner would cover what it announces. Android shows one for a list entry too.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async requestPermission() {
    // Android only prompts once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t('common.tabs.Trips'),
      importance: Notifications.AndroidImportance.MAX,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async show({ kind, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: kind,
      content: { title, body, sound: true },
      trigger: { channelId },
    });
  },
};
