import { and, eq } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { carts } from '../../db/schema/cart';
import { checkouts } from '../../db/schema/checkout';

export type Checkout = typeof checkouts.$inferSelect;

export async function readCheckout(db: Db, userId: string, id: string): Promise<Checkout> {
  const [checkout] = await db
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.id, id), eq(checkouts.userId, userId)));
  return found(checkout, 'checkout');
}

export async function readOpenCheckout(db: Db, userId: string): Promise<Checkout | undefined> {
  const [checkout] = await db
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.userId, userId), eq(checkouts.status, 'open')));
  return checkout;
}

/** True once its hold has run out or its cart has changed. */
export async function isStale(
  db: Db,
  now: Date,
  { userId, cartVersion, expiresAt }: Checkout,
): Promise<boolean> {
  return (
    expiresAt <= now ||
    (await db.$count(carts, and(eq(carts.userId, userId), eq(carts.version, cartVersion)))) === 0
  );
}
