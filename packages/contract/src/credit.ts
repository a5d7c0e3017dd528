import { z } from 'zod';
import { cents, defineRoutes, id, text } from './route';

export const balance = z.object({ storeCreditCents: cents, cashbackCents: cents, balanceCents: cents });
export type Balance = z.output<typeof balance>;

export const creditRoutes = defineRoutes({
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
