import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cents, moment, primaryId } from '../columns';
import { orderItems, orders } from './orders';
import { cardRefunds } from './payments';

export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** What was paid for the lines and fees that it covers. */
    valueCents: cents(),
    /** The part of that which the card paid, wherever it is sent back to. */
    cardShareCents: cents(),
    feesCents: cents(),
    taxCents: cents(),
    cardCents: cents(),
    creditCents: cents(),
    withheldCents: cents(),
    cardRefundId: uuid().references(() => cardRefunds.id),
    reason: text().notNull(),
    createdAt: moment().notNull(),
  },
  (refund) => [
    index().on(refund.orderId),
    check(
      'refund_adds_up',
      sql`${refund.valueCents} = ${refund.cardCents} + ${refund.creditCents} + ${refund.withheldCents} and ${refund.cardCents} between 0 and ${refund.cardShareCents}`,
    ),
  ],
);

/** Its key lets a line be refunded only once. */
export const refundedItems = pgTable(
  'refunded_items',
  {
    itemId: uuid()
      .primaryKey()
      .references(() => orderItems.id),
    refundId: uuid()
      .notNull()
      .references(() => refunds.id),
  },
  (table) => [index().on(table.refundId)],
);
