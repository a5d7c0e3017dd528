import { type Handler, handle } from '../../http/handle';
import { listOrders } from './list-orders';
import { readOrder } from './read-orders';
import { sendReceipt } from './receipt';

export const handlers: Handler[] = [
  handle('listOrders', (shop, { userId, input }) => listOrders(shop, userId, input)),
  handle('getOrder', (shop, { userId, input }) => readOrder(shop, userId, input.id)),
  handle('getReceipt', (shop, { input, reply }) => sendReceipt(shop, input, reply)),
];
