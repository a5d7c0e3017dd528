import { and, eq, sql } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { carts } from '../../db/schema/cart';
import { checkouts } from '../../db/schema/checkout';

export type Checkout = typeof checkouts.$inferSelect;

const own = eq(checkouts.userId, sql.placeholder('userId'));
const selectById = prepared((db) =>
  db
    .select()
    .from(checkouts)
    .where(and(own, eq(checkouts.id, sql.placeholder('id')))),
);
const selectOpen = prepared((db) =>
  db
    .select()
    .from(checkouts)
    .where(and(own, sql`${checkouts.status} = 'open'`)),
);
const selectVersion = prepared((db) =>
  db
    .select()
    .from(carts)
    .where(eq(carts.userId, sql.placeholder('userId'))),
);

export const readCheckout = async (db: Db, userId: string, id: string): Promise<Checkout> =>
  found((await selectById(db, { userId, id }))[0], 'checkout');

export const readOpenCheckout = async (db: Db, userId: string): Promise<Checkout | undefined> =>
  (await selectOpen(db, { userId }))[0];

/** True once its hold has run out or its cart has changed. */
export async function isStale(
  db: Db,
  now: Date,
  { userId, cartVersion, expiresAt }: Checkout,
): Promise<boolean> {
  return expiresAt <= now || (await selectVersion(db, { userId }))[0]?.version !== cartVersion;
}
