import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { spawnShop } from '../../../scripts/spawn-shop';
import { findSeaweed, startS3 } from '../../../scripts/start-s3';
import { readConfig } from '../src/config';
import { chooseFileStore } from '../src/providers/files/choose-file-store';
import { customer, guest, refusal, samplePng, staff } from './callers';
import { scratchFolders } from './scratch-folder';
import { newDatabaseUrl } from './test-shop';

const newFolder = scratchFolders();

function behavesAsAFileStore(settings) {
  test('it stores, reads, lists and removes', async () => {
    const folder = newFolder();
    const files = await chooseFileStore(readConfig('demo', { DATA_DIR: folder, ...settings() }));
    const keys = async () => {
      const found = [];
      for await (const key of files.list()) if (/^(one|two)\//.test(key)) found.push(key);
      return found.sort();
    };
    writeFileSync(join(folder, 'source'), 'ink');
    for (const key of ['one/a.png', 'one/b.png', 'two/a.png']) await files.put(key, join(folder, 'source'));
    const { stream, bytes } = await files.read('one/a.png');
    expect([bytes, await text(stream)]).toEqual([3, 'ink']);
    expect(readFileSync(await files.localPath('two/a.png', folder), 'utf8')).toBe('ink');
    expect(await files.read('one/missing.png')).toBeUndefined();
    await files.remove(['one/a.png', 'one/missing.png']);
    expect(await keys()).toEqual(['one/b.png', 'two/a.png']);
    await files.removeFolder('one');
    expect(await keys()).toEqual(['two/a.png']);
  });
}

describe('the local file store', () => behavesAsAFileStore(() => ({})));

/** Passes connections through to `url` while `isUp`. */
async function switchable(url) {
  const open = new Set();
  const link = {
    isUp: true,
    cut() {
      link.isUp = false;
      for (const socket of open) socket.destroy();
    },
  };
  const server = createServer((socket) => {
    if (!link.isUp) return socket.destroy();
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    for (const end of [socket, far]) open.add(end.on('error', () => undefined));
    socket.pipe(far).pipe(socket);
  }).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, { url: `http://127.0.0.1:${server.address().port}` });
}

describe.runIf(findSeaweed() && inject('postgresUrl'))('two processes on S3 and on PostgreSQL', () => {
  const METRICS_TOKEN = 'a-token-for-metrics';
  let s3, link, first, second;
  beforeAll(async () => {
    s3 = await startS3();
    link = await switchable(s3.env.S3_ENDPOINT);
    const env = {
      ...s3.env,
      S3_ENDPOINT: link.url,
      DATABASE_URL: await newDatabaseUrl(),
      SECRET_KEY: 'k'.repeat(32),
      RATE_LIMITS: 'on',
      METRICS_TOKEN,
    };
    // Together, on an empty database, so that both try to migrate it.
    [first, second] = await Promise.all([spawnShop(env), spawnShop(env)]);
  }, 240_000);
  afterAll(() => Promise.all([first?.stop(), second?.stop(), s3?.stop()]));

  behavesAsAFileStore(() => s3.env);

  test('what one takes, the other serves and prints', async () => {
    const pat = await customer(first.url);
    const { items } = await pat.addTransfer({ widthIn: 2 }).then(() => pat.pay());
    expect((await fetch(second.url + items[0].thumbUrl)).status).toBe(200);
    expect((await (await staff(second.url)).printFile(items[0].id)).readUInt32BE(16)).toBe(600);
  });

  test('they share the limit on guessing', async () => {
    const guess = (shop) =>
      refusal(guest(shop.url).call('signIn', { email: 'customer@demo.test', password: 'guess' }));
    for (let round = 0; round < 5; round++) await Promise.all([guess(first), guess(second)]);
    expect((await guess(second)).code).toBe('rate_limited');
  });

  test('with the store down, uploads are refused cleanly and orders go on', async () => {
    const pat = await customer(first.url);
    await pat.addTransfer();
    link.cut();
    expect((await refusal(pat.upload())).code).toBe('unavailable');
    expect((await pat.pay()).status).toBe('paid');
    link.isUp = true;
    await pat.upload();
    expect((await pat.call('listArtwork', {})).total).toBe(2);
  });

  test('metrics need their token, and every reply has a request id', async () => {
    const refused = await fetch(`${first.url}/metrics`);
    expect([refused.status, refused.headers.get('x-request-id')]).toEqual([
      401,
      expect.stringMatching(/^[\w-]{36}$/),
    ]);
    const metrics = await fetch(`${first.url}/metrics`, {
      headers: { authorization: `Bearer ${METRICS_TOKEN}` },
    });
    expect(await metrics.text()).toContain(
      'printshop_request_seconds_count{method="POST",route="/api/v1/artwork",status="200"}',
    );
  });

  test('a stop finishes the upload in progress', async () => {
    const pat = await customer(second.url);
    let stopped;
    const file = new File([await samplePng(3000)], 'large.png');
    const onProgress = (sent) => {
      if (sent === 1) stopped ??= pat.call('getMe').then(() => second.stop());
    };
    expect(await pat.call('uploadArtwork', {}, { files: [file], onProgress })).toMatchObject({
      widthPx: 3000,
    });
    await stopped;
    expect(second.child.exitCode).toBe(0);
  });
});
