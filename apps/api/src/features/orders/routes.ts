import { type Handler, handle } from '../../http/handle';
import { listOrders, readOrder } from './read-orders';

export const handlers: Handler[] = [
  handle('listOrders', (shop, { userId, input }) => listOrders(shop, userId, input.page)),
  handle('getOrder', (shop, { userId, input }) => readOrder(shop, userId, input.id)),
];
