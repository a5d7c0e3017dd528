import { sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { type Handler, handle, OK } from '../../http/handle';
import { describeApi } from './describe-api';

export const handlers: Handler[] = [
  handle('health', async ({ db }) => {
    await db.execute(sql`select 1`).catch(() => {
      throw new ApiError('unavailable', 'The database is not answering.');
    });
    return OK;
  }),
  handle('openApi', async ({ config }) => describeApi(config.kind)),
  handle('setDemoClock', async ({ clock }, { input }) => {
    clock.set(input.now === null ? null : new Date(input.now));
    return { now: clock.now().toISOString() };
  }),
];
