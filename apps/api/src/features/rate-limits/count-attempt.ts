import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { only } from '../../db/database';
import { rateLimits } from '../../db/schema/rate-limits';
import type { Shop } from '../../shop';

export interface Limit {
  name: string;
  max: number;
  perMinutes: number;
}

/** Signed, so that the table holds no email or IP address. */
const keyOf = (shop: Shop, limit: Limit, subject: string): string => shop.signer.sign(limit.name, subject);

/** Counts in the database, so that every process shares the limit. Throws once it is passed. */
export async function countAttempt(shop: Shop, limit: Limit, subject: string): Promise<void> {
  if (shop.config.RATE_LIMITS === 'off') return;
  const resetsAt = sql`now() + make_interval(mins => ${limit.perMinutes})`;
  const isOver = sql`${rateLimits.resetsAt} <= now()`;
  const counted = only(
    await shop.db
      .insert(rateLimits)
      .values({ key: keyOf(shop, limit, subject), count: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then ${resetsAt} else ${rateLimits.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (counted.count <= limit.max) return;
  const retryAfterSeconds = Math.max(1, Math.ceil((counted.resetsAt.getTime() - Date.now()) / 1000));
  const wait = Math.ceil(retryAfterSeconds / 60);
  throw new ApiError('rate_limited', `Too many tries. Try again in ${wait} min.`, { retryAfterSeconds });
}

export async function forgetAttempts(shop: Shop, limit: Limit, subject: string): Promise<void> {
  await shop.db.delete(rateLimits).where(eq(rateLimits.key, keyOf(shop, limit, subject)));
}
