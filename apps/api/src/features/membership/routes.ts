import { type Handler, handle } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import { countAttempt } from '../rate-limits';
import { cancelVip, describeMembership, joinVip, openBilling } from './manage-membership';
import { sweepMemberships } from './membership';

const JOINS = { name: 'join-vip', max: 20, perMinutes: 60 };

export const handlers: Handler[] = [
  handle('getMembership', (shop, { userId, input }) => describeMembership(shop, userId, input.recheck)),
  handle('joinVip', async (shop, { userId, input }) => {
    await countAttempt(shop, JOINS, userId);
    return { url: await joinVip(shop, userId, input) };
  }),
  handle('cancelVip', (shop, { userId }) => cancelVip(shop, userId)),
  handle('openVipBilling', async (shop, { userId }) => ({ url: await openBilling(shop, userId) })),
];

export const workers = [work(defineJob('sweep-memberships', { cron: '*/5 * * * *' }), sweepMemberships)];
