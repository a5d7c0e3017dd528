import { lt } from 'drizzle-orm';
import { rateLimits } from '../../db/schema/rate-limits';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';

export const workers = [
  work(defineJob('sweep-rate-limits', { cron: '7 * * * *' }), ({ db }) =>
    db.delete(rateLimits).where(lt(rateLimits.resetsAt, new Date())),
  ),
];
