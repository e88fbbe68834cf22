import { notifier } from './notifier';

export interface PushMessage {
  /** A message replaces an earlier one of the same kind. */
  kind: 'offer' | 'ride' | 'duty';
  title: string;
  body?: string;
}

export interface PushService {
  /** Asks for leave to notify, and says whether it was given. */
  register(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** The version without a vendor: the app itself raises what it learns from the server. */
class LocalPushService implements PushService {
  private readonly listeners = new Set<(message: PushMessage) => void>();

  register(): Promise<boolean> {
    return notifier.askLeave().catch(() => false);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  fire(message: PushMessage): void {
    for (const listener of this.listeners) listener(message);
    // The screen shows the same news, so a refused notification loses nothing.
    notifier.show(message).catch(() => undefined);
  }
}

export const pushService = new LocalPushService();
