import {
  type ParsedInput,
  QUEUE_PAGE_SIZE,
  QUEUE_VIEWS,
  type QueueView,
  type Reply,
} from '@printshop/contract';
import type { ItemState } from '@printshop/core';
import { shipPromise, shopMoment } from '@printshop/core/calendar';
import { eq, inArray, sql } from 'drizzle-orm';
import { orderItems, orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';
import { readSettings } from '../settings';
import { floorDay, itemFinishId, QUEUE_SEQUENCE, readFloorOrders, standingOf } from './floor-orders';
import { openOrderMatches } from './search-orders';

export async function listQueue(
  shop: Shop,
  { page, view, finishId, fulfillment, q }: ParsedInput<'listQueue'>,
): Promise<Reply<'listQueue'>> {
  const { db, clock } = shop;
  const settings = await readSettings(db);
  const day = floorDay(settings, clock.now());
  const progress = db
    .select({
      all: sql`json_agg(json_build_object('state', ${orderItems.state}, 'finishId', ${itemFinishId}))`,
    })
    .from(orderItems)
    .where(eq(orderItems.orderId, orders.id));
  const rows = await db
    .select({
      id: orders.id,
      shipDate: orders.shipDate,
      fulfillment: orders.fulfillment,
      items: sql<{ state: ItemState; finishId: string | null }[]>`(${progress})`,
      isMatch: q ? sql<boolean | null>`${openOrderMatches(db, q)}` : sql<boolean>`true`,
    })
    .from(orders)
    .where(inArray(orders.status, ['paid', 'inProduction', 'readyForPickup']))
    .orderBy(...QUEUE_SEQUENCE);

  const matching = rows
    .filter((row) => row.isMatch && (!fulfillment || row.fulfillment === fulfillment))
    .filter((row) => !finishId || row.items.some((item) => item.finishId === finishId))
    .map((row) => ({ id: row.id, ...standingOf(row, row.items, day) }));
  const idsIn = (name: QueueView): string[] =>
    matching
      .filter(({ stage, isLate }) => name === 'all' || name === stage || (name === 'late' && isLate))
      .map((order) => order.id);
  const counts = Object.fromEntries(QUEUE_VIEWS.map((name) => [name, idsIn(name).length]));
  const shown = idsIn(view).slice((page - 1) * QUEUE_PAGE_SIZE, page * QUEUE_PAGE_SIZE);

  // The carrier comes on business days, so its next visit follows the rule of a cutoff at its hour.
  const { calendar, carrierPickup } = settings;
  const nextVisit = shipPromise({ ...calendar, cutoff: carrierPickup }, day.now, 0).shipDate;
  return {
    items: await readFloorOrders(shop, inArray(orders.id, shown)),
    total: idsIn(view).length,
    counts: counts as Record<QueueView, number>,
    now: day.now.toISOString(),
    today: day.today,
    carrier: {
      at: shopMoment(calendar, nextVisit, carrierPickup).toISOString(),
      dueOrders: rows.filter((row) => row.fulfillment === 'ship' && row.shipDate <= nextVisit).length,
    },
  };
}
