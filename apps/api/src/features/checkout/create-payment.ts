import type { Payment } from '@printshop/contract';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { checkouts } from '../../db/schema/checkout';
import type { Shop } from '../../shop';
import { type Checkout, isStale } from './read-checkout';

const closed = (): ApiError =>
  new ApiError('checkout_closed', 'Your cart changed or the checkout timed out. Check out again.');

export async function createPayment({ db, clock, payments }: Shop, checkout: Checkout): Promise<Payment> {
  const { id: orderId, status, paymentId, sale } = checkout;
  const amountCents = sale.totals.totalCents;
  const record = { orderId, provider: payments.name, amountCents };
  // A total of zero is paid from the start, and has no payment at the provider.
  if (status === 'paid') return { ...record, id: paymentId ?? 'credit' };
  if (status === 'closed' || (await isStale(db, clock.now(), checkout))) throw closed();
  if (paymentId) return { ...record, id: paymentId };

  const { id } = await payments.create(orderId, amountCents);
  // The id is stored before anyone can pay it, so money never arrives for a payment that we do not know.
  const stored = await db
    .update(checkouts)
    .set({ paymentId: id })
    .where(and(eq(checkouts.id, orderId), eq(checkouts.status, 'open')))
    .returning({ id: checkouts.id });
  if (stored.length > 0) return { ...record, id };
  if ((await payments.cancel(id)).status === 'succeeded') return { ...record, id };
  throw closed();
}
