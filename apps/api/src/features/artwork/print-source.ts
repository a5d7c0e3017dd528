import type { PrintSource } from '@printshop/imaging';
import { eq } from 'drizzle-orm';
import { found } from '../../api-error';
import { artworks } from '../../db/schema/artwork';
import type { Shop } from '../../shop';
import type { ArtworkRow } from './read-artwork';

export const sourceOf = async (
  { files }: Shop,
  row: ArtworkRow,
  scratchFolder: string,
): Promise<PrintSource> => ({
  path: await files.localPath(row.printKey, scratchFolder),
  vector: row.vector,
});

/** What the pool prints a version from. It ignores ownership and deletion: the caller has an order for it. */
export async function printSource(
  shop: Shop,
  artworkId: string,
  scratchFolder: string,
): Promise<PrintSource> {
  const [row] = await shop.db.select().from(artworks).where(eq(artworks.id, artworkId));
  return sourceOf(shop, found(row, 'artwork'), scratchFolder);
}
