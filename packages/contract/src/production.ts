import { ITEM_STATES } from '@printshop/core';
import { z } from 'zod';
import { order, orderItem } from './orders';
import { byId, defineRoutes, id, listOf, page, text } from './route';

export const queuedOrder = order.extend({ customerName: z.string() });
export type QueuedOrder = z.output<typeof queuedOrder>;

export const trackingNumber = text(60, 'Enter the tracking number.');

export const productionRoutes = defineRoutes({
  listQueue: {
    method: 'GET',
    path: '/staff/queue',
    access: 'operator',
    summary: 'Lists unfinished orders by promised date, then priority, then time paid',
    input: z.object({ page }),
    reply: listOf(queuedOrder),
    reads: ['orders'],
  },
  transitionItems: {
    method: 'POST',
    path: '/staff/items/transition',
    access: 'operator',
    summary: 'Moves items forward, skipping states if need be. `shipped` needs a tracking number',
    input: z.object({
      itemIds: z.array(id).min(1).max(5000),
      state: z.enum(ITEM_STATES),
      trackingNumber: trackingNumber.optional(),
    }),
    reply: listOf(orderItem),
    changes: ['orders'],
  },
  getPrintFile: {
    method: 'GET',
    path: '/staff/items/:id/print-file',
    access: 'operator',
    summary: 'Returns one copy of an item as a 300 DPI PNG, or 202 while it is being made',
    input: byId,
    reply: 'image/png',
  },
});
