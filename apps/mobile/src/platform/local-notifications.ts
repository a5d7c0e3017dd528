import notifee from 'react-native-notify-kit';
import type { LocalNotifications } from './types';

export const localNotifications: LocalNotifications = {
  askPermission: async () => void (await notifee.requestPermission()),
  async show({ id, title, body }) {
    const channelId = await notifee.createChannel({ id: 'orders', name: 'Order updates' });
    await notifee.displayNotification({
      id,
      title,
      body,
      android: { channelId, pressAction: { id: 'default' } },
    });
  },
};
