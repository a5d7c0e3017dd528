import { ApiError } from '../../api-error';
import { type Handler, handle } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import { cartChangedJob } from '../cart';
import { beginCheckout } from './begin-checkout';
import { closeIfStale, sweepCheckouts } from './close-checkout';
import { createPayment } from './create-payment';
import { quoteCart } from './quote-cart';
import { readCheckout } from './read-checkout';
import { settleCheckout } from './settle-checkout';

export const handlers: Handler[] = [
  handle('quoteCart', (shop, { userId, input }) => quoteCart(shop, userId, input)),
  handle('beginCheckout', (shop, { userId, input }) => beginCheckout(shop, userId, input.quoteId)),
  handle('createPayment', async (shop, { userId, input }) =>
    createPayment(shop, await readCheckout(shop.db, userId, input.orderId)),
  ),
  handle('confirmPayment', async (shop, { userId, input }) => {
    const checkout = await readCheckout(shop.db, userId, input.orderId);
    if (checkout.status === 'paid') return settleCheckout(shop, checkout);
    if (!shop.payments.payWithTestCard) throw new ApiError('not_found', 'This shop takes no test cards.');
    const { id: paymentId } = await createPayment(shop, checkout);
    return settleCheckout(
      shop,
      { ...checkout, paymentId },
      await shop.payments.payWithTestCard(paymentId, input.cardToken),
    );
  }),
  handle('getCheckout', async (shop, { userId, input }) =>
    settleCheckout(shop, await readCheckout(shop.db, userId, input.orderId)),
  ),
];

export const workers = [
  work(cartChangedJob, closeIfStale),
  work(defineJob('sweep-checkouts', { cron: '* * * * *' }), sweepCheckouts),
];
