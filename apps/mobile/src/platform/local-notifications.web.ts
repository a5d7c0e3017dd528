import type { LocalNotifications, OpenedMessage } from './types';

// Pages served over plain HTTP, and Safari on iOS, have no Notification.
const isSupported = 'Notification' in globalThis;
const isAllowed = async (): Promise<boolean> => isSupported && Notification.permission === 'granted';

const showing: Notification[] = [];
let openHandler: ((message: OpenedMessage) => void) | undefined;

export const localNotifications: LocalNotifications = {
  isAllowed,
  askPermission: async () => void (isSupported && (await Notification.requestPermission())),
  async show(message) {
    if (!(await isAllowed())) return false;
    const notification = new Notification(message.title, { body: message.body, tag: message.id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      openHandler?.(message);
    });
    showing.push(notification);
    return true;
  },
  onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = undefined;
    };
  },
  async clear() {
    for (const notification of showing.splice(0)) notification.close();
  },
};
