import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { api, client } from '../data/api';
import { localPush } from '../data/push';
import { useUserId } from '../data/session';
import { localNotifications } from '../platform/local-notifications';
import { toast } from '../ui';
import { navigationRef } from './Navigator';

/** Registers this device for whoever is signed in, and announces their messages. */
export function usePush(): void {
  const dispatch = useDispatch();
  const userId = useUserId();
  useEffect(() => {
    if (!userId) return undefined;
    const platform = Platform.OS as 'ios' | 'android' | 'web';
    // A failure is made good at the next launch, and the in-app list has every message meanwhile.
    localPush
      .register()
      .then((token) => client.call('registerDevice', { token, platform }))
      .catch(() => undefined);
    return localPush.onMessage((message) => {
      const { title, body, orderId } = message;
      dispatch(api.util.invalidateTags(['orders', 'notifications', 'me']));
      toast(title, { body, onPress: () => orderId && navigationRef.navigate('Order', { id: orderId }) });
      localNotifications.show(message).catch(() => undefined);
    });
  }, [dispatch, userId]);
}
