// Run once for each release, after a build: `npx tsx apps/api/test/stored-shops/store-shop.ts`.
// It stores a small shop and the answers that it gave. Never run it again for a release that has shipped.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { spawnShop } from '../../../../scripts/spawn-shop';
import { customer, OHIO, samplePng, staff } from '../callers';
import { readAnswers } from './read-answers';

const shop = await spawnShop();
try {
  const [pat, owner] = [await customer(shop.url, 'vip@demo.test'), await staff(shop.url)];
  const original = await pat.upload(await samplePng(300, 200));
  const editOps = [{ op: 'replace', from: '#C8105E', to: '#00708F', tol: 20 }];
  const { id: artworkId } = await pat.call('createArtworkVersion', { id: original.id, editOps });
  const placements = [{ artworkId, widthIn: 2, xIn: 3, yIn: 1, rotationDeg: 30 }];
  const sheet = await pat.call('saveGangSheet', {
    transferProductId: 'uvdtf-sheet',
    gangSize: '11 × 12 in',
    placements,
  });
  const catalog =
    'kind,brand,style_number,style,name,color,size,sku,price,stock\napparel,Northloom,2100,Tee,Heavy Tee,Black,L,NL-L,4.20,90';
  writeFileSync(join(shop.dataDir, 'catalog.csv'), catalog);
  const printshop = (...args) =>
    execFileSync(process.execPath, ['dist/printshop.js', ...args], { env: { DATA_DIR: shop.dataDir } });
  printshop('catalog', 'import', join(shop.dataDir, 'catalog.csv'));
  await owner.call('grantCredit', { id: pat.id, amountCents: 500, reason: 'Welcome' });

  async function fillCart() {
    await pat.addTransfer({ artworkId, widthIn: 2, quantity: 20 });
    await pat.call('addCartLine', { kind: 'transfer', gangSheetId: sheet.id, quantity: 1 });
    await pat.call('addCartLine', { kind: 'blank', sku: 'NL-L', quantity: 3 });
  }
  await fillCart();
  const { items } = await pat.pay({ ...(await pat.shipTo(OHIO)), poNumber: 'PO-7' });
  await owner.call('transitionItems', {
    itemIds: [items[2].id],
    state: 'shipped',
    trackingNumber: '9400100',
  });
  await fillCart();
  await pat.call('cancelOrder', { id: (await pat.pay()).id });
  await fillCart();

  const base = join(import.meta.dirname, JSON.parse(readFileSync('package.json', 'utf8')).version);
  writeFileSync(`${base}.json`, JSON.stringify(await readAnswers(shop.url)));
  printshop('backup', join(shop.dataDir, 'shop.tar'));
  writeFileSync(`${base}.tar.gz`, gzipSync(readFileSync(join(shop.dataDir, 'shop.tar'))));
} finally {
  await shop.stop();
}
