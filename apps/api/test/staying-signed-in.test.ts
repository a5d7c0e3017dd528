import { createClient } from '@printshop/client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refusal } from './callers';
import { loopback } from './loopback';
import { testShop } from './test-shop';

const shop = testShop();

/** A signed-in app whose access token has expired, behind a proxy that can lose refresh replies. */
async function staleApp({ lostReplies = 0 } = {}) {
  const app = { refreshes: 0, onSessionEnd: vi.fn() };
  const proxy = await loopback(async ({ url, method, headers }, body) => {
    const reply = await fetch(shop.url + url, {
      method,
      headers: { authorization: headers.authorization ?? '', 'content-type': 'application/json' },
      body: body.length > 0 ? body : undefined,
    });
    if (url.endsWith('/auth/refresh')) {
      app.refreshes += 1;
      if (app.refreshes <= lostReplies) return { status: 504, body: 'Gateway Timeout' };
    }
    return {
      status: reply.status,
      headers: { 'content-type': 'application/json' },
      body: await reply.text(),
    };
  });
  onTestFinished(proxy.close);
  let saved;
  const tokenStore = { read: async () => saved, write: async (token) => void (saved = token) };
  const client = createClient({
    origin: () => proxy.url,
    role: 'customer',
    tokenStore,
    onSessionEnd: app.onSessionEnd,
  });
  const pat = await shop.customer();
  await client.startSession({ accessToken: 'expired', refreshToken: pat.refreshToken });
  return Object.assign(app, { pat, getMe: () => client.call('getMe') });
}

test('ten 401s at once share one refresh', async () => {
  const app = await staleApp();
  const replies = await Promise.all(Array.from({ length: 10 }, app.getMe));
  expect(replies.map(({ id }) => id)).toEqual(Array(10).fill(app.pat.id));
  expect(app.refreshes).toBe(1);
});

test('a lost refresh reply signs no one out', async () => {
  const app = await staleApp({ lostReplies: 1 });
  expect((await refusal(app.getMe())).code).toBe('unreachable');
  expect((await app.getMe()).id).toBe(app.pat.id);
  expect(app.onSessionEnd).not.toHaveBeenCalled();
});
