import { randomUUID } from 'node:crypto';
import { extname, parse } from 'node:path';
import { and, eq } from 'drizzle-orm';
import { only } from '../../db/database';
import { artworks } from '../../db/schema/artwork';
import type { ReceivedFile } from '../../http/handle';
import type { Shop } from '../../shop';
import { withScratch } from '../files';
import type { ArtworkRow } from './read-artwork';

const nameOf = (fileName: string): string =>
  [...parse(fileName).name.replace(/[\p{Cc}\p{Cs}]/gu, '')].slice(0, 60).join('').trim() || 'Untitled';

export async function storeUpload(
  shop: Shop,
  userId: string,
  file: Pick<ReceivedFile, 'path' | 'name'>,
  uploadId?: string,
): Promise<ArtworkRow> {
  const { db, files, pool } = shop;
  const earlier = async (): Promise<ArtworkRow[]> =>
    uploadId
      ? db
          .select()
          .from(artworks)
          .where(and(eq(artworks.userId, userId), eq(artworks.uploadId, uploadId)))
      : [];
  const [repeated] = await earlier();
  if (repeated) return repeated;

  return withScratch(shop, async (folder) => {
    const { currentPath, previewPath, thumbPath, ...facts } = await pool.run('readUpload', [
      file.path,
      folder,
    ]);
    const id = randomUUID();
    async function store(role: string, path: string, extension = extname(path)): Promise<string> {
      const key = `${userId}/${id}-${role}${extension}`;
      await files.put(key, path);
      return key;
    }
    const [originalKey, currentKey, previewKey, thumbKey] = await Promise.all([
      store('original', file.path, `.${facts.format}`),
      currentPath && store('current', currentPath),
      store('preview', previewPath),
      store('thumb', thumbPath),
    ]);
    const keys = { originalKey, currentKey: currentKey ?? originalKey, previewKey, thumbKey };
    const [row] = await db
      .insert(artworks)
      .values({ id, userId, uploadId: uploadId || null, name: nameOf(file.name), ...facts, ...keys })
      .onConflictDoNothing()
      .returning();
    if (row) return row;
    // A retry of the same upload finished first.
    await files.remove(Object.values(keys));
    return only(await earlier());
  });
}
