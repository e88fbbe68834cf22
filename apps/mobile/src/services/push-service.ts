import { create } from 'zustand';

import { notifier } from './notifier';

export interface PushMessage {
  /** A message replaces an earlier one of the same kind. */
  kind: 'offer' | 'ride' | 'message' | 'duty' | 'reminder';
  title: string;
  body?: string;
}

export interface PushService {
  /** Requests the notification permission. Resolves to whether it was granted. */
  register(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export const useNotificationsRefused = create<boolean>(() => false);

/** Without a prompt, it learns of a change in the system's settings. Resolves to whether they are allowed. */
export async function checkNotifications(prompt: boolean): Promise<boolean> {
  const permission = await notifier.permission(prompt).catch(() => 'unasked');
  useNotificationsRefused.setState(permission === 'denied');
  return permission === 'granted';
}

/** No push provider: the app raises local notifications for the server's events. */
class LocalPushService implements PushService {
  private readonly listeners = new Set<(message: PushMessage) => void>();

  register(): Promise<boolean> {
    return checkNotifications(true);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  fire(message: PushMessage): void {
    for (const listener of this.listeners) listener(message);
    // The screen shows the same, so a failed notification can be ignored.
    notifier.show(message).catch(() => undefined);
  }
}

export const pushService = new LocalPushService();
