import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';

/** Builds an app's pages, with a gzipped twin of each file that is worth compressing. */
export async function buildWeb(root: string, outDir: string): Promise<void> {
  const assets = join(outDir, 'assets');
  rmSync(assets, { recursive: true, force: true });
  await build({
    root,
    logLevel: 'error',
    build: { outDir: resolve(outDir), emptyOutDir: false, reportCompressedSize: false },
  });
  for (const name of readdirSync(assets).filter((file) => /\.(js|css|wasm|ttf|svg)$/.test(file)))
    writeFileSync(join(assets, `${name}.gz`), gzipSync(readFileSync(join(assets, name))));
}
