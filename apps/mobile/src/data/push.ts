import type { Notification } from '@printshop/contract';
import { nanoid } from '@reduxjs/toolkit';
import { storage } from '../platform/storage';
import { client } from './api';

const POLL_MS = 5000;

export type PushMessage = Pick<Notification, 'id' | 'type' | 'orderId' | 'title' | 'body'>;

export interface PushProvider {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** Needs no push service: it polls the notification list. */
export const localPush: PushProvider = {
  async register() {
    const token = storage.read('local-push-token') ?? `local-${nanoid()}`;
    storage.write('local-push-token', token);
    return token;
  },
  onMessage(handler) {
    let seen: Set<string> | undefined;
    let isListening = true;
    async function poll(): Promise<void> {
      const reply = await client.call('listNotifications', {}).catch(() => undefined);
      if (!reply || !isListening) return;
      for (const message of [...reply.items].reverse()) if (seen && !seen.has(message.id)) handler(message);
      seen = new Set(reply.items.map(({ id }) => id));
    }
    void poll();
    const timer = setInterval(poll, POLL_MS);
    return () => {
      isListening = false;
      clearInterval(timer);
    };
  },
};
