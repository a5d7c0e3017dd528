import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { FileStore } from './file-store';

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function localFiles(root: string): FileStore {
  return {
    async put(key, localPath) {
      const path = join(root, key);
      const draft = join(dirname(path), `.${randomUUID()}`);
      await mkdir(dirname(path), { recursive: true });
      try {
        await copyFile(localPath, draft);
        await syncToDisk(draft);
        await rename(draft, path);
      } finally {
        await rm(draft, { force: true });
      }
      // Windows cannot open a folder, and journals the rename itself.
      if (process.platform !== 'win32') await syncToDisk(dirname(path));
    },
    async read(key) {
      const handle = await open(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return handle ? { bytes: (await handle.stat()).size, stream: handle.createReadStream() } : undefined;
    },
    localPath: async (key) => join(root, key),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    async *list() {
      await mkdir(root, { recursive: true });
      for (const entry of await readdir(root, { recursive: true, withFileTypes: true }))
        if (entry.isFile() && !entry.name.startsWith('.'))
          yield `${basename(entry.parentPath)}/${entry.name}`;
    },
    async remove(keys) {
      await Promise.all(keys.map((key) => rm(join(root, key), { force: true })));
    },
  };
}
