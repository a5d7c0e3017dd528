import type { OrderItem, ParsedInput } from '@printshop/contract';
import { canAdvance, ITEM_STATE_LABELS } from '@printshop/core';
import { ApiError, invalidField } from '../../api-error';
import type { Shop } from '../../shop';
import { lockItems, moveItems, withItems } from '../orders';

/** Moves all of the items or none. One that is already there is left alone, so a repeat is harmless. */
export async function transitionItems(
  shop: Shop,
  { itemIds, state, trackingNumber }: ParsedInput<'transitionItems'>,
): Promise<OrderItem[]> {
  if (state === 'shipped' && !trackingNumber)
    throw invalidField('trackingNumber', 'Enter the tracking number.');
  return shop.db.transaction(async (tx) => {
    const locked = await lockItems(tx, itemIds);
    const moving = locked.filter(({ item }) => item.state !== state);
    for (const { item, order } of moving) {
      if (canAdvance(order.fulfillment, item.state, state)) continue;
      const [from, to] = [item.state, state].map((name) => ITEM_STATE_LABELS[name].toLowerCase());
      throw new ApiError(
        'wrong_state',
        `An item of ${order.fulfillment} order ${order.number} can't go from ${from} to ${to}.`,
      );
    }
    await moveItems(shop, tx, moving, { state, ...(state === 'shipped' && { trackingNumber }) });
    const touched = [...new Map(locked.map(({ order }) => [order.id, order])).values()];
    const wanted = new Set(itemIds);
    return (await withItems(tx, shop.signer, touched)).flatMap((order) =>
      order.items.filter((item) => wanted.has(item.id)),
    );
  });
}
