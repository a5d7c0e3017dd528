import {
  type OwnedProduct,
  PAGE_SIZE,
  type ParsedInput,
  type ProductEdit,
  type Reply,
} from '@printshop/contract';
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { products, variants } from '../../db/schema/catalog';
import { describeProduct, pictureOf, swatchesOf, swatchOf } from './describe-product';
import { sortVariants } from './read-product';
import { lockCatalog, lockVariants, relist } from './relist';

type Listing = Reply<'listOwnedProducts'>;

function summarize(product: typeof products.$inferSelect): Listing['items'][number] {
  const basics = describeProduct(product);
  return {
    ...basics,
    source: product.source,
    status: product.hidden ? 'hidden' : product.offers === null ? 'discontinued' : 'listed',
    thumbUrl: pictureOf(basics.shape, swatchOf(product, product.colors[0]?.name ?? '')),
  };
}

const HAS_STATUS = {
  hidden: eq(products.hidden, true),
  listed: and(eq(products.hidden, false), isNotNull(products.offers)),
  discontinued: and(eq(products.hidden, false), isNull(products.offers)),
};

export async function listOwnedProducts(
  db: Db,
  { q, status, page }: ParsedInput<'listOwnedProducts'>,
): Promise<Listing> {
  const { brand, styleNumber, name, style, id } = products;
  const words = sql`lower(concat_ws(' ', ${brand}, ${styleNumber}, ${name}, ${style}))`;
  const where = and(
    status && HAS_STATUS[status],
    or(
      and(...q.split(/\s+/).map((word) => sql`strpos(${words}, lower(${word})) > 0`)),
      sql`${id} in (select product_id from variants where sku in (${q}, upper(${q})))`,
    ),
  );
  const rows = await db
    .select()
    .from(products)
    .where(where)
    .orderBy(brand, styleNumber, id)
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
  return { items: rows.map(summarize), total: await db.$count(products, where) };
}

export async function readOwnedProduct(db: Db, id: string): Promise<OwnedProduct> {
  const product = found((await db.select().from(products).where(eq(products.id, id)))[0], 'product');
  const { sku, color, size, priceCents, filePriceCents, stock, held, atSupplier, discontinued } = variants;
  const rows = await db
    .select({ sku, color, size, priceCents, filePriceCents, stock, held, atSupplier, discontinued })
    .from(variants)
    .where(eq(variants.productId, id));
  return {
    ...summarize(product),
    hidden: product.hidden,
    fileName: product.fileName,
    variants: sortVariants(rows, swatchesOf(product, new Set(rows.map((row) => row.color)))),
  };
}

export function editProduct(
  db: Db,
  { id, name, hidden, variants: edits }: ProductEdit,
): Promise<OwnedProduct> {
  return db.transaction(async (tx) => {
    const revision = await lockCatalog(tx, 1);
    found(
      (await tx.update(products).set({ name, hidden, revision }).where(eq(products.id, id)).returning())[0],
      'product',
    );
    await lockVariants(
      tx,
      edits.map(({ sku }) => sku),
    );
    for (const { sku, priceCents, stock } of edits) {
      const changed = await tx
        .update(variants)
        .set({ sku, priceCents, stock, stockEdited: stock === undefined ? undefined : true })
        .where(and(eq(variants.sku, sku), eq(variants.productId, id)))
        .returning({ sku: variants.sku });
      found(changed[0], 'SKU');
    }
    await relist(tx, [id], revision);
    return readOwnedProduct(tx, id);
  });
}
