import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/database';
import { variants } from '../../db/schema/catalog';

export type SkuCounts = readonly { sku?: string | null; quantity: number }[];

/** Returns the first SKU whose row did not meet `condition`, having stopped there. */
async function changeStock(
  tx: Tx,
  lines: SkuCounts,
  change: (count: number) => PgUpdateSetSource<typeof variants>,
  condition?: (count: number) => SQL,
): Promise<string | undefined> {
  const counts = new Map<string, number>();
  for (const { sku, quantity } of lines) if (sku) counts.set(sku, (counts.get(sku) ?? 0) + quantity);
  // Rows are locked in SKU order, so two checkouts that share SKUs cannot deadlock.
  for (const [sku, count] of [...counts].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const changed = await tx
      .update(variants)
      .set(change(count))
      .where(and(eq(variants.sku, sku), condition?.(count)))
      .returning({ sku: variants.sku });
    if (changed.length === 0) return sku;
  }
  return undefined;
}

const { stock, held } = variants;

export async function holdStock(tx: Tx, lines: SkuCounts): Promise<void> {
  const short = await changeStock(
    tx,
    lines,
    (count) => ({ held: sql`${held} + ${count}` }),
    (count) => sql`(${stock} is null or ${stock} - ${held} >= ${count})`,
  );
  if (short)
    throw new ApiError(
      'out_of_stock',
      `Others are buying the last of ${short}. Lower the quantity or pick another.`,
    );
}

export async function releaseStock(tx: Tx, lines: SkuCounts): Promise<void> {
  await changeStock(tx, lines, (count) => ({ held: sql`${held} - ${count}` }));
}

/** An import may have lowered the stock under a hold, so it stops at zero. Unknown stock stays unknown. */
export async function spendStock(tx: Tx, lines: SkuCounts): Promise<void> {
  await changeStock(tx, lines, (count) => ({
    held: sql`${held} - ${count}`,
    stock: sql`${stock} - least(${stock}, ${count})`,
  }));
}

export async function restock(tx: Tx, lines: SkuCounts): Promise<void> {
  await changeStock(tx, lines, (count) => ({ stock: sql`${stock} + ${count}` }));
}
