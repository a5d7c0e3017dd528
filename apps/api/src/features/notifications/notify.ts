import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { deviceTokens, notifications } from '../../db/schema/notifications';
import { defineJob } from '../../jobs/define-job';
import type { Shop } from '../../shop';

export const pushJob = defineJob<{ notificationId: string }>('push-notification');

type Announcement = Pick<
  typeof notifications.$inferInsert,
  'userId' | 'eventKey' | 'type' | 'orderId' | 'title' | 'body'
>;

/** Tells a customer about an event, once for each `eventKey`. */
export async function notify({ jobs, clock }: Shop, tx: Tx, announcement: Announcement): Promise<void> {
  const [added] = await tx
    .insert(notifications)
    .values({ ...announcement, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning({ notificationId: notifications.id });
  if (added) await jobs.enqueue(tx, pushJob, added);
}

export async function pushNotification(
  { db, push }: Shop,
  { notificationId }: { notificationId: string },
): Promise<void> {
  const deliveries = await db
    .select({ to: deviceTokens.token, message: notifications })
    .from(notifications)
    .innerJoin(deviceTokens, eq(deviceTokens.userId, notifications.userId))
    .where(eq(notifications.id, notificationId));
  for (const { to, message } of deliveries) {
    const { id, type, orderId, title, body } = message;
    const outcome = await push.send({ to, title, body, data: { id, type, ...(orderId && { orderId }) } });
    if (outcome === 'rejected') await db.delete(deviceTokens).where(eq(deviceTokens.token, to));
  }
}
