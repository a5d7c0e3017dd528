import { type Handler, handle } from '../../http/handle';
import { cancelOrder } from './cancel-order';

export const handlers: Handler[] = [
  handle('cancelOrder', (shop, { userId, input }) => cancelOrder(shop, userId, input.id)),
];
