import { inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { refunds } from '../../db/schema/refunds';

/** Staff write reasons freely, so one can name the customer. */
export async function forgetRefundReasons(db: Db, orderIds: string[]): Promise<void> {
  await db.update(refunds).set({ reason: '' }).where(inArray(refunds.orderId, orderIds));
}
