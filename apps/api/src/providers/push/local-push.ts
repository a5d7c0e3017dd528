import type { PushSender } from './push-sender';

/** The app's local provider polls the notification list, so there is nothing to deliver. */
export const localPush: PushSender = { send: async () => 'sent' };
