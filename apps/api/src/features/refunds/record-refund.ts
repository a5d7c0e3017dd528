import { randomUUID } from 'node:crypto';
import type { RefundTarget } from '@printshop/contract';
import { formatCents, splitRefund, sum } from '@printshop/core';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { orderItems } from '../../db/schema/orders';
import { refundedItems, refunds } from '../../db/schema/refunds';
import type { Shop } from '../../shop';
import { addCredit, takeCashbackBack } from '../credit';
import type { OrderRow } from '../orders';
import { refundCard } from '../payments';
import { reportTaxLater } from '../tax';

export type ItemRow = typeof orderItems.$inferSelect;
export type RefundRow = typeof refunds.$inferSelect;

export function describeRefund({ cardCents, creditCents, withheldCents }: RefundRow): string {
  return [
    cardCents > 0 && `${formatCents(cardCents)} is on its way back to your card.`,
    creditCents > 0 && `${formatCents(creditCents)} was added to your store credit.`,
    withheldCents > 0 && `${formatCents(withheldCents)} of cashback that you had spent was kept.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Refunds those of the items that have not been refunded yet. The caller holds the order's lock. */
export async function recordRefund(
  shop: Shop,
  tx: Tx,
  order: OrderRow,
  items: ItemRow[],
  { to, reason }: { to: RefundTarget; reason: string },
): Promise<RefundRow | undefined> {
  const { id: orderId, userId, paymentIntentId } = order;
  const earlier = await tx.select().from(refunds).where(eq(refunds.orderId, orderId));
  const done = await tx
    .select({ id: refundedItems.itemId })
    .from(refundedItems)
    .where(
      inArray(
        refundedItems.refundId,
        earlier.map(({ id }) => id),
      ),
    );
  const doneIds = new Set(done.map(({ id }) => id));
  const fresh = items.filter(({ id }) => !doneIds.has(id));
  // The fees go back with the last line, when nothing is left to ship or hand over.
  const withFees =
    earlier.every((refund) => refund.feesCents === 0) &&
    (await tx.$count(orderItems, and(eq(orderItems.orderId, orderId), ne(orderItems.state, 'cancelled')))) ===
      0;
  const feesCents = withFees ? order.shippingCents + order.handlingCents + order.feesTaxCents : 0;
  if (fresh.length === 0 && feesCents === 0) return undefined;

  const valueCents =
    feesCents + sum(fresh.map((item) => item.line.shown.totalCents - item.discountCents + item.taxCents));
  const taxCents = sum(fresh.map((item) => item.taxCents)) + (withFees ? order.feesTaxCents : 0);
  const { cardShareCents, creditShareCents } = splitRefund(valueCents, order, earlier);
  const freshIds = fresh.map(({ id }) => id);
  const withheldCents = Math.min(cardShareCents, await takeCashbackBack(shop, tx, order, freshIds));
  // A deleted account has no credit to receive, so its card's share always goes to the card.
  const cardCents = to === 'card' || !userId ? cardShareCents - withheldCents : 0;
  const refund: RefundRow = {
    id: randomUUID(),
    orderId,
    valueCents,
    cardShareCents,
    feesCents,
    taxCents,
    cardCents,
    withheldCents,
    reason,
    creditCents: creditShareCents + cardShareCents - withheldCents - cardCents,
    cardRefundId:
      paymentIntentId && cardCents > 0
        ? await refundCard(shop, tx, { paymentId: paymentIntentId, orderId, amountCents: cardCents })
        : null,
    createdAt: shop.clock.now(),
  };
  await tx.insert(refunds).values(refund);
  if (fresh.length > 0)
    await tx.insert(refundedItems).values(freshIds.map((itemId) => ({ itemId, refundId: refund.id })));
  await reportTaxLater(shop, tx, orderId);
  if (userId)
    await addCredit(tx, {
      userId,
      orderId,
      label: 'storeCredit',
      amountCents: refund.creditCents,
      reason: `Refund on order ${order.number}`,
      createdAt: refund.createdAt,
    });
  return refund;
}
