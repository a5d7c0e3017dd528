import type { CheckoutDetails } from '@printshop/contract';
import { usePendingPayment } from '../../data/pending-payment';
import { toast } from '../../ui';

/** The checkouts whose Payment screen is open, and says the answer itself. */
export const onScreen = new Set<string>();

function announce({ orderId, status }: CheckoutDetails): void {
  if (onScreen.has(orderId)) return;
  if (status === 'paid') toast('Your payment went through', { body: 'The order is under Orders.' });
  else toast('Your payment did not go through', { body: 'You were not charged, and your cart is saved.' });
}

export function PaymentWatch(): null {
  usePendingPayment(announce);
  return null;
}
