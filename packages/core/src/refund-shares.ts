import { percentFactor, spreadCents, sum } from './money';

export interface PaidOrder {
  /** What the card paid. */
  totalCents: number;
  creditAppliedCents: number;
  cashbackPercent: number;
}

/**
 * Splits a refund between card and credit as the order was paid. Each split is of what is still unrefunded,
 * so refunds in any sequence return exactly what each of the two paid.
 */
export function splitRefund(
  cents: number,
  order: PaidOrder,
  earlier: readonly { valueCents: number; cardShareCents: number }[],
): { cardShareCents: number; creditShareCents: number } {
  const cardLeft = order.totalCents - sum(earlier.map((refund) => refund.cardShareCents));
  const creditLeft =
    order.creditAppliedCents - sum(earlier.map((refund) => refund.valueCents - refund.cardShareCents));
  const [cardShareCents = 0, creditShareCents = 0] = spreadCents(cents, [cardLeft, creditLeft]);
  return { cardShareCents, creditShareCents };
}

/** The cashback on discounted goods, for the part of them that the card paid. Rounded half up, once. */
export function cashbackOn(goodsCents: number, order: PaidOrder): number {
  if (order.totalCents === 0) return 0;
  const { amount, scale } = percentFactor(order.cashbackPercent);
  const over = BigInt(goodsCents) * BigInt(order.totalCents) * BigInt(amount);
  const under = BigInt(order.totalCents + order.creditAppliedCents) * BigInt(10 ** scale);
  return Number((2n * over + under) / (2n * under));
}
