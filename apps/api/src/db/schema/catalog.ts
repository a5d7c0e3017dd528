import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { cents, primaryId } from '../columns';

export const products = pgTable('products', {
  id: primaryId(),
  kind: text({ enum: ['apparel', 'hardGood'] }).notNull(),
  brand: text().notNull(),
  styleNumber: text().notNull(),
  style: text().notNull(),
  name: text().notNull(),
});

export const variants = pgTable(
  'variants',
  {
    sku: text().primaryKey(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    color: text().notNull(),
    size: text().notNull(),
    priceCents: cents(),
    /** Null when unknown, which can be ordered. */
    stock: integer(),
    /** Held by open checkouts, and still counted in `stock`. */
    held: integer().notNull().default(0),
    atSupplier: boolean().notNull().default(false),
    weightOz: real().notNull(),
    discontinued: boolean().notNull().default(false),
  },
  ({ productId, stock, held, priceCents }) => [
    index().on(productId),
    check('stock_not_negative', sql`${stock} >= 0 and ${held} >= 0 and ${priceCents} >= 0`),
  ],
);
