export { anonymizeOrder, finishErasuresJob, finishedAmong } from './anonymize-orders';
export { completeShippedOrder } from './complete-order';
export { createOrder } from './create-order';
export { listOrders } from './list-orders';
export { type ItemMove, lockItems, moveItems } from './move-items';
export { type OrderRow, readOrder, withItems } from './read-orders';
export { readRefunds } from './read-refunds';
