import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { products, variants } from '../src/db/schema/catalog';

export const idsOf = (...orders) => orders.flatMap((order) => order.items.map((item) => item.id));

/** Makes a run and waits for it to end. */
export async function finishedRun(staff, itemIds, cut) {
  const { id } = await staff.call('createPrintRun', { itemIds, cut });
  const read = () => staff.call('getPrintRun', { id });
  await expect
    .poll(async () => (await read()).status, { timeout: 90_000, interval: 300 })
    .not.toBe('running');
  return read();
}

export async function addBlank({ db }, sku, variant = {}) {
  const productId = randomUUID();
  await db.insert(products).values({
    id: productId,
    kind: 'apparel',
    brand: '=Northloom',
    styleNumber: sku,
    style: 'Tee',
    name: 'Tee',
  });
  await db.insert(variants).values({
    sku,
    productId,
    color: 'Black',
    size: 'L',
    priceCents: 500,
    stock: 10,
    weightOz: 6,
    ...variant,
  });
}
