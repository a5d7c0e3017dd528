import { desc, eq, isNull, sql } from 'drizzle-orm';
import { found } from '../../api-error';
import type { Db } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { paymentAlerts } from '../../db/schema/payments';

export type PaymentAlert = typeof paymentAlerts.$inferSelect & { orderNumber: number | null };

/** Returns false when this event has had its alert already. */
export async function raiseAlert(db: Db, alert: typeof paymentAlerts.$inferInsert): Promise<boolean> {
  const added = await db.insert(paymentAlerts).values(alert).onConflictDoNothing().returning();
  return added.length > 0;
}

/** The payments that need the owner's attention, newest first. */
export async function listPaymentAlerts(db: Db): Promise<PaymentAlert[]> {
  const rows = await db
    .select({ alert: paymentAlerts, orderNumber: orders.number })
    .from(paymentAlerts)
    .leftJoin(orders, eq(orders.id, paymentAlerts.orderId))
    .where(isNull(paymentAlerts.resolvedAt))
    .orderBy(desc(paymentAlerts.createdAt))
    .limit(500);
  return rows.map(({ alert, orderNumber }) => ({ ...alert, orderNumber }));
}

export async function dismissPaymentAlert(db: Db, id: string): Promise<typeof paymentAlerts.$inferSelect> {
  const [alert] = await db
    .update(paymentAlerts)
    .set({ resolvedAt: sql`now()` })
    .where(eq(paymentAlerts.id, id))
    .returning();
  return found(alert, 'alert');
}
