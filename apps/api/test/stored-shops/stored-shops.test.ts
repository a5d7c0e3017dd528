import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { spawnShop } from '../../../../scripts/spawn-shop';
import { distPath } from '../../src/dist-path';
import { scratchFolders } from '../scratch-folder';
import { readAnswers } from './read-answers';

const newFolder = scratchFolders();
const read = (name) => readFileSync(join(import.meta.dirname, name));
const releases = readdirSync(import.meta.dirname).flatMap((name) => /^(.+)\.tar\.gz$/.exec(name)?.[1] ?? []);

// A restore loads the rows under the schema that they were stored with, and then runs every later migration.
test.each(releases)('a shop stored by %s opens whole', { timeout: 180_000 }, async (release) => {
  const env = { DATA_DIR: newFolder() };
  const backup = join(newFolder(), 'shop.tar');
  writeFileSync(backup, gunzipSync(read(`${release}.tar.gz`)));
  execFileSync(process.execPath, [distPath('printshop.js'), 'restore', backup], { env });
  const shop = await spawnShop(env);
  onTestFinished(() => shop.stop());
  expect(await readAnswers(shop.url)).toMatchObject(JSON.parse(read(`${release}.json`)));
});
