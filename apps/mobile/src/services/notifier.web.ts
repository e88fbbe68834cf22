import type { Notifier } from './notifier';

const shown = new Map<string, Notification>();
const tapListeners = new Set<(kind: string) => void>();

export const notifier: Notifier = {
  async permission(prompt) {
    const permission = prompt ? await Notification.requestPermission() : Notification.permission;
    return permission === 'default' ? 'unasked' : permission;
  },
  async show({ kind, title, body }) {
    if (!document.hidden || Notification.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: kind });
    notification.onclick = () => {
      window.focus();
      for (const listener of tapListeners) listener(kind);
    };
    shown.set(kind, notification);
  },
  // A page can leave nothing with the browser for later.
  schedule: async () => undefined,
  cancel: async () => undefined,
  dismiss: async (kind) => shown.get(kind)?.close(),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
