import { and, eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';
import { earnCashback } from '../credit';
import { eraseIfOwnerless } from './anonymize-orders';

/** Completes an order whose parcels have arrived. One in any other state is left alone. */
export function completeShippedOrder(shop: Shop, orderId: string): Promise<void> {
  return shop.db.transaction(async (tx) => {
    const [order] = await tx
      .update(orders)
      .set({ status: 'completed' })
      .where(and(eq(orders.id, orderId), eq(orders.status, 'shipped')))
      .returning();
    if (!order) return;
    await earnCashback(shop, tx, order);
    await eraseIfOwnerless(shop, tx, order);
  });
}
