import type { PostalAddress, ShippingRate } from '@printshop/contract';
import { FULFILLMENTS, ITEM_STATES, ORDER_STATUSES } from '@printshop/core';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { cents, moment, primaryId } from '../columns';
import type { SaleLine } from '../sale';
import { wordsOf } from '../search-words';
import { users } from './users';

/** What staff search an order by, besides its customer. */
export const orderWords = (order: Record<'poNumber' | 'address', SQLWrapper>): SQL =>
  wordsOf(order.poNumber, sql`${order.address}->>'name'`);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    number: integer().notNull().unique().generatedByDefaultAsIdentity({ startWith: 10001 }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    fulfillment: text({ enum: FULFILLMENTS }).notNull(),
    addressId: uuid(),
    address: jsonb().$type<PostalAddress>(),
    shippingMethod: text(),
    /** The service that was paid for. */
    shippingRate: jsonb().$type<ShippingRate>(),
    pickupCode: text(),
    poNumber: text(),
    blind: boolean().notNull().default(false),
    senderName: text(),
    subtotalCents: cents(),
    discountCents: cents(),
    handlingCents: cents(),
    shippingCents: cents(),
    creditAppliedCents: cents(),
    taxCents: cents(),
    totalCents: cents(),
    feesTaxCents: cents(),
    cashbackPercent: real().notNull(),
    sameDay: boolean().notNull(),
    priority: boolean().notNull(),
    shipDate: date().notNull(),
    paymentIntentId: text().unique(),
    /** The moment of payment. */
    createdAt: moment().notNull(),
  },
  (order) => [
    index().on(order.userId, order.createdAt, order.number),
    index().on(order.status, order.shipDate),
    index('orders_by_words').using('gin', orderWords(order)),
    check(
      'totals_add_up',
      sql`${order.totalCents} >= 0 and ${order.totalCents} = ${order.subtotalCents} - ${order.discountCents} + ${order.handlingCents} + ${order.shippingCents} + ${order.taxCents} - ${order.creditAppliedCents}`,
    ),
  ],
);

export const orderItems = pgTable(
  'order_items',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    position: integer().notNull(),
    line: jsonb().$type<SaleLine>().notNull(),
    discountCents: cents(),
    taxCents: cents(),
    state: text({ enum: ITEM_STATES }).notNull(),
    trackingNumber: text(),
  },
  (table) => [index().on(table.orderId), index().on(table.state), index().on(table.trackingNumber)],
);

export const itemEvents = pgTable(
  'item_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    itemId: uuid()
      .notNull()
      .references(() => orderItems.id),
    state: text({ enum: ITEM_STATES }).notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.itemId)],
);
