import { PAGE_SIZE } from '@printshop/contract';
import { desc, eq } from 'drizzle-orm';
import { deviceTokens, notifications } from '../../db/schema/notifications';
import { type Handler, handle, OK } from '../../http/handle';
import { work } from '../../jobs/work';
import { pushJob, pushNotification } from './notify';

export const handlers: Handler[] = [
  handle('listNotifications', async ({ db }, { userId, input }) => {
    const own = eq(notifications.userId, userId);
    const rows = await db
      .select()
      .from(notifications)
      .where(own)
      .orderBy(desc(notifications.createdAt))
      .limit(PAGE_SIZE)
      .offset((input.page - 1) * PAGE_SIZE);
    const items = rows.map(({ userId: _owner, eventKey: _event, createdAt, ...shown }) => ({
      ...shown,
      createdAt: createdAt.toISOString(),
    }));
    return { items, total: await db.$count(notifications, own) };
  }),
  handle('registerDevice', async ({ db }, { userId, input }) => {
    const device = { ...input, userId };
    await db
      .insert(deviceTokens)
      .values(device)
      .onConflictDoUpdate({ target: deviceTokens.token, set: device });
    return OK;
  }),
];

export const workers = [work(pushJob, pushNotification)];
