import type { CardToken, Payment } from '@printshop/contract';

/** Only `succeeded` and `canceled` are final. A declined payment can still be paid. */
export type PaymentState =
  | { status: 'open' | 'processing' | 'canceled' }
  | { status: 'declined'; message: string }
  | { status: 'succeeded'; amountCents: number; paidAt: Date };

export interface RefundState {
  status: 'pending' | 'succeeded' | 'failed';
  problem?: string;
}

export interface PaymentProvider {
  name: Payment['provider'];
  /** Returns the same payment for the same checkout, however often it is called. */
  create(checkoutId: string, amountCents: number): Promise<{ id: string }>;
  state(paymentId: string): Promise<PaymentState>;
  /** Returns the state that results, which is not `canceled` when the money had already moved. */
  cancel(paymentId: string): Promise<PaymentState>;
  /** Makes one refund for each key, however often it is called, and returns how that one stands. */
  refund(paymentId: string, amountCents: number, key: string): Promise<RefundState>;
  /** The local provider only. */
  payWithTestCard?(paymentId: string, token: CardToken): Promise<PaymentState>;
}
