import type { Handler } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import { cardRefundJob, sendCardRefund, sweepCardRefunds } from './refund-card';

export const handlers: Handler[] = [];

export const workers = [
  work(cardRefundJob, sendCardRefund),
  work(defineJob('sweep-card-refunds', { cron: '17 * * * *' }), sweepCardRefunds),
];
