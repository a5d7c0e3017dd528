import { and, eq, isNotNull, lt, lte, ne, or } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { addMinutes } from '../../clock';
import { carts } from '../../db/schema/cart';
import { checkouts, quotes } from '../../db/schema/checkout';
import type { Shop } from '../../shop';
import { isPaused } from '../payments';
import { releaseHolds } from './end-checkout';
import { type Checkout, isStale, readCheckout, readOpenCheckout } from './read-checkout';
import { settleCheckout } from './settle-checkout';

const SWEPT_AT_ONCE = 8;
const KEPT_MINUTES = { quote: 24 * 60, closedCheckout: 30 * 24 * 60 };

/** Ends an open checkout, as closed or, if its money has arrived, as paid. False while its payment is undecided. */
async function closeCheckout(shop: Shop, checkout: Checkout): Promise<boolean> {
  const { id, userId, paymentId } = checkout;
  if (checkout.status !== 'open') return true;
  if (paymentId) {
    // Holds are released only once the provider confirms that the payment can no longer succeed.
    const { status } = await settleCheckout(shop, checkout, await shop.payments.cancel(paymentId));
    return status === 'paid' || status === 'closed';
  }
  if (await shop.db.transaction((tx) => releaseHolds(tx, checkout))) return true;
  // It ended, or gained a payment, in the meantime.
  return closeCheckout(shop, await readCheckout(shop.db, userId, id));
}

export async function closeOrRefuse(shop: Shop, checkout: Checkout): Promise<void> {
  if (!(await closeCheckout(shop, checkout)))
    throw new ApiError(
      'payment_in_progress',
      'An earlier payment is still going through. Wait for it to finish.',
    );
}

/** Leaves the customer with no open checkout, or refuses while a payment is going through. */
export async function closeOpenCheckout(shop: Shop, userId: string): Promise<void> {
  const checkout = await readOpenCheckout(shop.db, userId);
  if (checkout) await closeOrRefuse(shop, checkout);
}

export async function closeIfStale(shop: Shop, { userId }: { userId: string }): Promise<void> {
  const checkout = await readOpenCheckout(shop.db, userId);
  if (!checkout) return;
  if ((await isStale(shop.db, shop.clock.now(), checkout)) || (await isPaused(shop, userId)))
    await closeCheckout(shop, checkout);
  else await settleCheckout(shop, checkout);
}

/** Makes the orders that nobody came back to ask about, and frees holds that have run out. */
export async function sweepCheckouts(shop: Shop): Promise<void> {
  const { db, log } = shop;
  const now = shop.clock.now();
  const waiting = await db
    .select({ userId: checkouts.userId })
    .from(checkouts)
    .innerJoin(carts, eq(carts.userId, checkouts.userId))
    .where(
      and(
        eq(checkouts.status, 'open'),
        or(
          isNotNull(checkouts.paymentId),
          lte(checkouts.expiresAt, now),
          ne(carts.version, checkouts.cartVersion),
        ),
      ),
    );
  const queue = waiting.values();
  async function sweepInTurn(): Promise<void> {
    for (const owner of queue)
      await closeIfStale(shop, owner).catch((err) => log.error({ err }, 'A checkout could not be swept'));
  }
  await Promise.all(Array.from({ length: SWEPT_AT_ONCE }, sweepInTurn));
}

export async function forgetOldCheckouts({ db, clock }: Shop): Promise<void> {
  const now = clock.now();
  await db.delete(quotes).where(lt(quotes.expiresAt, addMinutes(now, -KEPT_MINUTES.quote)));
  await db
    .delete(checkouts)
    .where(
      and(
        eq(checkouts.status, 'closed'),
        lt(checkouts.expiresAt, addMinutes(now, -KEPT_MINUTES.closedCheckout)),
      ),
    );
}
