import { API_PREFIX, type Order, type OrderItem } from '@printshop/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { itemEvents, orderItems, orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';
import type { Signer } from '../../signer';
import { pictureUrl } from '../files';
import { readRefunds } from './read-refunds';

export type OrderRow = typeof orders.$inferSelect;

/** Turns order rows into replies, in the same sequence, with one query for all their items. */
export async function withItems(db: Db, signer: Signer, rows: OrderRow[]): Promise<Order[]> {
  if (rows.length === 0) return [];
  const orderIds = rows.map((row) => row.id);
  const events = db
    .select({
      all: sql`json_agg(json_build_object('state', ${itemEvents.state}, 'at', ${itemEvents.at}) order by ${itemEvents.id})`,
    })
    .from(itemEvents)
    .where(eq(itemEvents.itemId, orderItems.id));
  const items = await db
    .select({ item: orderItems, events: sql<OrderItem['timeline'] | null>`(${events})` })
    .from(orderItems)
    .where(inArray(orderItems.orderId, orderIds))
    .orderBy(orderItems.position);
  const refunds = await readRefunds(db, orderIds);

  return rows.map(
    ({ shippingRate: _inMethod, feesTaxCents: _inTax, cashbackPercent: _earnedLater, ...order }) => {
      const createdAt = order.createdAt.toISOString();
      return {
        ...order,
        number: String(order.number),
        createdAt,
        receiptUrl: `${API_PREFIX}/receipts/${order.id}?signature=${signer.sign('receipt', order.id)}`,
        refunds: refunds.filter((refund) => refund.orderId === order.id),
        items: items
          .filter(({ item }) => item.orderId === order.id)
          .map(({ item: { line, position: _sorted, ...item }, events: moves }) => ({
            ...line.shown,
            ...item,
            thumbUrl: pictureUrl(signer, line.thumb),
            timeline: [
              { state: 'placed' as const, at: createdAt },
              ...(moves ?? []).map(({ state, at }) => ({ state, at: new Date(at).toISOString() })),
            ],
          })),
      };
    },
  );
}

export async function readOrder({ db, signer }: Shop, userId: string, id: string): Promise<Order> {
  const rows = await db
    .select()
    .from(orders)
    .where(and(eq(orders.id, id), eq(orders.userId, userId)));
  return found((await withItems(db, signer, rows))[0], 'order');
}
