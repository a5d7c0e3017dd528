import type { Order } from '@printshop/contract';
import { canCustomerCancel } from '@printshop/core';
import { and, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/database';
import { paymentAlerts as alerts } from '../../db/schema/payments';
import type { Shop } from '../../shop';
import { readOrder } from '../orders';
import { cancelAndRefund } from '../refunds';

/** Cancels and refunds a whole order for its customer. A repeat is harmless. */
export async function cancelOrder(shop: Shop, userId: string, id: string): Promise<Order> {
  async function check(tx: Tx): Promise<void> {
    const { status, items } = await readOrder({ ...shop, db: tx }, userId, id);
    if (status !== 'cancelled' && !canCustomerCancel(items))
      throw new ApiError(
        'wrong_state',
        "Printing has started, so this order can't be canceled here. Use Report a problem.",
      );
    if (
      await tx.$count(
        alerts,
        and(eq(alerts.orderId, id), eq(alerts.kind, 'dispute'), isNull(alerts.resolvedAt)),
      )
    )
      throw new ApiError('wrong_state', "This order's payment is disputed with your bank. Contact the shop.");
  }
  const itemIds = (await readOrder(shop, userId, id)).items.map((item) => item.id);
  await cancelAndRefund(shop, { itemIds, to: 'card', reason: 'Canceled at your request.', check });
  return readOrder(shop, userId, id);
}
