import { NOTIFICATION_CHANNEL } from '@printshop/contract';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import type { LocalNotifications, OpenedMessage } from './types';

let openHandler: ((message: OpenedMessage) => void) | undefined;
/** A tap that launched the app arrives before anything listens. */
let unopened: OpenedMessage | undefined;

function open(notification: Notification | undefined): void {
  const { id, orderId } = notification?.data ?? {};
  if (typeof id !== 'string') return;
  const message = { id, orderId: typeof orderId === 'string' ? orderId : null };
  if (openHandler) openHandler(message);
  else unopened = message;
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
}

// The library wants its background handler set as the app loads, outside any component.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

const createChannel = (): Promise<string> =>
  notifee.createChannel({
    id: NOTIFICATION_CHANNEL,
    name: 'Order updates',
    importance: AndroidImportance.HIGH,
  });

const isAllowed = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const localNotifications: LocalNotifications = {
  isAllowed,
  async askPermission() {
    await createChannel();
    await notifee.requestPermission();
  },
  async show({ id, orderId, title, body }) {
    if (!(await isAllowed())) return false;
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { id, ...(orderId && { orderId }) },
      android: {
        channelId: await createChannel(),
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
    return true;
  },
  onOpen(handler) {
    openHandler = handler;
    if (unopened) handler(unopened);
    // iOS reports a launching tap as an event.
    else if (Platform.OS === 'android')
      notifee.getInitialNotification().then(
        (initial) => open(initial?.notification),
        () => undefined,
      );
    unopened = undefined;
    return () => {
      openHandler = undefined;
    };
  },
  clear: () => notifee.cancelAllNotifications(),
};
