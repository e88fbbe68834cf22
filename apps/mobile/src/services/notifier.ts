import * as Notifications from 'expo-notifications';

import { ringVibration } from '@/constants/ring';
import { t } from '@/locales/i18n';

import type { PushMessage } from './push-service';

type Kind = PushMessage['kind'];
export type NotificationPermission = 'unasked' | 'granted' | 'denied';

export interface Notifier {
  permission(prompt: boolean): Promise<NotificationPermission>;
  show(message: PushMessage): Promise<void>;
  /** The system shows it later, whether or not the app still runs. */
  schedule(message: PushMessage, afterMs: number): Promise<void>;
  cancel(kind: Kind): Promise<void>;
  dismiss(kind: Kind): Promise<void>;
  /** Returns a function that stops listening. */
  onTap(listener: (kind: string) => void): () => void;
}

/** Bundled by app.config.ts. */
const ringFile = 'ring.wav';

// With the app open, a banner would cover what it announces. Android shows one for a list entry too.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: false,
    shouldShowList: false,
    // The app rings for an offer itself, since this sound could not be stopped.
    shouldPlaySound: request.identifier !== 'offer',
    shouldSetBadge: false,
  }),
});

/** Android never changes a channel's sound or vibration once it exists: a change needs a new id. */
async function createChannels(): Promise<void> {
  const urgent = { importance: Notifications.AndroidImportance.MAX, enableVibrate: true };
  await Notifications.setNotificationChannelAsync('offers', {
    ...urgent,
    name: t('alerts.channels.offers'),
    sound: ringFile,
    vibrationPattern: [0, ...ringVibration],
  });
  await Notifications.setNotificationChannelAsync('ride-updates', {
    ...urgent,
    name: t('alerts.channels.updates'),
    vibrationPattern: [0, 400, 200, 400],
  });
  // The only channel up to 0.2.0.
  await Notifications.deleteNotificationChannelAsync('rides');
}
let channels: Promise<void> | undefined;

async function post({ kind, title, body }: PushMessage, seconds?: number): Promise<void> {
  await (channels ??= createChannels());
  const channelId = kind === 'offer' ? 'offers' : 'ride-updates';
  await Notifications.scheduleNotificationAsync({
    identifier: kind,
    content: {
      title,
      body,
      sound: kind === 'offer' ? ringFile : true,
      interruptionLevel: kind === 'duty' ? 'active' : 'timeSensitive',
    },
    trigger: seconds
      ? { channelId, seconds, type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL }
      : { channelId },
  });
}

export const notifier: Notifier = {
  async permission(prompt) {
    // Android only prompts once a channel exists.
    if (prompt) await (channels ??= createChannels());
    const { granted, status } = await (prompt
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (granted) return 'granted';
    return status === 'denied' ? 'denied' : 'unasked';
  },
  show: (message) => post(message),
  schedule: (message, afterMs) => post(message, Math.ceil(afterMs / 1000)),
  cancel: (kind) => Notifications.cancelScheduledNotificationAsync(kind),
  dismiss: (kind) => Notifications.dismissNotificationAsync(kind),
  onTap(listener) {
    const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.identifier),
    );
    return () => taps.remove();
  },
};
