import type { SheetPiece } from '@printshop/imaging';
import { eq } from 'drizzle-orm';
import { found } from '../../api-error';
import { artworks } from '../../db/schema/artwork';
import type { Shop } from '../../shop';

/** What the pool prints a version from. It ignores ownership and deletion: the caller has an order for it. */
export async function printSource(
  { db, files }: Shop,
  artworkId: string,
  scratchFolder: string,
): Promise<SheetPiece['source']> {
  const [row] = await db.select().from(artworks).where(eq(artworks.id, artworkId));
  return { path: await files.localPath(found(row, 'artwork').currentKey, scratchFolder) };
}
