import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { announce } from './announce';
import { type PushMessage, pushService } from './push-service';

/** News that must reach someone who is not looking: a notification, an announcement and a haptic. */
export function signal(message: PushMessage, feel: keyof typeof NotificationFeedbackType): void {
  pushService.fire(message);
  announce([message.title, message.body].filter(Boolean).join('. '));
  notificationAsync(NotificationFeedbackType[feel]).catch(() => undefined);
}
