import type { OrderItem, ParsedInput } from '@printshop/contract';
import { canAdvance, ITEM_STATE_LABELS } from '@printshop/core';
import { and, inArray } from 'drizzle-orm';
import { invalidField } from '../../api-error';
import type { Tx } from '../../db/database';
import { reprints, runItems } from '../../db/schema/production';
import type { Shop } from '../../shop';
import { lockItems, moveItems, takeBackMove, withItems } from '../orders';
import { idsOf, requireEach } from './locked-items';

async function itemsInRuns(tx: Tx, itemIds: string[]): Promise<Set<string>> {
  const rows = await tx
    .select({ id: runItems.itemId })
    .from(runItems)
    .where(and(inArray(runItems.itemId, itemIds), runItems.isCurrent));
  return new Set(rows.map((row) => row.id));
}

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
    requireEach(
      moving,
      ({ item, order }) => canAdvance(order.fulfillment, item.state, state),
      `, and can't be marked ${ITEM_STATE_LABELS[state].toLowerCase()}.`,
    );
    await moveItems(shop, tx, moving, { state, ...(state === 'shipped' && { trackingNumber }) });
    if (state === 'shipped' || state === 'pickedUp')
      await tx.delete(reprints).where(inArray(reprints.itemId, idsOf(moving)));
    const touched = [...new Map(locked.map(({ order }) => [order.id, order])).values()];
    const wanted = new Set(itemIds);
    return (await withItems(tx, shop.signer, touched)).flatMap((order) =>
      order.items.filter((item) => wanted.has(item.id)),
    );
  });
}

/** The caller names the state it is undoing, so a repeat is refused and cannot go back a second step. */
export async function undoMove(shop: Shop, { itemIds, state }: ParsedInput<'undoMove'>): Promise<void> {
  await shop.db.transaction(async (tx) => {
    const locked = await lockItems(tx, itemIds);
    requireEach(locked, ({ item }) => item.state === state, ' now, so that move can no longer be undone.');
    if (state === 'shipped' || state === 'pickedUp')
      requireEach(locked, ({ order }) => order.userId !== null, ", and its customer's account is deleted.");
    if (state === 'printing') {
      const inRuns = await itemsInRuns(tx, itemIds);
      requireEach(
        locked,
        ({ item }) => !inRuns.has(item.id),
        ' in a run. Stop the run, or reprint the item.',
      );
    }
    await takeBackMove(tx, locked);
  });
}
