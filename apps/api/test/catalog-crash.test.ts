import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { spawnShop } from '../../../scripts/spawn-shop';
import { guest, staff } from './callers';
import { importCatalog, ownFile } from './catalog-files';

const styles = (count, price) =>
  ownFile(
    Array.from({ length: 10 * count }, (_, at) => ({
      number: at % count,
      color: `Shade ${Math.floor(at / count)}`,
      price,
    })),
  );

test('an import killed while saving is whole after the next start', { timeout: 180_000 }, async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'printshop-'));
  cpSync(inject('template'), DATA_DIR, { recursive: true });
  let shop = await spawnShop({ DATA_DIR });
  onTestFinished(async () => {
    await shop.stop();
    rmSync(DATA_DIR, { recursive: true });
  });
  const search = (input = {}) => guest(shop.url).call('searchProducts', input);
  const owner = await staff(shop.url);
  await importCatalog(owner, styles(50, '4.00'));
  const [{ id: productId }] = (await search()).items;

  const files = [new File([styles(2000, '5.00')], 'catalog.csv')];
  const { id } = await owner.call('startCatalogImport', {}, { files });
  const readPrice = async () =>
    (await owner.call('getOwnedProduct', { id: productId })).variants[0].priceCents;
  await expect.poll(readPrice, { interval: 5, timeout: 120_000 }).toBe(500);
  expect(await search()).toMatchObject({ total: 50, facets: { price: { maxCents: 400 } } });
  await shop.stop('SIGKILL');

  shop = await spawnShop({ DATA_DIR });
  expect((await (await staff(shop.url)).call('getCatalogImport', { id })).stage).toBe('saving');
  const { total, facets } = await search();
  expect(total).toBe(2000);
  expect(facets.price).toEqual({ minCents: 500, maxCents: 500 });
  expect(facets.color.map(({ count }) => count)).toEqual(Array(10).fill(2000));
});
