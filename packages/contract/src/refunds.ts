import { z } from 'zod';
import { cents, id, moment } from './route';

export const REFUND_TARGETS = ['card', 'credit'] as const;
export type RefundTarget = (typeof REFUND_TARGETS)[number];

export const refund = z.object({
  id,
  orderId: id,
  itemIds: z.array(id),
  cardCents: cents,
  creditCents: cents,
  /** Cashback that these lines earned and that was already spent, so it is kept out of the refund. */
  withheldCents: cents,
  /** Shipping, handling and their tax, where this refund includes them. */
  feesCents: cents,
  reason: z.string(),
  /** Of the card's part. Credit arrives at once. */
  status: z.enum(['pending', 'succeeded', 'failed']),
  createdAt: moment,
});
export type Refund = z.output<typeof refund>;
