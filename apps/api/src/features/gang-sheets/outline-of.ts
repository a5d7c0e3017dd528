import type { InkOutline } from '@printshop/core';
import { eq, inArray } from 'drizzle-orm';
import { found } from '../../api-error';
import { artworks } from '../../db/schema/artwork';
import { artworkOutlines } from '../../db/schema/gang-sheets';
import type { Shop } from '../../shop';
import { withScratch } from '../files';

/** Leaves room in the pool for other customers. */
const TRACED_AT_ONCE = 2;

/** Requests that overlap, as a job's two arrangements do, share one tracing. */
const underWay = new Map<string, Promise<InkOutline>>();

async function traceAndKeep(shop: Shop, artworkId: string): Promise<InkOutline> {
  const [row] = await shop.db
    .select({ currentKey: artworks.currentKey, kept: artworkOutlines.outline })
    .from(artworks)
    .leftJoin(artworkOutlines, eq(artworkOutlines.artworkId, artworks.id))
    .where(eq(artworks.id, artworkId));
  const { currentKey, kept } = found(row, 'artwork');
  if (kept) return kept;
  const outline = await withScratch(shop, async (folder) =>
    shop.pool.run('traceInk', [await shop.files.localPath(currentKey, folder)]),
  );
  await shop.db.insert(artworkOutlines).values({ artworkId, outline }).onConflictDoNothing();
  return outline;
}

function trace(shop: Shop, artworkId: string): Promise<InkOutline> {
  const tracing =
    underWay.get(artworkId) ?? traceAndKeep(shop, artworkId).finally(() => underWay.delete(artworkId));
  underWay.set(artworkId, tracing);
  return tracing;
}

/** The outline of each version, traced when first asked for. It ignores ownership, and takes no transaction. */
export async function outlinesOf(
  shop: Shop,
  artworkIds: string[],
): Promise<(artworkId: string) => InkOutline> {
  const ids = [...new Set(artworkIds)];
  const rows = await shop.db.select().from(artworkOutlines).where(inArray(artworkOutlines.artworkId, ids));
  const outlines = new Map(rows.map((row) => [row.artworkId, row.outline]));
  const waiting = ids.filter((id) => !outlines.has(id));
  async function traceInTurn(): Promise<void> {
    for (let id = waiting.pop(); id; id = waiting.pop()) outlines.set(id, await trace(shop, id));
  }
  await Promise.all(Array.from({ length: TRACED_AT_ONCE }, traceInTurn));
  return (artworkId) => found(outlines.get(artworkId), 'artwork');
}

/** `outlineAt` turns the result into inches. */
export const outlineOf = async (shop: Shop, artworkId: string): Promise<InkOutline> =>
  (await outlinesOf(shop, [artworkId]))(artworkId);
