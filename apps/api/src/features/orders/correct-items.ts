import { desc, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { SaleLine } from '../../db/sale';
import { itemEvents, orderItems } from '../../db/schema/orders';
import { type LockedItem, refreshStatus } from './move-items';

/** Erases each item's last move, so that the timeline reads as if it had not happened. Nobody is notified. */
export async function takeBackMove(tx: Tx, locked: LockedItem[]): Promise<void> {
  const ids = locked.map(({ item }) => item.id);
  const lastMoves = tx
    .select({ id: sql`max(${itemEvents.id})` })
    .from(itemEvents)
    .where(inArray(itemEvents.itemId, ids))
    .groupBy(itemEvents.itemId);
  await tx.delete(itemEvents).where(inArray(itemEvents.id, lastMoves));
  const before = tx
    .select({ state: itemEvents.state })
    .from(itemEvents)
    .where(eq(itemEvents.itemId, orderItems.id))
    .orderBy(desc(itemEvents.id))
    .limit(1);
  await tx
    .update(orderItems)
    .set({ state: sql`coalesce((${before}), 'queued')`, trackingNumber: null })
    .where(inArray(orderItems.id, ids));
  for (const order of new Map(locked.map((entry) => [entry.order.id, entry.order])).values())
    await refreshStatus(tx, order);
}

/** Changes what an item prints from. Its price stays as paid, and the caller holds the order's lock. */
export async function replaceLine(tx: Tx, itemId: string, line: SaleLine): Promise<void> {
  await tx.update(orderItems).set({ line }).where(eq(orderItems.id, itemId));
}
