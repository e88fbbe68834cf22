import type { Notifier } from './notifier';

export const notifier: Notifier = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  async show({ kind, title, body }) {
    if (document.hidden && Notification.permission === 'granted')
      new Notification(title, { body, tag: kind });
  },
};
