import type { CheckoutDetails, Reply } from '@printshop/contract';
import { shipPromise } from '@printshop/core/calendar';
import { desc, eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';
import { readSettings } from '../settings';
import { closeIfStale } from './close-checkout';
import { isStale, readCheckout } from './read-checkout';
import { settleCheckout } from './settle-checkout';

/** How a checkout stands, with the ship date that paying now would give. */
export async function describeCheckout(shop: Shop, userId: string, id: string): Promise<CheckoutDetails> {
  const { db, clock } = shop;
  let checkout = await readCheckout(db, userId, id);
  if (checkout.status === 'open' && (await isStale(db, clock.now(), checkout))) {
    await closeIfStale(shop, { userId });
    checkout = await readCheckout(db, userId, id);
  }
  const { totals, fulfillment, address, rate, leadDays, quotedShipDate } = checkout.sale;
  const { sameDay, shipDate } = shipPromise((await readSettings(db)).calendar, clock.now(), leadDays);
  return {
    ...totals,
    ...(await settleCheckout(shop, checkout)),
    fulfillment,
    address,
    shippingMethod: rate?.name ?? null,
    sameDay,
    shipDate,
    quotedShipDate,
  };
}

/** What the cart starts from on any device: the choices of the last order. */
export async function readCheckoutStart({ db }: Shop, userId: string): Promise<Reply<'getCheckoutStart'>> {
  const [last] = await db
    .select()
    .from(orders)
    .where(eq(orders.userId, userId))
    .orderBy(desc(orders.createdAt))
    .limit(1);
  return {
    fulfillment: last?.fulfillment ?? 'ship',
    addressId: last?.addressId ?? null,
    shippingRateId: last?.shippingRate?.id ?? null,
    blind: last?.blind ?? false,
    senderName: last?.senderName ?? null,
  };
}
