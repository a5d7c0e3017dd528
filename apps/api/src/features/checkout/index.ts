export { closeOpenCheckout } from './close-checkout';
export { isOwnPayment } from './create-payment';
export { readOpenCheckout } from './read-checkout';
export { reconcilePayment, settlePayment } from './settle-checkout';
