import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { products, variants } from '../../db/schema/catalog';

const selectVariants = prepared((db) => {
  const { id, kind, brand, styleNumber, style, name, colors, images, hidden } = getTableColumns(products);
  const { sku, color, size, priceCents, stock, atSupplier, weightOz, discontinued } =
    getTableColumns(variants);
  return (
    db
      .select({
        variant: { sku, color, size, priceCents, stock, atSupplier, weightOz, discontinued },
        product: { id, kind, brand, styleNumber, style, name, colors, images, hidden },
      })
      .from(variants)
      .innerJoin(products, eq(id, variants.productId))
      // The subquery hides the list's length from the planner, which would otherwise plan every call afresh.
      .where(sql`${sku} = any((select ${sql.placeholder('skus')}::text[])::text[])`)
  );
});

export type SoldVariant = Awaited<ReturnType<typeof selectVariants>>[number];

export async function readVariants(db: Db, skus: string[]): Promise<Map<string, SoldVariant>> {
  if (skus.length === 0) return new Map();
  return new Map((await selectVariants(db, { skus })).map((row) => [row.variant.sku, row]));
}
