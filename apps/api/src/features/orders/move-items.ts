import { type ItemState, orderStatusOf } from '@printshop/core';
import { eq, inArray } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/database';
import { itemEvents, orderItems, orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';
import { earnCashback } from '../credit';
import { announceProgress } from './announce-progress';
import { eraseIfOwnerless } from './anonymize-orders';
import type { OrderRow } from './read-orders';

export interface LockedItem {
  item: typeof orderItems.$inferSelect;
  order: OrderRow;
}

export interface ItemMove {
  state: ItemState;
  trackingNumber?: string;
}

/** Locks the items' orders, in id order so that two moves cannot deadlock, then reads the items as they now are. */
export async function lockItems(tx: Tx, itemIds: string[]): Promise<LockedItem[]> {
  const wanted = inArray(orderItems.id, itemIds);
  const theirOrders = tx.select({ id: orderItems.orderId }).from(orderItems).where(wanted);
  await tx
    .select({ id: orders.id })
    .from(orders)
    .where(inArray(orders.id, theirOrders))
    .orderBy(orders.id)
    .for('no key update');
  const locked = await tx
    .select({ item: orderItems, order: orders })
    .from(orderItems)
    .innerJoin(orders, eq(orders.id, orderItems.orderId))
    .where(wanted)
    .orderBy(orders.number, orderItems.position);
  if (locked.length < new Set(itemIds).size)
    throw new ApiError('not_found', 'One of those items was not found.');
  return locked;
}

/** Stores and returns the status that an order's items now imply. */
export async function refreshStatus(tx: Tx, order: OrderRow): Promise<OrderRow['status']> {
  const items = await tx
    .select({ state: orderItems.state })
    .from(orderItems)
    .where(eq(orderItems.orderId, order.id));
  const status = orderStatusOf(
    order.fulfillment,
    items.map((item) => item.state),
  );
  if (status !== order.status) await tx.update(orders).set({ status }).where(eq(orders.id, order.id));
  return status;
}

/** Records a move that the caller has judged right, and brings each order's status and its customer up to date. */
export async function moveItems(shop: Shop, tx: Tx, locked: LockedItem[], move: ItemMove): Promise<void> {
  if (locked.length === 0) return;
  const ids = locked.map(({ item }) => item.id);
  const at = shop.clock.now();
  await tx.update(orderItems).set(move).where(inArray(orderItems.id, ids));
  await tx.insert(itemEvents).values(ids.map((itemId) => ({ itemId, state: move.state, at })));

  for (const order of new Map(locked.map((entry) => [entry.order.id, entry.order])).values()) {
    const status = await refreshStatus(tx, order);
    if (status === 'completed') await earnCashback(shop, tx, order);
    await eraseIfOwnerless(shop, tx, { ...order, status });
    await announceProgress(shop, tx, { ...order, status }, move);
  }
}
