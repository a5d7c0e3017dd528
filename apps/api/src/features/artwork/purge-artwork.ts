import { and, eq, inArray, isNotNull, notExists, notInArray, sql } from 'drizzle-orm';
import { artworks } from '../../db/schema/artwork';
import { checkouts } from '../../db/schema/checkout';
import { orderItems, orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';

/** Removes deleted artwork for good, once no unfinished order or open checkout needs it. */
export async function purgeArtwork({ db, files }: Shop, userId?: string): Promise<void> {
  const neededByOrder = db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(orderItems, eq(orderItems.orderId, orders.id))
    .where(
      and(
        notInArray(orders.status, ['completed', 'cancelled']),
        sql`${orderItems.line}->'artworkIds' ? ${artworks.id}::text`,
      ),
    );
  const neededByCheckout = db
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(
      and(
        eq(checkouts.userId, artworks.userId),
        eq(checkouts.status, 'open'),
        sql`strpos(${checkouts.sale}::text, ${artworks.id}::text) > 0`,
      ),
    );
  const unneeded = await db
    .select()
    .from(artworks)
    .where(
      and(
        isNotNull(artworks.deletedAt),
        userId ? eq(artworks.userId, userId) : undefined,
        notExists(neededByOrder),
        notExists(neededByCheckout),
      ),
    )
    .limit(10_000);
  if (unneeded.length === 0) return;
  // Files go first: a row that outlives its files is found again, but files that outlive their row are not.
  await files.remove(
    unneeded.flatMap((row) => [row.originalKey, row.currentKey, row.previewKey, row.thumbKey]),
  );
  await db.delete(artworks).where(
    inArray(
      artworks.id,
      unneeded.map((row) => row.id),
    ),
  );
}
