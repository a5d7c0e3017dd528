import type { ParsedInput, Refund } from '@printshop/contract';
import type { Tx } from '../../db/database';
import type { Shop } from '../../shop';
import { lockItems } from '../orders';
import { cancelAndRefund, refundItems } from '../refunds';
import { requireEach } from './locked-items';

/** Staff may cancel at any step in the shop, except while the item is on the printer. */
export function refundOrderItems(
  shop: Shop,
  { cancel, ...request }: ParsedInput<'refundOrderItems'>,
): Promise<Refund[]> {
  if (!cancel) return refundItems(shop, request);
  const check = async (tx: Tx): Promise<void> =>
    requireEach(
      await lockItems(tx, request.itemIds),
      ({ item }) => item.state !== 'printing',
      '. Stop its run, or cancel it once it is printed.',
    );
  return cancelAndRefund(shop, { ...request, check });
}
