import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Shop } from '../../shop';

/** Lends a folder for working files, and removes it afterward. */
export async function withScratch<Value>(
  { config }: Pick<Shop, 'config'>,
  run: (folder: string) => Promise<Value>,
): Promise<Value> {
  const root = join(config.DATA_DIR, 'scratch');
  await mkdir(root, { recursive: true });
  const folder = await mkdtemp(join(root, 'work-'));
  try {
    return await run(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
