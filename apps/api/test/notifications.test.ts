import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { deviceTokens } from '../src/db/schema/notifications';
import { guest, OHIO } from './callers';
import { loopback } from './loopback';
import { testShop } from './test-shop';

const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 100 });
const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const folder = mkdtempSync(join(tmpdir(), 'fcm-'));
const fcmError = (code, errorCode, message) => ({
  status: code,
  body: { error: { code, message, details: [{ errorCode }] } },
});

const pushes = [];
const mail = [];
/** What FCM answers for a token, in turn, before it accepts. */
const refusals = {};
let signIns = 0;
let fcm;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Refused')),
  async onData(stream, { envelope }, done) {
    mail.push({
      to: envelope.rcptTo.map(({ address }) => address),
      raw: (await text(stream)).replaceAll('=\r\n', ''),
    });
    done();
  },
});

beforeAll(async () => {
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  fcm = await loopback(async ({ url, headers }, body) => {
    if (url === '/token') {
      const assertion = new URLSearchParams(String(body)).get('assertion');
      await jwtVerify(assertion, keys.publicKey, { issuer: 'push@shop.test', audience: `${fcm.url}/token` });
      signIns += 1;
      return { body: { access_token: 'granted', expires_in: 3599 } };
    }
    if (url !== '/v1/projects/shop/messages:send' || headers.authorization !== 'Bearer granted')
      return { status: 401 };
    const { message } = JSON.parse(body);
    const refusal = refusals[message.token]?.shift();
    if (!refusal) pushes.push(message);
    return refusal;
  });
  const private_key = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = {
    project_id: 'shop',
    client_email: 'push@shop.test',
    private_key,
    token_uri: `${fcm.url}/token`,
  };
  writeFileSync(join(folder, 'key.json'), JSON.stringify(account));
});
afterAll(() => {
  fcm.close();
  smtp.close();
  rmSync(folder, { recursive: true });
});

const shop = testShop({
  env: () => ({
    FCM_SERVICE_ACCOUNT: join(folder, 'key.json'),
    FCM_URL: fcm.url,
    SMTP_URL: `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Shop <orders@shop.test>',
  }),
});

const pushesTo = (token) => pushes.filter((push) => push.token === token);
const tokens = async () => (await shop.shop.db.select().from(deviceTokens)).map(({ token }) => token);

async function signInDevice({ email, password }, token) {
  const { call, client } = guest(shop.url);
  await client.startSession(await call('signIn', { email, password }));
  await call('registerDevice', { token, platform: 'android' });
  return client;
}

async function orderOf(pat, lines = 1) {
  const artworkId = (await pat.upload()).id;
  for (let line = 0; line < lines; line += 1) await pat.addTransfer({ artworkId });
  const order = await pat.pay(await pat.shipTo(OHIO));
  const owner = await shop.staff();
  const move = (items, state, trackingNumber) =>
    owner.call('transitionItems', { itemIds: items.map(({ id }) => id), state, trackingNumber });
  return { ...order, move };
}

test('each parcel is one push and one mail', async () => {
  const pat = await shop.customer();
  await signInDevice(pat, 'parcels');
  const { id, number, items, move } = await orderOf(pat, 3);
  await move([items[0]], 'shipped', 'BOX1');
  await move([items[1]], 'shipped', 'BOX1');
  await move([items[2]], 'shipped', 'BOX2');

  const shipped = () => mail.filter(({ to, raw }) => to[0] === pat.email && /^Subject: .*shipped/m.test(raw));
  await eventually(() => expect([pushesTo('parcels').length, shipped().length]).toEqual([2, 2]));
  const [last] = (await pat.call('listNotifications', {})).items;
  expect(pushesTo('parcels')).toContainEqual(
    expect.objectContaining({
      notification: { title: `Order ${number} has shipped`, body: 'Tracking number: BOX2' },
      data: { id: last.id, type: 'shipped', orderId: id },
    }),
  );
  expect(shipped()[0].raw).toContain('From: Shop <orders@shop.test>');
  expect(shipped()[0].raw).toContain(`${shop.url}/orders/${id}`);
  expect(signIns).toBe(1);
});

test('only a token that FCM blames is removed, and one retry repeats no other delivery', async () => {
  const pat = await shop.customer();
  Object.assign(refusals, {
    healthy: [],
    uninstalled: [fcmError(404, 'UNREGISTERED', 'Requested entity was not found.')],
    garbled: [
      fcmError(400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'),
    ],
    mismatched: [fcmError(403, 'SENDER_ID_MISMATCH', 'SenderId mismatch')],
    throttled: [{ status: 429, headers: { 'retry-after': '1' } }],
    outage: [{ status: 502, body: '<html>Bad Gateway</html>' }],
  });
  for (const token of Object.keys(refusals)) await signInDevice(pat, token);
  const { items, move } = await orderOf(pat);
  await move(items, 'printing');

  await eventually(() =>
    expect(Object.keys(refusals).map((token) => pushesTo(token).length)).toEqual([1, 0, 0, 1, 1, 1]),
  );
  expect((await tokens()).filter((token) => token in refusals).sort()).toEqual([
    'healthy',
    'mismatched',
    'outage',
    'throttled',
  ]);
  expect((await pat.call('listNotifications', {})).total).toBe(1);
});

test('a token follows whoever is signed in, and goes at sign-out', async () => {
  const [pat, sam] = [await shop.customer(), await shop.customer()];
  await signInDevice(pat, 'shared');
  const device = await signInDevice(sam, 'shared');
  const [pats, sams] = [await orderOf(pat), await orderOf(sam)];
  for (const { items, move } of [pats, sams]) await move(items, 'printing');
  await eventually(() => expect(pushesTo('shared').map(({ data }) => data.orderId)).toEqual([sams.id]));
  await device.endSession();
  expect(await tokens()).not.toContain('shared');
});

test('a type that is switched off is listed but not sent, and can be marked as read', async () => {
  const pat = await shop.customer();
  await signInDevice(pat, 'choosy');
  await pat.call('setNotificationSettings', { mutedTypes: ['production'], byMail: true });
  const { items, move } = await orderOf(pat);
  await move(items, 'printing');
  await move(items, 'shipped', 'BOX');
  await eventually(() => expect(pushesTo('choosy').map(({ data }) => data.type)).toEqual(['shipped']));
  expect(mail.filter(({ to, raw }) => to[0] === pat.email && raw.includes('in production'))).toEqual([]);

  const list = await pat.call('listNotifications', {});
  expect(list).toMatchObject({
    unread: 2,
    items: [
      { type: 'shipped', muted: false },
      { type: 'production', muted: true },
    ],
  });
  await (await shop.customer()).call('markNotificationsRead', { id: list.items[1].id });
  await pat.call('markNotificationsRead', { id: list.items[0].id });
  expect((await pat.call('listNotifications', {})).items.map(({ read }) => read)).toEqual([true, false]);
});
