import type { ParsedInput } from '@printshop/contract';
import { canReprint } from '@printshop/core';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError, invalidField } from '../../api-error';
import type { Tx } from '../../db/database';
import { printRuns, reprints, runItems } from '../../db/schema/production';
import type { Shop } from '../../shop';
import { lockItems, moveItems } from '../orders';
import { requireEach } from './locked-items';
import { requireArtwork } from './print-plan';

/** Makes the items' earlier runs history, for when they wait to be printed again. */
export async function leaveRuns(tx: Tx, itemIds: string[]): Promise<void> {
  await tx.update(runItems).set({ isCurrent: false }).where(inArray(runItems.itemId, itemIds));
}

export async function reprintItems(
  shop: Shop,
  { itemIds, copies }: ParsedInput<'reprintItems'>,
): Promise<void> {
  await shop.db.transaction(async (tx) => {
    const locked = await lockItems(tx, itemIds);
    if (locked.some(({ item }) => !item.line.print))
      throw invalidField('itemIds', 'Only transfers whose artwork is on file can be reprinted.');
    requireEach(locked, ({ item }) => canReprint(item.state), ', so there is nothing to reprint.');
    if (locked.some(({ item }) => (copies ?? 0) > item.line.shown.quantity))
      throw invalidField('copies', 'Reprint no more than were ordered.');
    await requireArtwork(
      tx,
      locked.flatMap(({ item }) => item.line.print ?? []),
    );
    const [unmade] = await tx
      .select({ number: printRuns.number })
      .from(runItems)
      .innerJoin(printRuns, eq(printRuns.id, runItems.runId))
      .where(and(inArray(runItems.itemId, itemIds), eq(printRuns.status, 'running')));
    if (unmade)
      throw new ApiError('wrong_state', `Run ${unmade.number} is still being made. Wait, or stop it.`);

    await moveItems(shop, tx, locked, { state: 'queued' });
    await leaveRuns(tx, itemIds);
    await tx.delete(reprints).where(inArray(reprints.itemId, itemIds));
    await tx
      .insert(reprints)
      .values(locked.map(({ item }) => ({ itemId: item.id, copies: copies ?? item.line.shown.quantity })));
  });
}
