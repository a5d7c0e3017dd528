export { closeOpenCheckout } from './close-checkout';
export { readOpenCheckout } from './read-checkout';
export { isOwnPayment } from './create-payment';
export { reconcilePayment, settlePayment } from './settle-checkout';
