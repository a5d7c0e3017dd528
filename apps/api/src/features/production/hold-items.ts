import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@printshop/contract';
import { canHold, type ItemState } from '@printshop/core';
import { and, inArray, ne } from 'drizzle-orm';
import { itemEvents } from '../../db/schema/orders';
import { holds, reprints } from '../../db/schema/production';
import type { Shop } from '../../shop';
import { notify } from '../notifications';
import { lockItems, moveItems } from '../orders';
import { requireEach } from './locked-items';
import { leaveRuns } from './reprint-items';

/** Holding an item that is held already sends a further message. */
export async function holdItems(shop: Shop, { itemIds, message }: ParsedInput<'holdItems'>): Promise<void> {
  await shop.db.transaction(async (tx) => {
    const locked = await lockItems(tx, itemIds);
    requireEach(locked, ({ item }) => canHold(item.state), ", so it can't be held.");
    await moveItems(
      shop,
      tx,
      locked.filter(({ item }) => item.state !== 'held'),
      { state: 'held' },
    );
    await tx
      .insert(holds)
      .values(locked.map(({ item }) => ({ itemId: item.id, message, orderedPrint: item.line.print })))
      .onConflictDoUpdate({ target: holds.itemId, set: { message, answeredAt: null } });
    for (const { id: orderId, userId, number } of new Map(
      locked.map(({ order }) => [order.id, order]),
    ).values()) {
      if (!userId) continue;
      const title = `Order ${number} is on hold`;
      await notify(shop, tx, { userId, orderId, eventKey: randomUUID(), type: 'hold', title, body: message });
    }
  });
}

export async function releaseItems(shop: Shop, itemIds: string[]): Promise<void> {
  await shop.db.transaction(async (tx) => {
    const locked = await lockItems(tx, itemIds);
    requireEach(locked, ({ item }) => item.state === 'held', ', not on hold.');
    const moves = await tx
      .select()
      .from(itemEvents)
      .where(and(inArray(itemEvents.itemId, itemIds), ne(itemEvents.state, 'held')))
      .orderBy(itemEvents.id);
    const before = new Map(moves.map(({ itemId, state }) => [itemId, state]));
    const redrawn = await tx
      .select({ id: holds.itemId })
      .from(holds)
      .where(and(inArray(holds.itemId, itemIds), holds.hasNewArtwork));
    const redrawnIds = redrawn.map((row) => row.id);
    for (const id of redrawnIds) before.set(id, 'queued');
    await leaveRuns(tx, redrawnIds);
    await tx.delete(reprints).where(inArray(reprints.itemId, redrawnIds));
    await tx
      .update(holds)
      .set({ message: null, answeredAt: null, hasNewArtwork: false })
      .where(inArray(holds.itemId, itemIds));

    for (const state of new Set<ItemState>(['queued', ...before.values()])) {
      const returning = locked.filter(({ item }) => (before.get(item.id) ?? 'queued') === state);
      await moveItems(shop, tx, returning, { state });
    }
  });
}
