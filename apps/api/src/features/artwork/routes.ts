import { eq } from 'drizzle-orm';
import { found } from '../../api-error';
import { artworks } from '../../db/schema/artwork';
import { type Handler, handle, OK } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import type { Shop } from '../../shop';
import { purgeArtwork } from './purge-artwork';
import { type ArtworkRow, inLibraryOf, listArtwork, readArtworks, toArtwork } from './read-artwork';
import { storeUpload } from './store-upload';

async function change(
  { db }: Shop,
  userId: string,
  id: string,
  values: Partial<ArtworkRow>,
): Promise<ArtworkRow> {
  const [row] = await db
    .update(artworks)
    .set(values)
    .where(inLibraryOf(userId, eq(artworks.id, id)))
    .returning();
  return found(row, 'artwork');
}

export const handlers: Handler[] = [
  handle('uploadArtwork', async (shop, { userId, files, input }) =>
    toArtwork(shop.signer, await storeUpload(shop, userId, files[0], input.uploadId)),
  ),
  handle('listArtwork', (shop, { userId, input }) => listArtwork(shop, userId, input.page)),
  handle('getArtwork', async ({ db, signer }, { userId, input: { id } }) =>
    toArtwork(signer, found((await readArtworks(db, userId, [id])).get(id), 'artwork')),
  ),
  handle('renameArtwork', async (shop, { userId, input: { id, name } }) =>
    toArtwork(shop.signer, await change(shop, userId, id, { name })),
  ),
  handle('deleteArtwork', async (shop, { userId, input }) => {
    await change(shop, userId, input.id, { deletedAt: shop.clock.now(), uploadId: null });
    await purgeArtwork(shop, userId);
    return OK;
  }),
];

export const workers = [
  work(defineJob('purge-artwork', { cron: '27 * * * *' }), (shop) => purgeArtwork(shop)),
];
