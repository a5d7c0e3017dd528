export { completeShippedOrder } from './complete-order';
export { createOrder } from './create-order';
export { type ItemMove, lockItems, moveItems } from './move-items';
export { type OrderRow, withItems } from './read-orders';
export { readRefunds } from './read-refunds';
