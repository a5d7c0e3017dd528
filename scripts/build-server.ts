import { chmodSync, cpSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { fetchModel } from './fetch-model';

/** The root's dependencies are exactly those that cannot be bundled. */
const external = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);

/** The faces of names and numbers, all under the SIL Open Font License, which each file carries. */
const LETTERING_FONTS = {
  athletic: 'oswald/700Bold/Oswald_700Bold',
  block: 'anton/400Regular/Anton_400Regular',
  varsity: 'graduate/Graduate_400Regular',
  slab: 'alfa-slab-one/400Regular/AlfaSlabOne_400Regular',
};

export async function buildServer(): Promise<void> {
  rmSync('dist/migrations', { recursive: true, force: true });
  cpSync('apps/api/migrations', 'dist/migrations', { recursive: true });
  for (const [name, file] of Object.entries(LETTERING_FONTS))
    cpSync(`node_modules/@expo-google-fonts/${file}.ttf`, `dist/fonts/${name}.ttf`);
  cpSync('node_modules/@expo-google-fonts/oswald/LICENSE_FONT', 'dist/fonts/OFL.txt');
  fetchModel('dist/model');
  await build({
    entryPoints: {
      printshop: 'apps/api/src/cli/printshop.ts',
      'embedded-worker': 'apps/api/src/db/embedded-worker.ts',
      'heavy-worker': 'apps/api/src/pool/heavy-worker.ts',
    },
    outdir: 'dist',
    chunkNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: [...external, 'pg-native'],
    // Bundled CommonJS packages expect these two.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url), __dirname = import.meta.dirname;",
    },
    logLevel: 'warning',
  });
  chmodSync('dist/printshop.js', 0o755);
}
