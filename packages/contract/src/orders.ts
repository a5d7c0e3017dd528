import { FULFILLMENTS, ITEM_STATES, ORDER_STATUSES } from '@printshop/core';
import { z } from 'zod';
import { postalAddress } from './addresses';
import { pricedLine } from './cart';
import { totals, tradeTerms } from './checkout';
import { refund } from './refunds';
import { byId, cents, defineRoutes, id, listOf, moment, page } from './route';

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
    summary: 'Lists orders, newest first',
    input: z.object({ page }),
    reply: listOf(order),
    reads: ['orders'],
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
