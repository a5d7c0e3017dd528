import type { Refund, RefundTarget } from '@printshop/contract';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { restock } from '../catalog';
import { notify } from '../notifications';
import { lockItems, moveItems, type OrderRow, readRefunds } from '../orders';
import { describeRefund, type ItemRow, type RefundRow, recordRefund } from './record-refund';

export interface RefundRequest {
  itemIds: string[];
  /** Where the card's share goes. What credit paid always goes back as credit. */
  to: RefundTarget;
  /** The customer sees it. */
  reason: string;
}

type LockedItems = Awaited<ReturnType<typeof lockItems>>;

/** Runs `settle` for each order among the items, and returns the refunds that it made. */
async function forEachOrder(
  tx: Tx,
  locked: LockedItems,
  settle: (order: OrderRow, items: ItemRow[]) => Promise<RefundRow | undefined>,
): Promise<Refund[]> {
  const orders = new Map(locked.map(({ order }) => [order.id, order]));
  const madeIds = new Set<string | undefined>();
  for (const order of orders.values()) {
    const items = locked.flatMap(({ item }) => (item.orderId === order.id ? item : []));
    madeIds.add((await settle(order, items))?.id);
  }
  return (await readRefunds(tx, [...orders.keys()])).filter(({ id }) => madeIds.has(id));
}

/**
 * Cancels lines, puts their blanks back in stock and refunds them: all of them or none.
 * Lines that are canceled already are left alone, so a repeat is harmless. The caller checks whose they are.
 * `check` runs once their orders are locked, and refuses by throwing.
 */
export function cancelAndRefund(
  shop: Shop,
  { itemIds, check, ...terms }: RefundRequest & { check?: (tx: Tx) => Promise<void> },
): Promise<Refund[]> {
  return shop.db.transaction(async (tx) => {
    const live = (await lockItems(tx, itemIds)).filter(({ item }) => item.state !== 'cancelled');
    await check?.(tx);
    for (const { item } of live) {
      const { title } = item.line.shown;
      if (item.state === 'shipped' || item.state === 'pickedUp')
        throw new ApiError('wrong_state', `${title} has left the shop. Refund it without canceling.`);
    }
    await restock(
      tx,
      live.map(({ item }) => item.line.shown),
    );
    await moveItems(shop, tx, live, { state: 'cancelled' });
    return forEachOrder(tx, live, async (order, items) => {
      const refund = await recordRefund(shop, tx, order, items, terms);
      const { id: orderId, userId, number } = order;
      const what = items.length === 1 ? 'An item' : `${items.length} items`;
      if (userId)
        await notify(shop, tx, {
          userId,
          orderId,
          eventKey: `${items[0]?.id} cancellation`,
          type: 'cancellation',
          title: refund?.feesCents
            ? `Order ${number} was canceled`
            : `${what} of order ${number} ${items.length === 1 ? 'was' : 'were'} canceled`,
          body: refund ? describeRefund(refund) : terms.reason,
        });
      return refund;
    });
  });
}

/** Refunds lines and leaves them as they are, as for a misprint that has shipped. A line is refunded only once. */
export function refundItems(shop: Shop, { itemIds, ...terms }: RefundRequest): Promise<Refund[]> {
  return shop.db.transaction(async (tx) =>
    forEachOrder(tx, await lockItems(tx, itemIds), async (order, items) => {
      const refund = await recordRefund(shop, tx, order, items, terms);
      const { id: orderId, userId, number } = order;
      if (refund && userId)
        await notify(shop, tx, {
          userId,
          orderId,
          eventKey: `${refund.id} refund`,
          type: 'refund',
          title: `You have a refund on order ${number}`,
          body: describeRefund(refund),
        });
      return refund;
    }),
  );
}
