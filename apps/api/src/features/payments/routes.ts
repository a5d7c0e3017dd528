import { type Handler, handle, OK } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import { forgetOldDeclines } from './declines';
import { listCards, readCard } from './payers';
import { cardRefundJob, sendCardRefund, sweepCardRefunds } from './refund-card';

export const handlers: Handler[] = [
  handle('listCards', async (shop, { userId }) => {
    const items = await listCards(shop, userId);
    return { items, total: items.length };
  }),
  handle('removeCard', async (shop, { userId, input }) => {
    await shop.payments.removeCard((await readCard(shop, userId, input.cardId)).id);
    return OK;
  }),
];

export const workers = [
  work(cardRefundJob, sendCardRefund),
  work(defineJob('sweep-card-refunds', { cron: '17 * * * *' }), sweepCardRefunds),
  work(defineJob('forget-old-declines', { cron: '19 * * * *' }), forgetOldDeclines),
];
