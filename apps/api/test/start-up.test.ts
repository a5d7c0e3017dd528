import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { spawnShop } from '../../../scripts/spawn-shop';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/open-database';
import { customer, guest } from './callers';

test('a data folder admits one process, survives kill -9, and never changes kind', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'printshop-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const first = await spawnShop({ DATA_DIR });
  const { email, password, id } = await customer(first.url);
  await expect(spawnShop({ DATA_DIR })).rejects.toThrow('Another shop is running');
  await first.stop('SIGKILL');

  const second = await spawnShop({ DATA_DIR });
  expect((await guest(second.url).call('signIn', { email, password })).user.id).toBe(id);
  await second.stop();

  const real = { ...readConfig('demo', { DATA_DIR }), kind: 'real' };
  await expect(openDatabase(real)).rejects.toThrow('belongs to a demo shop');
});
