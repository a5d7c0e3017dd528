import { nanoid } from '@reduxjs/toolkit';
import { storage } from '../platform/storage';
import type { PushProvider } from '../platform/types';
import { client } from './api';

const POLL_MS = 5000;
/** After time away, only this many are announced. The rest wait, unread, in the list. */
const MAX_AT_ONCE = 5;
const REMEMBERED_IDS = 200;

/** True once for each message on this device, across restarts and whichever provider brings it. */
export function isFirstDelivery(id: string): boolean {
  const delivered: string[] = JSON.parse(storage.read('delivered-messages') ?? '[]');
  if (delivered.includes(id)) return false;
  storage.write('delivered-messages', JSON.stringify([id, ...delivered].slice(0, REMEMBERED_IDS)));
  return true;
}

/** Needs no push service: it polls the notification list, and so also finds what came while the app was closed. */
export const localPush: PushProvider = {
  async register() {
    const token = storage.read('local-push-token') ?? `local-${nanoid()}`;
    storage.write('local-push-token', token);
    return token;
  },
  onMessage(handler) {
    const handed = new Set<string>();
    let isListening = true;
    let timer: ReturnType<typeof setTimeout>;
    async function poll(): Promise<void> {
      const reply = await client.call('listNotifications', {}).catch(() => undefined);
      if (!isListening) return;
      timer = setTimeout(poll, POLL_MS);
      const fresh = reply?.items.filter(({ id, read }) => !read && !handed.has(id)) ?? [];
      const announced = fresh.filter(({ muted }) => !muted).slice(0, MAX_AT_ONCE);
      for (const message of fresh.reverse()) {
        handed.add(message.id);
        handler({ ...message, muted: !announced.includes(message) });
      }
    }
    void poll();
    return () => {
      isListening = false;
      clearTimeout(timer);
    };
  },
};
