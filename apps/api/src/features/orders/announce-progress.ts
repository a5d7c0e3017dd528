import type { NotificationType } from '@printshop/contract';
import type { ItemState } from '@printshop/core';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { notify } from '../notifications';
import type { OrderRow } from './read-orders';

/** One message for each milestone of an order and for each parcel, never one for each item. */
export async function announceProgress(
  shop: Shop,
  tx: Tx,
  { id: orderId, userId, number, status }: OrderRow,
  { state, trackingNumber }: { state: ItemState; trackingNumber?: string },
): Promise<void> {
  if (!userId) return;
  const say = (type: NotificationType, title: string, body: string, event = ''): Promise<void> =>
    notify(shop, tx, { userId, orderId, eventKey: `${orderId} ${type} ${event}`, type, title, body });

  if (state === 'shipped') {
    const what = status === 'shipped' ? `Order ${number}` : `Part of order ${number}`;
    await say('shipped', `${what} has shipped`, `Tracking number: ${trackingNumber}`, trackingNumber);
  } else if (status === 'readyForPickup') {
    await say('pickup', `Order ${number} is ready for pickup`, 'It is packed and waiting at the counter.');
  } else if (status === 'inProduction') {
    await say('production', `Order ${number} is in production`, "We've started on it.");
  }
}
