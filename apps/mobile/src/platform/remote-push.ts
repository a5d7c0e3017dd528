import { TurboModuleRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';
import type { LoadRemotePush, PushMessage } from './types';

type Firebase = typeof import('@react-native-firebase/messaging');
type RemoteMessage = NonNullable<Awaited<ReturnType<Firebase['getInitialNotification']>>>;

const toMessage = ({ data, notification }: RemoteMessage): PushMessage => ({
  id: String(data?.id),
  orderId: typeof data?.orderId === 'string' ? data.orderId : null,
  title: notification?.title ?? '',
  body: notification?.body ?? '',
});

export const loadRemotePush: LoadRemotePush = async () => {
  // Firebase is linked only into builds that have its settings file. See react-native.config.js.
  if (!TurboModuleRegistry.get('NativeRNFBTurboMessaging')) return undefined;
  const fcm = await import('@react-native-firebase/messaging');
  // Otherwise the library for local notifications takes the taps on FCM's messages.
  await notifee.setNotificationConfig({ ios: { handleRemoteNotifications: false } });
  const messaging = fcm.getMessaging();
  return {
    register: () => fcm.getToken(messaging),
    unregister: () => fcm.deleteToken(messaging),
    onTokenChange: (handler) => fcm.onTokenRefresh(messaging, handler),
    // Only while the app is in front. Otherwise the system shows the message itself.
    onMessage: (handler) => fcm.onMessage(messaging, (message) => handler(toMessage(message))),
    onOpen(handler) {
      fcm.getInitialNotification(messaging).then(
        (message) => message && handler(toMessage(message)),
        () => undefined,
      );
      return fcm.onNotificationOpenedApp(messaging, (message) => handler(toMessage(message)));
    },
  };
};
