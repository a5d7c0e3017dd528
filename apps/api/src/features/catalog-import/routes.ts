import { rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { CatalogImport } from '@printshop/contract';
import { type Handler, handle } from '../../http/handle';
import { withScratch } from '../files';
import { listImports, readImport, settleAbandoned } from './import-records';
import { beginImport, runImport } from './run-import';

export const handlers: Handler[] = [
  handle(
    'startCatalogImport',
    (shop, { input, files: received }) =>
      new Promise<CatalogImport>((answer, refuse) => {
        // The import outlives the request, so it moves the files to a folder of its own.
        withScratch(shop, async (folder) => {
          const files = [];
          for (const { path, name } of received) {
            const kept = join(folder, basename(path));
            await rename(path, kept);
            files.push({ path: kept, name });
          }
          const request = { ...input, files };
          const begun = await beginImport(shop.db, request);
          answer(begun);
          await runImport(shop, begun.id, request).catch((err) =>
            shop.log.error({ err, importId: begun.id }, 'An import did not end cleanly'),
          );
        }).catch(refuse);
      }),
  ),
  handle('getCatalogImport', async ({ db }, { input }) => {
    await settleAbandoned(db);
    return readImport(db, input.id);
  }),
  handle('listCatalogImports', async ({ db }) => {
    await settleAbandoned(db);
    const items = await listImports(db);
    return { items, total: items.length };
  }),
];
