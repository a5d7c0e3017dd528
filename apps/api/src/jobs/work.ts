import type { Shop } from '../shop';
import type { Job } from './define-job';
import type { Worker } from './job-queue';

export const work = <Payload>(
  job: Job<Payload>,
  run: (shop: Shop, payload: Payload) => Promise<unknown>,
): Worker<Shop> => ({ name: job.name, run: run as Worker<Shop>['run'] });
