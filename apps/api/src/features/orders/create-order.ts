import { randomInt, randomUUID } from 'node:crypto';
import type { ShipPromise } from '@printshop/core/calendar';
import { only, type Tx } from '../../db/database';
import type { Sale } from '../../db/sale';
import { orderItems, orders } from '../../db/schema/orders';
import type { OrderRow } from './read-orders';

interface PaidSale {
  id: string;
  userId: string;
  sale: Sale;
  promise: ShipPromise;
  paymentIntentId: string | null;
  paidAt: Date;
}

/** Leaves out vowels, and characters that are mistaken for others. */
const CODE_CHARACTERS = '34679CDFHJKMNPRTWX';

const newPickupCode = (): string =>
  Array.from({ length: 5 }, () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)]).join('');

export async function createOrder(tx: Tx, { sale, promise, paidAt, ...ids }: PaidSale): Promise<OrderRow> {
  const { lines, totals, rate, leadDays: _inPromise, ...terms } = sale;
  const order = only(
    await tx
      .insert(orders)
      .values({
        ...ids,
        ...terms,
        ...totals,
        ...promise,
        status: 'paid',
        shippingMethod: rate?.name,
        shippingRate: rate,
        pickupCode: sale.fulfillment === 'pickup' ? newPickupCode() : null,
        createdAt: paidAt,
      })
      .returning(),
  );
  const itemIds = new Map(lines.map((line) => [line.shown.id, randomUUID()]));
  await tx.insert(orderItems).values(
    lines.map(({ discountCents, taxCents, shown, ...line }, position) => {
      const id = itemIds.get(shown.id) as string;
      const pairedLineId = itemIds.get(shown.pairedLineId ?? '') ?? null;
      const copy = { ...line, shown: { ...shown, id, pairedLineId } };
      return {
        id,
        orderId: order.id,
        position,
        line: copy,
        discountCents,
        taxCents,
        state: 'queued' as const,
      };
    }),
  );
  return order;
}
