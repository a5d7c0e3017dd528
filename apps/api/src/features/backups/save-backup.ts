import { createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { schemaVersionOf } from '../../db/migrate';
import { SetUpError } from '../../set-up-error';
import type { Shop } from '../../shop';
import { withScratch } from '../files';
import { writeBackup } from './write-backup';

/** The file appears under its name only once it is whole. Returns its size. */
export async function saveBackup(shop: Pick<Shop, 'config' | 'db' | 'files'>, path: string): Promise<number> {
  if ((await shop.db.transaction(schemaVersionOf)) === 0)
    throw new SetUpError('There is no shop here. Check DATA_DIR and DATABASE_URL.');
  if (!(await stat(dirname(path)).catch(() => undefined)))
    throw new SetUpError(`There is no folder ${dirname(path)}.`);
  const draft = `${path}.part`;
  try {
    await withScratch(shop, (folder) =>
      writeBackup(shop, folder, () => createWriteStream(draft, { mode: 0o600, flush: true })),
    );
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  return (await stat(path)).size;
}
