import { z } from 'zod';
import { cents, defineRoutes, id, listOf, moment, page, text } from './route';

export const balance = z.object({ storeCreditCents: cents, cashbackCents: cents, balanceCents: cents });
export type Balance = z.output<typeof balance>;

export const creditEntry = z.object({
  id,
  label: z.enum(['storeCredit', 'cashback']),
  amountCents: z.int(),
  reason: z.string(),
  orderId: id.nullable(),
  createdAt: moment,
});
export type CreditEntry = z.output<typeof creditEntry>;

export const creditRoutes = defineRoutes({
  listCredit: {
    method: 'GET',
    path: '/credit',
    access: 'customer',
    summary: 'Lists store credit and cashback earned and spent, newest first',
    input: z.object({ page }),
    reply: listOf(creditEntry),
    reads: ['me'],
  },
  grantCredit: {
    method: 'POST',
    path: '/staff/customers/:id/credit',
    access: 'owner',
    summary: "Adds to a customer's store credit, or takes from it",
    input: z.object({
      id,
      amountCents: z.int().min(-1_000_000).max(1_000_000).refine(Boolean, 'Enter an amount.'),
      reason: text(200, 'Give a reason.'),
    }),
    reply: balance,
    changes: ['customers'],
  },
});
