import type { FloorOrder } from '@printshop/contract';
import { formatCents } from '@printshop/core';

/** An order's totals as label and amount, less those that are zero. */
export function totalLines(order: FloorOrder): [string, string][] {
  const parts: [string, number][] = [
    ['Subtotal', order.subtotalCents],
    ['VIP discount', -order.discountCents],
    ['Handling', order.handlingCents],
    ['Shipping', order.shippingCents],
    ['Tax', order.taxCents],
    ['Credit', -order.creditAppliedCents],
  ];
  const signed = (cents: number): string => (cents < 0 ? `−${formatCents(-cents)}` : formatCents(cents));
  return [
    ...parts
      .filter(([, cents]) => cents !== 0)
      .map(([label, cents]): [string, string] => [label, signed(cents)]),
    ['Total', formatCents(order.totalCents)],
  ];
}
