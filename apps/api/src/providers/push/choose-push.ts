import type { Config } from '../../config';
import { localPush } from './local-push';
import type { PushSender } from './push-sender';

export const choosePush = async ({ FCM_SERVICE_ACCOUNT, FCM_URL }: Config): Promise<PushSender> =>
  FCM_SERVICE_ACCOUNT ? (await import('./fcm-push')).fcmPush(FCM_SERVICE_ACCOUNT, FCM_URL) : localPush;
