import { and, eq, isNull, lt } from 'drizzle-orm';
import { addMinutes } from '../../clock';
import { checkouts, quotes } from '../../db/schema/checkout';
import type { Shop } from '../../shop';
import { lockCart } from '../cart';
import { releaseStock } from '../catalog';
import { releaseCredit } from '../credit';
import { type Checkout, isStale, readCheckout, readOpenCheckout } from './read-checkout';
import { settleCheckout } from './settle-checkout';

/** Ends an open checkout, as closed or, if its money has arrived, as paid. False while its payment is undecided. */
export async function closeCheckout(shop: Shop, checkout: Checkout): Promise<boolean> {
  const { id, userId, paymentId, sale } = checkout;
  if (checkout.status !== 'open') return true;
  // Holds are released only once the provider confirms that the payment can no longer succeed.
  const state = paymentId ? await shop.payments.cancel(paymentId) : undefined;
  if (state && state.status !== 'canceled')
    return (await settleCheckout(shop, checkout, state)).status === 'paid';

  const isClosed = await shop.db.transaction(async (tx) => {
    await lockCart(tx, userId);
    const claimed = await tx
      .update(checkouts)
      .set({ status: 'closed' })
      .where(
        and(
          eq(checkouts.id, id),
          eq(checkouts.status, 'open'),
          paymentId ? undefined : isNull(checkouts.paymentId),
        ),
      )
      .returning({ id: checkouts.id });
    if (claimed.length === 0) return false;
    await releaseStock(
      tx,
      sale.lines.map((line) => line.shown),
    );
    await releaseCredit(tx, userId, sale.totals.creditAppliedCents);
    return true;
  });
  // Otherwise it ended, or gained a payment, in the meantime.
  return isClosed || closeCheckout(shop, await readCheckout(shop.db, userId, id));
}

export async function closeIfStale(shop: Shop, { userId }: { userId: string }): Promise<void> {
  const checkout = await readOpenCheckout(shop.db, userId);
  if (!checkout) return;
  if (await isStale(shop.db, shop.clock.now(), checkout)) await closeCheckout(shop, checkout);
  else if (checkout.paymentId) await settleCheckout(shop, checkout);
}

/** Makes the orders that nobody came back to ask about, and frees holds that have run out. */
export async function sweepCheckouts(shop: Shop): Promise<void> {
  const open = await shop.db
    .select({ userId: checkouts.userId })
    .from(checkouts)
    .where(eq(checkouts.status, 'open'));
  for (const owner of open)
    await closeIfStale(shop, owner).catch((err) => shop.log.error({ err }, 'A checkout could not be swept'));
  await shop.db.delete(quotes).where(lt(quotes.expiresAt, addMinutes(shop.clock.now(), -24 * 60)));
}
