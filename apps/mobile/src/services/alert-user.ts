import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { announce } from './announce';
import { type PushMessage, pushService } from './push-service';

/** Alerts a user who may not be looking: a notification, a screen reader announcement and a haptic. */
export function alertUser(message: PushMessage, haptic?: keyof typeof NotificationFeedbackType): void {
  pushService.fire(message);
  announce([message.title, message.body].filter(Boolean).join('. '));
  if (haptic) notificationAsync(NotificationFeedbackType[haptic]).catch(() => undefined);
}
