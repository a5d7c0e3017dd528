export { closeCheckout } from './close-checkout';
export { readOpenCheckout } from './read-checkout';
