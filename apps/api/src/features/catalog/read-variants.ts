import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { products, variants } from '../../db/schema/catalog';

export interface SoldVariant {
  variant: typeof variants.$inferSelect;
  product: typeof products.$inferSelect;
}

export async function readVariants(db: Db, skus: string[]): Promise<Map<string, SoldVariant>> {
  if (skus.length === 0) return new Map();
  const rows = await db
    .select({ variant: variants, product: products })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(inArray(variants.sku, skus));
  return new Map(rows.map((row) => [row.variant.sku, row]));
}
