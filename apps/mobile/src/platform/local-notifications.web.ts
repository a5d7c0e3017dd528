import type { LocalNotifications } from './types';

// Pages served over plain HTTP, and Safari on iOS, have no Notification.
const isSupported = 'Notification' in globalThis;

export const localNotifications: LocalNotifications = {
  askPermission: async () => void (isSupported && (await Notification.requestPermission())),
  async show({ id, title, body }) {
    if (isSupported && Notification.permission === 'granted') void new Notification(title, { body, tag: id });
  },
};
