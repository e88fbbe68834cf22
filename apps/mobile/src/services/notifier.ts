import * as Notifications from 'expo-notifications';

import { say } from '@/locales/words';

import type { PushMessage } from './push-service';

export interface Notifier {
  askLeave(): Promise<boolean>;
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
  async askLeave() {
    // Android only prompts once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: say('common.tabs.Trips'),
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
