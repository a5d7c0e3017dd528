import { type SQL, sql } from 'drizzle-orm';
import { only, type Tx } from '../../db/database';
import { catalogState } from '../../db/schema/catalog';

/** A list of any length as one parameter, for `in`. */
export const valuesOf = (list: string[], type: 'text' | 'uuid'): SQL =>
  sql`(select value::${sql.raw(type)} from json_array_elements_text(${JSON.stringify(list)}::text::json))`;

/** How often this process has raised the catalog's version, or tried to. */
export const ownChanges = { count: 0 };

/** Takes the catalog's lock until the transaction ends, and returns its version after adding `step`. */
export async function lockCatalog(tx: Tx, step: 0 | 1): Promise<number> {
  ownChanges.count += step;
  const rows = await tx
    .insert(catalogState)
    .values({ version: step })
    .onConflictDoUpdate({ target: catalogState.id, set: { version: sql`${catalogState.version} + ${step}` } })
    .returning();
  return only(rows).version;
}

/** Locks in the order that checkouts do, so that neither can deadlock the other. */
export async function lockVariants(tx: Tx, skus: string[]): Promise<void> {
  await tx.execute(sql`
    select count(*) from (
      select from variants where sku = any(array${valuesOf(skus, 'text')}) order by sku collate "C" for update
    ) locked`);
}

/** Rewrites what search knows of these products, to be picked up at `revision`. */
export async function relist(tx: Tx, productIds: string[], revision: number): Promise<void> {
  await tx.execute(sql`
    update products set revision = ${revision}, offers = (
      select string_agg(concat_ws(chr(9), color, size, price_cents), chr(10))
      from variants where product_id = products.id and not discontinued
    )
    where id = any(array${valuesOf(productIds, 'uuid')})`);
}
