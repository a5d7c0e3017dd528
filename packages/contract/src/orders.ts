import { FULFILLMENTS, ITEM_STATES, ORDER_STATUSES } from '@printshop/core';
import { z } from 'zod';
import { postalAddress } from './addresses';
import { pricedLine } from './cart';
import { totals, tradeTerms } from './checkout';
import { refund } from './refunds';
import { byId, cents, defineRoutes, id, listOf, moment, page, text } from './route';

export const orderItem = pricedLine.extend({
  orderId: id,
  state: z.enum(ITEM_STATES),
  trackingNumber: z.string().nullable(),
  discountCents: cents,
  taxCents: cents,
  timeline: z.array(z.object({ state: z.enum(['placed', ...ITEM_STATES]), at: moment })),
});
export type OrderItem = z.output<typeof orderItem>;

export const order = totals.extend({
  ...tradeTerms.shape,
  id,
  number: z.string(),
  userId: id.nullable(),
  status: z.enum(ORDER_STATUSES),
  fulfillment: z.enum(FULFILLMENTS),
  addressId: id.nullable(),
  address: postalAddress.nullable(),
  shippingMethod: z.string().nullable(),
  /** What the customer says at the counter. Null for an order that ships. */
  pickupCode: z.string().nullable(),
  receiptUrl: z.string(),
  sameDay: z.boolean(),
  priority: z.boolean(),
  shipDate: z.iso.date(),
  paymentIntentId: z.string().nullable(),
  createdAt: moment,
  items: z.array(orderItem),
  refunds: z.array(refund),
});
export type Order = z.output<typeof order>;

export const orderRoutes = defineRoutes({
  listOrders: {
    method: 'GET',
    path: '/orders',
    access: 'customer',
    summary:
      'Lists orders, newest first. Each word of q must be in a number, PO, recipient, item or tracking number',
    input: z.object({ page, q: text(100).optional(), status: z.enum(ORDER_STATUSES).optional() }),
    reply: listOf(order),
    reads: ['orders'],
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    access: 'customer',
    summary: 'Cancels and refunds an order, until printing starts',
    input: byId,
    reply: order,
    changes: ['orders', 'me', 'credit', 'notifications'],
  },
  getReceipt: {
    method: 'GET',
    path: '/receipts/:id',
    access: 'public',
    summary: "Returns a printable receipt, given the signature in its order's receiptUrl",
    input: z.object({ id, signature: z.string().max(100) }),
    reply: 'text/html',
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    access: 'customer',
    summary: 'Returns one order',
    input: byId,
    reply: order,
    reads: ['orders'],
  },
});
