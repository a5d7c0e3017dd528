import { type Artwork, PAGE_SIZE, type Reply } from '@printshop/contract';
import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { artworks } from '../../db/schema/artwork';
import type { Shop } from '../../shop';
import type { Signer } from '../../signer';
import { fileUrl } from '../files';

export type ArtworkRow = typeof artworks.$inferSelect;

export const inLibraryOf = (userId: string, ...more: SQL[]): SQL | undefined =>
  and(eq(artworks.userId, userId), isNull(artworks.deletedAt), ...more);

export function toArtwork(signer: Signer, row: ArtworkRow): Artwork {
  const { id, name, format, widthPx, heightPx, dpi, parentId } = row;
  return {
    id,
    name,
    format,
    widthPx,
    heightPx,
    dpi,
    parentId,
    originalUrl: fileUrl(signer, row.originalKey),
    currentUrl: fileUrl(signer, row.currentKey),
    previewUrl: fileUrl(signer, row.previewKey),
    thumbUrl: fileUrl(signer, row.thumbKey),
    createdAt: row.createdAt.toISOString(),
  };
}

/** The customer's own pictures among `ids`, less deleted ones. */
export async function readArtworks(db: Db, userId: string, ids: string[]): Promise<Map<string, ArtworkRow>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .select()
    .from(artworks)
    .where(inLibraryOf(userId, inArray(artworks.id, ids)));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function listArtwork(
  { db, signer }: Shop,
  userId: string,
  page: number,
): Promise<Reply<'listArtwork'>> {
  const rows = await db
    .select()
    .from(artworks)
    .where(inLibraryOf(userId))
    .orderBy(desc(artworks.createdAt))
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
  return {
    items: rows.map((row) => toArtwork(signer, row)),
    total: await db.$count(artworks, inLibraryOf(userId)),
  };
}
