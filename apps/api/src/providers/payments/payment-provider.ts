import type { CardToken, Payment } from '@printshop/contract';

/** Only `succeeded` and `canceled` are final. A declined payment can still be paid. */
export type PaymentState =
  | { status: 'open' | 'processing' | 'canceled' }
  | { status: 'declined'; message: string }
  | { status: 'succeeded'; amountCents: number; paidAt: Date };

export interface PaymentProvider {
  name: Payment['provider'];
  /** Returns the same payment for the same checkout, however often it is called. */
  create(checkoutId: string, amountCents: number): Promise<{ id: string }>;
  state(paymentId: string): Promise<PaymentState>;
  /** Returns the state that results, which is not `canceled` when the money had already moved. */
  cancel(paymentId: string): Promise<PaymentState>;
  /** The local provider only. */
  payWithTestCard?(paymentId: string, token: CardToken): Promise<PaymentState>;
}
