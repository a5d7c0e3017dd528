import { and, desc, eq, sql } from 'drizzle-orm';
import { only, type Tx } from '../../db/database';
import { artworks } from '../../db/schema/artwork';
import type { Shop } from '../../shop';
import { purgeArtwork } from './purge-artwork';
import { type ArtworkRow, isSaved, ownedBy, readArtwork } from './read-artwork';

/** Runs a change under the design's lock, then marks the newest saved version as the one the library shows. */
export function changeDesign<Value>(
  { db }: Shop,
  userId: string,
  id: string,
  change: (tx: Tx, row: ArtworkRow) => Promise<Value>,
): Promise<Value> {
  return db.transaction(async (tx) => {
    const { designId } = await readArtwork(tx, userId, id);
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${designId}))`);
    // Read again, since the design may have been deleted while this waited.
    const value = await change(tx, await readArtwork(tx, userId, id));
    const saved = ownedBy(userId, isSaved, eq(artworks.designId, designId));
    const newest = tx
      .select({ id: artworks.id })
      .from(artworks)
      .where(saved)
      .orderBy(desc(artworks.createdAt))
      .limit(1);
    await tx
      .update(artworks)
      .set({ standing: 'earlier' })
      .where(and(saved, eq(artworks.standing, 'latest')));
    await tx.update(artworks).set({ standing: 'latest' }).where(eq(artworks.id, newest));
    return value;
  });
}

export const renameDesign = (shop: Shop, userId: string, id: string, name: string): Promise<ArtworkRow> =>
  changeDesign(shop, userId, id, async (tx, row) => {
    await tx
      .update(artworks)
      .set({ name })
      .where(ownedBy(userId, eq(artworks.designId, row.designId)));
    return { ...row, name };
  });

/** Safe to repeat. */
export const saveDraft = (shop: Shop, userId: string, id: string): Promise<ArtworkRow> =>
  changeDesign(shop, userId, id, async (tx, row) =>
    row.standing === 'draft'
      ? only(
          await tx
            .update(artworks)
            .set({ standing: 'earlier', createdAt: sql`now()` })
            .where(eq(artworks.id, id))
            .returning(),
        )
      : row,
  );

export async function deleteArtwork(
  shop: Shop,
  userId: string,
  id: string,
  allVersions = false,
): Promise<void> {
  await changeDesign(shop, userId, id, async (tx, { designId }) => {
    const inDesign = eq(artworks.designId, designId);
    // With the last saved version go its drafts, which could otherwise bring the design back.
    const isLast =
      (await tx.$count(artworks, ownedBy(userId, inDesign, isSaved, sql`${artworks.id} <> ${id}`))) === 0;
    await tx
      .update(artworks)
      .set({ deletedAt: shop.clock.now(), uploadId: null })
      .where(ownedBy(userId, allVersions || isLast ? inDesign : eq(artworks.id, id)));
  });
  await purgeArtwork(shop, userId);
}
