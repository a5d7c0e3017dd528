export { createOrder } from './create-order';
export { type ItemMove, lockItems, moveItems } from './move-items';
export { type OrderRow, withItems } from './read-orders';
