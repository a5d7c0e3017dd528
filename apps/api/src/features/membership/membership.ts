import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { memberships } from '../../db/schema/membership';
import type { Settings } from '../settings';

/** The discount of an active member, or null for anyone else. */
export async function vipPercent(db: Db, settings: Settings, userId: string): Promise<number | null> {
  const [active] = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));
  return active ? (settings.vipTiers.find((tier) => tier.id === active.tierId)?.percentOff ?? 0) : null;
}

export async function setMembership(db: Db, membership: typeof memberships.$inferInsert): Promise<void> {
  await db
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({ target: memberships.userId, set: membership });
}
