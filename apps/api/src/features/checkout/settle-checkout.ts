import type { CheckoutStatus } from '@printshop/contract';
import { shipPromise } from '@printshop/core/calendar';
import { and, eq } from 'drizzle-orm';
import { checkouts } from '../../db/schema/checkout';
import type { PaymentState } from '../../providers/payments/payment-provider';
import type { Shop } from '../../shop';
import { lockCart, removeLines } from '../cart';
import { spendStock } from '../catalog';
import { spendCredit } from '../credit';
import { createOrder } from '../orders';
import { readSettings } from '../settings';
import type { Checkout } from './read-checkout';

/** Returns false when the checkout had closed first. */
function makeOrder({ db }: Shop, { id, userId, sale, paymentId }: Checkout, paidAt: Date): Promise<boolean> {
  return db.transaction(async (tx) => {
    await lockCart(tx, userId);
    const claimed = await tx
      .update(checkouts)
      .set({ status: 'paid' })
      .where(and(eq(checkouts.id, id), eq(checkouts.status, 'open')))
      .returning({ id: checkouts.id });
    if (claimed.length === 0)
      return (await tx.$count(checkouts, and(eq(checkouts.id, id), eq(checkouts.status, 'paid')))) > 0;

    const promise = shipPromise((await readSettings(tx)).calendar, paidAt, sale.leadDays);
    const order = await createOrder(tx, { id, userId, sale, promise, paymentIntentId: paymentId, paidAt });
    const bought = sale.lines.map((line) => line.shown);
    await spendStock(tx, bought);
    await spendCredit(tx, sale.totals.creditAppliedCents, {
      userId,
      orderId: id,
      reason: `Order ${order.number}`,
      createdAt: paidAt,
    });
    await removeLines(
      tx,
      userId,
      bought.map((line) => line.id),
    );
    return true;
  });
}

async function paymentStateOf(
  { payments, clock }: Shop,
  { sale, paymentId }: Checkout,
): Promise<PaymentState> {
  if (sale.totals.totalCents === 0) return { status: 'succeeded', amountCents: 0, paidAt: clock.now() };
  return paymentId ? payments.state(paymentId) : { status: 'open' };
}

/** The one way a checkout becomes an order. Safe to repeat, and to run from several places at once. */
export async function settleCheckout(
  shop: Shop,
  checkout: Checkout,
  known?: PaymentState,
): Promise<CheckoutStatus> {
  const reply = { orderId: checkout.id, totalCents: checkout.sale.totals.totalCents };
  if (checkout.status !== 'open') return { ...reply, status: checkout.status };
  const state = known ?? (await paymentStateOf(shop, checkout));
  if (state.status === 'declined') return { ...reply, status: 'declined', message: state.message };
  if (state.status !== 'succeeded')
    return { ...reply, status: state.status === 'canceled' ? 'closed' : 'pending' };
  if (state.amountCents !== reply.totalCents)
    throw new Error(
      `Checkout ${checkout.id} was charged ${state.amountCents} cents, not ${reply.totalCents}`,
    );
  return { ...reply, status: (await makeOrder(shop, checkout, state.paidAt)) ? 'paid' : 'closed' };
}
